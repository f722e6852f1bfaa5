export { PaymentScreen as default } from '../../screens/bills/PaymentScreen.js';
