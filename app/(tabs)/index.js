export { PassbookScreen as default } from '../../screens/passbook/PassbookScreen.js';
