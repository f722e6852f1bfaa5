export { TitlesScreen as default } from '../screens/rewards/tasks/TitlesScreen.js';
