import {startBackend} from './lib/backend.js';
import {runCommandArguments, runScript} from './lib/processes.js';

runScript(async () => {
  await startBackend();
  return runCommandArguments();
});
