export { CarriersScreen as default } from '../../screens/carriers/CarriersScreen.js';
