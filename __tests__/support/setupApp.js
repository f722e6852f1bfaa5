import { configure } from '@testing-library/react-native';
import axios from 'axios';
import 'react-native-gesture-handler/jestSetup.js';

configure({ asyncUtilTimeout: 15_000 });
axios.defaults.adapter = 'http';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The icon component loads its font asynchronously, which would update state after every test.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// FlashList measures its rows natively.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// Storage and the test server answer asynchronously, so store updates arrive outside act() by design.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
