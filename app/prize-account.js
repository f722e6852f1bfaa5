export { PrizeAccountScreen as default } from '../screens/prizeAccount/PrizeAccountScreen.js';
