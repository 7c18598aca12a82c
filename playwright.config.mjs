import {defineConfig} from '@playwright/test';
import {CHROMIUM_ARGUMENTS} from './__tests__/support/chromium.js';
import {getPorts, HOST} from './dev/environment.js';
import {requireChromium} from './dev/scripts/lib/prerequisites.js';

export default defineConfig({
  // One end-to-end worker waits on timers and audio for a third of its time.
  workers: 2,
  timeout: 120000,
  expect: {timeout: 20000},
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './__tests__/support/chromium.js',
  globalTeardown: './__tests__/support/globalTeardown.js',
  use: {
    baseURL: `http://${HOST}:${getPorts(process.env.EARSHOT_PORT_OFFSET).preview}`,
    actionTimeout: 20000,
    launchOptions: {
      executablePath: requireChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  projects: [
    {name: 'e2e', testDir: '__tests__/e2e'},
    {name: 'relay', testDir: '__tests__/relay', workers: 1},
    {
      name: 'screenshots',
      testDir: '__tests__/screenshots',
      timeout: 300000,
      workers: 1,
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.js',
      timeout: 900000,
      workers: 1,
      // The emulator would scan the documents of every earlier benchmark.
      use: {clearsFirestore: true},
    },
  ],
});
