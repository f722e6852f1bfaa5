export { DistrictScreen as default } from '../../screens/footprint/DistrictScreen.js';
