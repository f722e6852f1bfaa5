export { ShopScreen as default } from '../screens/rewards/shop/ShopScreen.js';
