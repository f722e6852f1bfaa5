export { ThemesScreen as default } from '../screens/rewards/shop/ThemesScreen.js';
