export { BankAccountsScreen as default } from '../../screens/bills/BankAccountsScreen.js';
