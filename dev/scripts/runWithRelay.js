import {startBackend} from './lib/backend.js';
import {requireChromium} from './lib/prerequisites.js';
import {startBuiltPreview} from './lib/preview.js';
import {runCommandArguments, runScript} from './lib/processes.js';
import {configureRelay} from './lib/relay.js';

runScript(async () => {
  requireChromium();
  const startRelay = configureRelay();
  await startBackend();
  await startRelay();
  await startBuiltPreview();
  return runCommandArguments();
});
