import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {MEGABYTE} from '../../functions/shared/plans.js';
import {writeReleaseBundle} from './lib/metro.js';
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

/** Throws if the source map lists a file of dev/, or lacks the entry point. */
const assertProductionSources = sourceMapPath => {
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sources = sourceMap.sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  const devSources = sources.filter(source => source.startsWith('dev/'));
  if (!sources.includes('index.js')) {
    throw new SetupError(`${sourceMapPath} does not list index.js.`);
  }
  if (devSources.length > 0) {
    throw new SetupError(`The release bundle holds ${devSources.join(', ')}.`);
  }
};

const formatSize = filePath =>
  `${(fs.statSync(filePath).size / MEGABYTE).toFixed(2)} MB`;

const compileBundle = async ({platform, bundlePath}) => {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // As in the native builds, debug information goes to a separate source map.
  const exitCode = await startProcess(HERMESC_PATH, [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    `-out=${bytecodePath}`,
    bundlePath,
  ]).exitCodePromise;
  if (exitCode === 0) {
    console.log(
      `${platform}: ${formatSize(bytecodePath)} of Hermes bytecode from ${formatSize(bundlePath)} of JavaScript, with nothing from dev/`,
    );
  }
  return exitCode;
};

runScript(async () => {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  // hermesc uses one core, so it runs while Metro builds the next platform.
  const compilations = [];
  for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
    const mapPath = `${bundlePath}.map`;
    await writeReleaseBundle({platform, bundlePath, mapPath});
    assertProductionSources(mapPath);
    compilations.push(compileBundle({platform, bundlePath}));
  }
  return Math.max(...(await Promise.all(compilations)));
});
