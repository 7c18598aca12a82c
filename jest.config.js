const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'expo[^/]*',
  '@dr.pogodin',
  '@noble',
  '@scure',
  'hpke',
  '@reduxjs',
  'immer',
  'react-redux',
  '@hookform',
  '@?firebase',
];

// The transforms of a release build, which also leave less to compile and load.
const RELEASE_BABEL_OPTIONS = {
  caller: {engine: 'hermes'},
  plugins: ['react-native-paper/babel'],
};

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  resolver: '<rootDir>/__tests__/support/platformResolver.cjs',
  testMatch: ['<rootDir>/__tests__/{unit,screens}/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', RELEASE_BABEL_OPTIONS],
    '\\.(ttf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // The first render of a file loads React Native's components.
  testTimeout: 120000,
  maxWorkers: 2,
};
