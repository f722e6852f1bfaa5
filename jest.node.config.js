// Code that plain Node can import is tested as native ES modules, without a transform.
export default {
  // A test file opens up to 23 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/{domain,store,server,dev,locales}/**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
