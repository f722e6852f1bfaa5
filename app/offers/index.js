export { OffersScreen as default } from '../../screens/rewards/offers/OffersScreen.js';
