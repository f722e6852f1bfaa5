export { FootprintScreen as default } from '../../screens/footprint/FootprintScreen.js';
