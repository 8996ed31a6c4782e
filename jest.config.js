const { createPhoneProject, NODE_PROJECT } = require('./tests/support/jestProjects');

// Code that wrongly uses the system time zone would pass under UTC.
process.env.TZ = 'America/Chicago';

const PHONE_TESTS = ['<rootDir>/{app,tests/acceptance}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  // Firestore's WebChannel leaves timers running after its app is deleted.
  forceExit: true,
  projects: [
    { ...NODE_PROJECT, displayName: 'unit', testMatch: ['<rootDir>/core/**/*.test.ts'] },
    {
      ...NODE_PROJECT,
      displayName: 'server',
      testMatch: ['<rootDir>/{functions,dev,tests/rules}/**/*.test.ts'],
    },
    { ...createPhoneProject('ios'), testMatch: PHONE_TESTS },
    { ...createPhoneProject('android'), testMatch: PHONE_TESTS },
  ],
};
