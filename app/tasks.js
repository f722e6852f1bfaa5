export { TasksScreen as default } from '../screens/rewards/tasks/TasksScreen.js';
