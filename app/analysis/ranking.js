export { RankingScreen as default } from '../../screens/analysis/RankingScreen.js';
