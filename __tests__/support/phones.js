import {expect as baseExpect, test as baseTest} from '@playwright/test';
import {clearFirestore, createBackend, createUniqueId} from './backend.js';

const POLL_INTERVAL_MS = 100;

const TEST_DEVICE_STATE = {
  isLoopbackOnly: true,
  audioConstraints: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

const createPhone = page => {
  const emitEvent = (type, fields) =>
    page.evaluate(args => window.device.emitEvent(...args), [type, fields]);
  const getByRole = (role, name) => page.getByRole(role, {name, exact: true});

  return {
    page,
    emitEvent,
    getByRole,
    getButton: name => getByRole('button', name),
    getField: name => getByRole('textbox', name),
    /** Ignores screens that are mounted below the current one. */
    getText: text =>
      page
        .getByText(text, {exact: true})
        .filter({visible: true})
        .and(page.locator(':not([aria-hidden="true"] *)')),
    getToast: () => page.getByRole('alert'),
    pressToast: hasText => page.getByRole('alert').filter({hasText}).click(),
    confirmDialog: name =>
      page.getByRole('dialog').getByRole('button', {name, exact: true}).click(),
    openTab: name => page.getByRole('tab', {name}).click(),
    /** Changes fields of DEFAULT_DEVICE_STATE. */
    setDevice: changes =>
      page.evaluate(state => window.device.setState(state), changes),
    getEvents: type =>
      page.evaluate(eventType => window.device.getEvents(eventType), type),
    /** Navigates as a tap on a notification does. */
    openLink: link => emitEvent('notificationPressed', {link}),
    restartApp: async () => {
      await page.reload();
      await page.getByRole('heading').first().waitFor();
    },
  };
};

/**
 * `openPhone(user, deviceState)` starts the app signed in as user. With a user of
 * null it starts signed out, and the sign-in button uses `deviceState.login`.
 */
export const test = baseTest.extend({
  clearsFirestore: [false, {option: true}],

  backend: async ({clearsFirestore}, provide) => {
    if (clearsFirestore) {
      await clearFirestore();
    }
    await provide(createBackend());
  },

  openPhone: async ({browser}, provide, testInfo) => {
    const pages = [];
    const uncaughtErrors = [];

    await provide(async (user, deviceState) => {
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        permissions: ['microphone', 'camera'],
        reducedMotion: 'reduce',
        colorScheme: 'dark',
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      const login = user?.handle ?? createUniqueId();
      const parameters = new URLSearchParams({
        id: 'phone',
        state: JSON.stringify({...TEST_DEVICE_STATE, login, ...deviceState}),
        ...(user && {signedIn: ''}),
      });
      await page.goto(`/phone.html?${parameters}`);
      await page.getByRole('heading').first().waitFor();
      return createPhone(page);
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await page.context().close();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Playwright's expect, whose poll would back off to one attempt a second. */
export const expect = Object.assign(baseExpect.configure({}), {
  poll: (getValue, options) =>
    baseExpect.poll(getValue, {intervals: [POLL_INTERVAL_MS], ...options}),
});
