// Code that plain Node can import is tested as native ES modules, without a transform.
export default {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/{domain,store,server,dev,locales}/**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
