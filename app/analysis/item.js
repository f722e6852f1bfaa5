export { ItemScreen as default } from '../../screens/analysis/ItemScreen.js';
