import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const runBuildSettings = (args, {envFile, environment = {}}) => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot-'));
  fs.copyFileSync('.env.example', path.join(directory, '.env.example'));
  fs.writeFileSync(path.join(directory, '.env'), envFile);
  const result = spawnSync(
    process.execPath,
    [path.resolve('buildSettings.js'), ...args],
    {
      cwd: directory,
      env: environment,
      encoding: 'utf8',
    },
  );
  fs.rmSync(directory, {recursive: true});
  return result;
};

const createEnvFileWithout = name =>
  fs
    .readFileSync('.env.example', 'utf8')
    .replace(/[=]$/gm, '=value')
    .replace(`${name}=value`, '');

test('prints the settings, preferring the environment to .env', () => {
  const {stdout} = runBuildSettings(['print'], {
    envFile: 'BUILD_NUMBER=3\nIOS_TEAM_ID="TEAM"\nIOS_MAPS_API_KEY=\n',
    environment: {BUILD_NUMBER: '4', UNRELATED: 'value'},
  });

  expect(JSON.parse(stdout)).toEqual({
    BUILD_NUMBER: '4',
    IOS_TEAM_ID: 'TEAM',
    APP_VERSION: expect.any(String),
  });
});

test('fails a release build with the name of a missing setting', () => {
  const envFile = createEnvFileWithout('ANDROID_KEY_ALIAS');

  expect(runBuildSettings(['check', 'android'], {envFile})).toMatchObject({
    status: 1,
    stderr: 'error: Missing from .env: ANDROID_KEY_ALIAS\n',
  });
});

test('does not require the settings of the other platform', () => {
  const envFile = createEnvFileWithout('ANDROID_KEY_ALIAS');

  expect(runBuildSettings(['check', 'ios'], {envFile}).status).toBe(0);
});
