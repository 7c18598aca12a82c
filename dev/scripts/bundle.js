import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {MEGABYTE} from '../../functions/shared/plans.js';
import {startExpo} from './lib/expo.js';
import {
  ROOT_DIRECTORY,
  runScript,
  SetupError,
  startProcess,
} from './lib/processes.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundle');
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC_PATH = createRequire(import.meta.url).resolve(
  `hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);

const waitForSuccess = async ({child, exitCodePromise}) => {
  const exitCode = await exitCodePromise;
  if (exitCode !== 0) {
    throw new SetupError(`${child.spawnfile} exited with code ${exitCode}.`);
  }
};

/** Throws if the source map lists a file of dev/, or lacks the entry point. */
const assertProductionSources = sourceMapPath => {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  if (!sources.includes('/index.js')) {
    throw new SetupError(`${sourceMapPath} does not list /index.js.`);
  }
  if (devSources.length > 0) {
    throw new SetupError(`The release bundle holds ${devSources.join(', ')}.`);
  }
};

const formatSize = filePath =>
  `${(fs.statSync(filePath).size / MEGABYTE).toFixed(2)} MB`;

const buildBundle = async platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const bundleArguments = [
    'export:embed',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    // The native builds also leave minification to hermesc.
    ...['--dev', 'false', '--minify', 'false'],
  ];
  await waitForSuccess(startExpo(bundleArguments, 'ignore'));
  assertProductionSources(`${bundlePath}.map`);
  await waitForSuccess(
    startProcess(HERMESC_PATH, [
      '-emit-binary',
      '-O',
      '-w',
      `-out=${bytecodePath}`,
      bundlePath,
    ]),
  );
  console.log(
    `${platform}: ${formatSize(bytecodePath)} of Hermes bytecode from ${formatSize(bundlePath)} of JavaScript, with nothing from dev/`,
  );
};

runScript(async () => {
  await buildBundle('android');
  await buildBundle('ios');
  return 0;
});
