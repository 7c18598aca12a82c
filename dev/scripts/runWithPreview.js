import {startBackend} from './lib/backend.js';
import {requireChromium} from './lib/prerequisites.js';
import {startBuiltPreview} from './lib/preview.js';
import {runCommandArguments, runScript} from './lib/processes.js';

runScript(async () => {
  requireChromium();
  await startBackend();
  await startBuiltPreview();
  return runCommandArguments();
});
