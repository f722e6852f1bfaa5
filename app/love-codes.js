export { LoveCodesScreen as default } from '../screens/loveCodes/LoveCodesScreen.js';
