export { WinningNumbersScreen as default } from '../screens/prizes/WinningNumbersScreen.js';
