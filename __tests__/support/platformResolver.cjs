const resolveModule = require('@react-native/jest-preset/jest/resolver');

const selectAndroidFiles = options => ({
  ...options,
  extensions: options.extensions.map(extension =>
    extension.replace('.ios.', '.android.'),
  ),
});

/**
 * Resolves `.android.js` instead of `.ios.js` files in androidEnvironment.cjs. A
 * second Jest project would transform every library a second time.
 */
module.exports = (path, options) =>
  resolveModule(
    path,
    options.conditions?.includes('android')
      ? selectAndroidFiles(options)
      : options,
  );
