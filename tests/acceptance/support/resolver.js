const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Packages whose CommonJS build is behind the `node` condition. Auth and Firestore keep their React
 * Native builds, so Firestore uses WebChannel as on a phone. Over gRPC, the emulator sometimes
 * corrupts a stream that has several listeners.
 */
const NODE_BUILD_REQUEST = /^(firebase|@firebase\/(?!auth$|firestore$)|jose$|uuid$)/;

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    NODE_BUILD_REQUEST.test(request) ? { ...options, conditions: ['node', 'require'] } : options,
  );
