import fs from 'node:fs';
import {dependencies} from '../../../package.json';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const readText = path => fs.readFileSync(path, 'utf8');

const findNames = (path, pattern) =>
  [...readText(path).matchAll(pattern)].map(([, name]) => name);

test.each(['alarm', 'ringtone'])(
  'the Android resource %s equals the tone of that name',
  name => {
    const resource = fs.readFileSync(
      `android/app/src/main/res/raw/${name}.wav`,
    );

    expect(
      resource.equals(fs.readFileSync(`src/assets/tones/${name}.wav`)),
    ).toBe(true);
  },
);

test.each(['Camera', 'Contacts', 'LocationWhenInUse', 'Microphone'])(
  'iOS has a handler and a usage text for the %s permission',
  name => {
    expect(readText('ios/Podfile')).toMatch(
      new RegExp(`setup_permissions.*${name}`),
    );
    expect(readText('ios/Earshot/Info.plist')).toContain(
      `NS${name}UsageDescription`,
    );
  },
);

test('the Android manifest declares every permission that the app requests', () => {
  const requestedNames = findNames(
    'src/platform/permissions.js',
    /ANDROID\.(\w+)/g,
  );
  const declaredNames = findNames(
    MANIFEST_PATH,
    /"android\.permission\.(\w+)" \/>/g,
  );

  expect(requestedNames).toContain('RECORD_AUDIO');
  expect(declaredNames).toEqual(expect.arrayContaining(requestedNames));
});

test('the Android manifest declares or removes every permission of a library', () => {
  const pattern = /<uses-permission\s+android:name="([^"]+)"/g;

  const libraryNames = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => fs.existsSync(path))
    .flatMap(path => findNames(path, pattern));

  expect(libraryNames).toContain('android.permission.USE_BIOMETRIC');
  expect(findNames(MANIFEST_PATH, pattern)).toEqual(
    expect.arrayContaining(libraryNames),
  );
});
