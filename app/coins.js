export { CoinsScreen as default } from '../screens/rewards/coins/CoinsScreen.js';
