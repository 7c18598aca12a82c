import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {getPorts, HOST, PROJECT_ID} from '../../environment.js';
import {startMediaServer} from '../../fakes/servers/mediaServer.js';
import {startSmsServer} from '../../fakes/servers/smsServer.js';
import {buildRules} from './firestoreConfig.js';
import {requireFreePorts, requireProgram} from './prerequisites.js';
import {
  addCleanup,
  ROOT_DIRECTORY,
  SetupError,
  startProcess,
} from './processes.js';

const LOG_PATH = path.join(ROOT_DIRECTORY, 'emulators.log');
// In a short run, the optimizing compiler doubles the emulator's CPU time.
// `npm run bench` clears these options, since it measures a warm emulator.
const DEFAULT_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1';

export const ports = getPorts(process.env.EARSHOT_PORT_OFFSET);

/** Directs the Admin SDK and Google's auth library to loopback addresses. */
const setLoopbackEnvironment = () =>
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.media}`,
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });

/** Writes a temporary Firebase project whose functions are `dev/functions`. */
const createProjectDirectory = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot-'));
  addCleanup(() => fs.rmSync(directory, {recursive: true, force: true}));
  const writeFile = (name, text) =>
    fs.writeFileSync(path.join(directory, name), text);
  const getAddress = name => ({host: HOST, port: ports[name]});

  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'dev/functions'),
    path.join(directory, 'functions'),
  );
  // Without firebase-functions here, the CLI discovers only HTTP functions.
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  writeFile('firestore.rules', buildRules());
  writeFile(
    'firebase.json',
    JSON.stringify({
      functions: {source: 'functions', runtime: 'nodejs22'},
      firestore: {rules: 'firestore.rules'},
      emulators: {
        auth: getAddress('auth'),
        functions: getAddress('functions'),
        firestore: {
          ...getAddress('firestore'),
          websocketPort: ports.firestoreWebSocket,
        },
        hub: getAddress('hub'),
        logging: getAddress('logging'),
        eventarc: getAddress('eventarc'),
        tasks: getAddress('tasks'),
        ui: {enabled: false},
        singleProjectMode: false,
      },
    }),
  );
  // A recent motd.fetched stops the CLI from requesting its message of the day.
  fs.mkdirSync(path.join(directory, 'configstore'));
  writeFile(
    'configstore/firebase-tools.json',
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
  return directory;
};

const startEmulators = () => {
  const directory = createProjectDirectory();
  const {child, exitCodePromise} = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    {
      cwd: directory,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        JDK_JAVA_OPTIONS: DEFAULT_JAVA_OPTIONS,
        ...process.env,
        XDG_CONFIG_HOME: directory,
        TMPDIR: directory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const log = fs.createWriteStream(LOG_PATH);
  child.stdout.pipe(log, {end: false});
  child.stderr.pipe(log, {end: false});

  return new Promise((resolve, reject) => {
    const rejectStart = () =>
      reject(new SetupError(`The emulators did not start. See ${LOG_PATH}.`));
    exitCodePromise.then(rejectStart);
    createInterface({input: child.stdout}).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        rejectStart();
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
};

/** Starts the emulators, the media store and the SMS gateway until exit. */
export const startBackend = async () => {
  requireProgram(['java'], 'Install Java 17 or later.');
  requireProgram(['firebase'], 'Install the Firebase CLI.');
  await requireFreePorts(ports);
  setLoopbackEnvironment();
  addCleanup(await startMediaServer(ports.media));
  addCleanup(await startSmsServer(ports));
  await startEmulators();
};
