// Keeps Node's fetch in phone tests. Expo's own needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that ship no CommonJS build. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  '@firebase/firestore',
  'p-retry',
  'is-network-error',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

const NODE_PROJECT = { transformIgnorePatterns };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transformIgnorePatterns,
    resolver: '<rootDir>/tests/acceptance/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/acceptance/support/setup.ts'],
  };
}

module.exports = { createPhoneProject, NODE_PROJECT };
