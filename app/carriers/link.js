export { LinkCarrierScreen as default } from '../../screens/carriers/LinkCarrierScreen.js';
