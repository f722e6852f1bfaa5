export { OrdersScreen as default } from '../../screens/rewards/orders/OrdersScreen.js';
