export { CardFormScreen as default } from '../../screens/cards/CardFormScreen.js';
