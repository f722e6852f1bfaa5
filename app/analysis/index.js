export { AnalysisScreen as default } from '../../screens/analysis/AnalysisScreen.js';
