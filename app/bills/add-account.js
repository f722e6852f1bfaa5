export { AddBankAccountScreen as default } from '../../screens/bills/AddBankAccountScreen.js';
