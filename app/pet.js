export { PetScreen as default } from '../screens/rewards/pet/PetScreen.js';
