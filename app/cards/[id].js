export { CardScreen as default } from '../../screens/cards/CardScreen.js';
