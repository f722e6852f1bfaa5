export { DisclaimerScreen as default } from '../screens/me/DisclaimerScreen.js';
