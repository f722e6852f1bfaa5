export { WinsScreen as default } from '../screens/prizes/WinsScreen.js';
