const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** platformResolver.cjs recognizes this environment by its last condition. */
module.exports = class extends ReactNativeEnvironment {
  customExportConditions = ['require', 'react-native', 'android'];
};
