export { PayBillScreen as default } from '../../screens/bills/PayBillScreen.js';
