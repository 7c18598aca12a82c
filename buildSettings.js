// Gives Gradle, CocoaPods and Xcode the settings that .env.example names.
//   node buildSettings.js print              prints the non-empty ones as JSON
//   node buildSettings.js check android|ios  fails with the missing names
const fs = require('node:fs');
const {parseEnv} = require('node:util');
const {expo} = require('./app.json');

const readEnvFile = path =>
  fs.existsSync(path) ? parseEnv(fs.readFileSync(path, 'utf8')) : {};

const [command, platform] = process.argv.slice(2);
const names = Object.keys(readEnvFile('.env.example'));
const values = {...readEnvFile('.env'), ...process.env};

if (command === 'print') {
  const settings = Object.fromEntries(
    names.filter(name => values[name]).map(name => [name, values[name]]),
  );
  console.log(JSON.stringify({...settings, APP_VERSION: expo.version}));
} else {
  const otherPlatformMarker = platform === 'ios' ? 'ANDROID_' : 'IOS_';
  const missingNames = names.filter(
    name => !values[name] && !name.includes(otherPlatformMarker),
  );
  if (missingNames.length > 0) {
    console.error(`error: Missing from .env: ${missingNames.join(', ')}`);
    process.exitCode = 1;
  }
}
