import {schedules} from '../../functions/src/controllers/index.js';
import {HOST} from '../environment.js';
import {createDevContext} from '../functions/createDevContext.js';
import {seedDemoData} from '../seed/index.js';
import {ports, startBackend} from './lib/backend.js';
import {startMetro} from './lib/metro.js';
import {startPreview} from './lib/preview.js';
import {addCleanup, runScript} from './lib/processes.js';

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

runScript(async () => {
  await startBackend();
  console.log('Emulators are running (emulators.log). Seeding demo data…');
  const context = createDevContext();
  await seedDemoData(context);
  startSchedules(context);
  await startPreview();
  await startMetro(ports.metro);
  console.log(`Preview: http://${HOST}:${ports.preview} (Ctrl-C stops it)`);
  // Only a signal ends the script.
  return new Promise(() => {});
});
