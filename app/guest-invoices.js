export { GuestInvoicesScreen as default } from '../screens/account/GuestInvoicesScreen.js';
