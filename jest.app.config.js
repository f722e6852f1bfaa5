import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Far from Taipei, so that code that uses the phone's time zone by mistake fails.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@bwip-js',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'd3-path',
  'd3-shape',
  'immer',
  'react-redux',
];

function createProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/__tests__/{acceptance,components,screens,services,widgets}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupApp.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@bwip-js/react-native$': '<rootDir>/node_modules/@bwip-js/react-native/dist/bwip-js-rn.mjs',
      // The React Native build needs a native XMLHttpRequest; the Node build reaches the test server.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first test of a run transforms the whole app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
};
