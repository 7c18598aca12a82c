#!/usr/bin/env bash
# The Xcode build phase that embeds index.js. A debug build uses Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" buildSettings.js check ios
fi

export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PWD/index.js"
# With a source map, hermesc leaves the debug information out of the bytecode.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"
export BUNDLE_COMMAND=export:embed
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")
export CLI_PATH

"$PWD/node_modules/react-native/scripts/react-native-xcode.sh"
