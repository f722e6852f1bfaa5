export { DeliveryScreen as default } from '../../../screens/rewards/orders/DeliveryScreen.js';
