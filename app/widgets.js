export { WidgetsScreen as default } from '../screens/widgets/WidgetsScreen.js';
