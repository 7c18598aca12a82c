// Globals and built-ins that Chromium and Node have, and the phone lacks.
const MISSING_GLOBALS = [
  'Atomics',
  'Blob',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'File',
  'FileReader',
  'FinalizationRegistry',
  'Iterator',
  'MediaStream',
  'MessageChannel',
  'RTCPeerConnection',
  'ReadableStream',
  'SharedArrayBuffer',
  'TransformStream',
  'WebAssembly',
  'Worker',
  'WritableStream',
  'crypto',
  'document',
  // These two exist, but their properties would evade this list.
  'global',
  'globalThis',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const MISSING_METHODS = [
  'formatRange',
  'formatToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'setFromBase64',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];

const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  signal: ['reason'],
};

const ITERATOR_HELPER_CALL =
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|forEach|reduce|flatMap|take|drop|toArray)$/]' +
  '[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]';

module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({property})),
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(
      ([object, properties]) =>
        properties.map(property => ({object, property})),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: ITERATOR_HELPER_CALL,
      message: 'Hermes has no iterator helpers.',
    },
  ],
};
