import {schedules} from '../../functions/src/controllers/index.js';
import {HOST} from '../environment.js';
import {createDevContext} from '../functions/createDevContext.js';
import {seedDemoData} from '../seed/index.js';
import {ports, startBackend} from './lib/backend.js';
import {startPreview} from './lib/preview.js';
import {addCleanup, runScript, startProcess} from './lib/processes.js';

const SCHEDULE_INTERVAL_MS = 15000;

/** The emulator never fires onSchedule, so a timer calls the handlers. */
const startSchedules = context => {
  const timer = setInterval(() => {
    for (const [name, {handler}] of Object.entries(schedules)) {
      handler(context).catch(error => console.error(`${name} failed`, error));
    }
  }, SCHEDULE_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));
};

const startMetro = () =>
  startProcess(
    'expo',
    ['start', '--dev-client', '--localhost', `--port=${ports.metro}`],
    {
      env: {
        ...process.env,
        // No keyboard menu, Bonjour announcement or debugger download.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_PORT_OFFSET: process.env.EARSHOT_PORT_OFFSET ?? '0',
      },
    },
  );

runScript(async () => {
  await startBackend();
  console.log('Emulators are running (emulators.log). Seeding demo data…');
  const context = createDevContext();
  await seedDemoData(context);
  startSchedules(context);
  await startPreview();
  console.log(`Preview: http://${HOST}:${ports.preview} (Ctrl-C stops it)`);
  console.log(`Metro, for a debug build: http://${HOST}:${ports.metro}`);
  return startMetro().exitCodePromise;
});
