// Metro's own API keeps all traffic on loopback. The Expo CLI opens a socket to a
// public address, and `react-native start` asks GitHub for the latest release.
import {availableParallelism} from 'node:os';
import {createDevServerMiddleware} from '@react-native-community/cli-server-api';
import {createDevMiddleware} from '@react-native/dev-middleware';
import {loadConfig, mergeConfig, runBuild, runServer} from 'metro';
import {HOST} from '../../environment.js';
import {ROOT_DIRECTORY} from './processes.js';

const TRANSFORM_PROFILE = 'hermes-stable';

// On two cores, Metro's default is a single worker.
const loadProjectConfig = () =>
  loadConfig({cwd: ROOT_DIRECTORY, maxWorkers: availableParallelism()});

/** Writes the release bundle of index.js to bundlePath, and its source map. */
export const writeReleaseBundle = async ({platform, bundlePath, mapPath}) =>
  runBuild(await loadProjectConfig(), {
    entry: 'index.js',
    platform,
    dev: false,
    // The native builds also leave minification to hermesc.
    minify: false,
    customTransformOptions: {engine: 'hermes'},
    unstable_transformProfile: TRANSFORM_PROFILE,
    bundleOut: bundlePath,
    sourceMap: true,
    sourceMapOut: mapPath,
    sourceMapUrl: mapPath,
  });

/** A debug build gets the same Babel transforms as a release build. */
const addHermesParameters = url =>
  url.replace(
    /\.(bundle|map)\?(?!.*transform\.engine=)/,
    `$&transform.engine=hermes&unstable_transformProfile=${TRANSFORM_PROFILE}&`,
  );

/** Serves debug builds, with Fast Refresh and React Native DevTools. */
export const startMetro = async port => {
  process.env.EXPO_PUBLIC_PORT_OFFSET = process.env.EARSHOT_PORT_OFFSET ?? '0';
  const config = mergeConfig(await loadProjectConfig(), {
    server: {port, rewriteRequestUrl: addHermesParameters},
  });
  const commands = createDevServerMiddleware({
    host: HOST,
    port,
    watchFolders: [],
  });
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://${HOST}:${port}`,
    // DevTools opens in the browser, since its desktop shell is a download.
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [commands.middleware, devTools.middleware],
    websocketEndpoints: {
      ...commands.websocketEndpoints,
      ...devTools.websocketEndpoints,
    },
  });
};
