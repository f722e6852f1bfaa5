export { ManualEntryScreen as default } from '../screens/manualEntry/ManualEntryScreen.js';
