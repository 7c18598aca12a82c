const hermesRules = require('./.eslintrc.hermes.js');

const createRestriction = (group, message) => ({group, message});

const DEV = createRestriction(
  ['**/dev/**'],
  'Production code must not import dev/.',
);
const FIREBASE = createRestriction(
  ['firebase/*'],
  'Only src/repositories imports Firebase.',
);
const PLATFORM = createRestriction(
  ['**/platform/**'],
  'Only entry points import src/platform. Use an injected service.',
);
const SERVER = createRestriction(
  ['**/functions/src/**'],
  'The app imports only functions/shared.',
);
const NATIVE = createRestriction(
  [
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    'react-native-contacts',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'react-native-video',
    'react-native-webrtc',
  ],
  'Only src/platform imports native-only libraries.',
);
const STORE = createRestriction(
  ['**/store/**', 'react-redux', '@reduxjs/*'],
  'This layer must not import the store.',
);
const DATA_ACCESS = createRestriction(
  ['**/repositories/**', '**/outbox/**'],
  'The store receives repositories and the outbox as its extra argument.',
);
const REACT = createRestriction(
  ['react', 'react-native', '**/hooks/**', '**/components/**'],
  'This layer must not depend on React.',
);

const EFFECT_EVENT = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message:
    'React 19.2 never updates it in a memo component. Import hooks/common/useEffectEvent.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns, paths: [EFFECT_EVENT]}],
  },
});

const APP = [DEV, SERVER, PLATFORM, NATIVE];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', '/screenshots/', '/test-results/'],
  env: {es2022: true},
  globals: {AbortSignal: 'readonly'},
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**', 'functions/shared/**'],
      rules: hermesRules,
    },
    {files: ['src/**', 'functions/**'], rules: {'no-console': 'error'}},
    restrictImports(['./index.js', 'functions/**'], [DEV]),
    restrictImports(['src/**'], [...APP, FIREBASE]),
    restrictImports(['src/platform/**'], [DEV, SERVER, FIREBASE, STORE]),
    restrictImports(['src/hooks/**'], [...APP, FIREBASE, DATA_ACCESS]),
    restrictImports(
      ['src/screens/**', 'src/components/**'],
      [...APP, FIREBASE, STORE, DATA_ACCESS],
    ),
    restrictImports(
      [
        'src/outbox/**',
        'src/rtc/**',
        'src/radio/**',
        'src/crypto/**',
        'src/storage/**',
      ],
      [...APP, FIREBASE, STORE, REACT],
    ),
    restrictImports(['src/repositories/**'], [...APP, STORE, REACT]),
    {
      files: ['functions/**', 'dev/**', '__tests__/**', 'bench/**'],
      env: {node: true},
    },
    {
      files: [
        'dev/preview/**',
        '__tests__/{e2e,relay,screenshots,support}/**',
        'bench/**',
      ],
      env: {browser: true},
    },
  ],
};
