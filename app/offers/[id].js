export { OfferScreen as default } from '../../screens/rewards/offers/OfferScreen.js';
