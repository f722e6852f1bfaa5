export { BarcodeScreen as default } from '../../screens/barcode/BarcodeScreen.js';
