import fs from 'node:fs';

const readText = path => fs.readFileSync(path, 'utf8');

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
  const findNames = (path, pattern) =>
    [...readText(path).matchAll(pattern)].map(([, name]) => name);

  const requestedNames = findNames(
    'src/platform/permissions.js',
    /ANDROID\.(\w+)/g,
  );
  const declaredNames = findNames(
    'android/app/src/main/AndroidManifest.xml',
    /"android\.permission\.(\w+)" \/>/g,
  );

  expect(requestedNames).toContain('RECORD_AUDIO');
  expect(declaredNames).toEqual(expect.arrayContaining(requestedNames));
});
