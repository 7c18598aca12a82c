const {getDefaultConfig} = require('expo/metro-config');

// Metro loads @hookform/resolvers and @firebase/app as CommonJS, which would add
// a second copy of these packages to the ES modules that the app imports.
const ES_MODULE_NAMES = [
  '@firebase/component',
  '@firebase/logger',
  '@firebase/util',
  'react-hook-form',
  'valibot',
];
// Paper imports this entry, which adds a font that both native projects include.
const ICONS_NAME = '@react-native-vector-icons/material-design-icons';

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    ES_MODULE_NAMES.includes(moduleName)
      ? {...context, isESMImport: true}
      : context,
    moduleName === ICONS_NAME ? `${ICONS_NAME}/static` : moduleName,
    platform,
  );

module.exports = config;
