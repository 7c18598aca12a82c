import {startProcess} from './processes.js';

/** Starts the Expo CLI. stdout is `pipe` or `ignore`. */
export const startExpo = (args, stdout) =>
  startProcess('expo', args, {
    stdio: ['ignore', stdout, 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Turns off Bonjour, DHCP discovery and the download of the debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_PORT_OFFSET: process.env.EARSHOT_PORT_OFFSET ?? '0',
    },
  });
