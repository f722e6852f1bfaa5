export { ReferralScreen as default } from '../screens/rewards/tasks/ReferralScreen.js';
