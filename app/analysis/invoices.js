export { AnalysisInvoicesScreen as default } from '../../screens/analysis/AnalysisInvoicesScreen.js';
