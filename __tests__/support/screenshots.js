import {appendFile, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {holdRequests} from './heldRequests.js';
import {expect, test as phoneTest} from './phones.js';
import {
  findAccessibilityViolations,
  findClippedLabels,
  findControlsUnderDock,
  findHorizontalOverflow,
  findSmallControls,
} from './screenChecks.js';

const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const LARGE_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const LARGE_FONT_SCALE = 1.3;

// Safe-area insets reach the app at the end of a 50 ms CSS transition.
const waitForLayout = page =>
  page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await waitForFrame();
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation.transitionProperty)
        .map(animation => animation.finished),
    );
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await waitForFrame();
    }
  });

const getRouteLogPath = () =>
  join(phoneTest.info().project.outputDir, 'capturedRoutes.txt');

export const readCapturedRoutes = async () =>
  (await readFile(getRouteLogPath(), 'utf8')).split('\n');

/**
 * Writes `screenshots/<name>.<width>.<variant>.png` for both sizes and themes, and
 * for large text. Fails the test on horizontal overflow, a clipped label, a
 * covered, small or unlabelled control, or low contrast.
 */
export const captureScreen = async ({page, setDevice}, name) => {
  const session = await page.context().newCDPSession(page);

  const captureVariant = async (size, colorScheme, variant = colorScheme) => {
    const {insets, ...viewport} = size;
    const path = `screenshots/${name}.${size.width}.${variant}.png`;
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.emulateMedia({colorScheme});
    await waitForLayout(page);
    await page.screenshot({path});
    expect
      .soft(await findHorizontalOverflow(page), `Overflow in ${path}`)
      .toEqual([]);
    expect
      .soft(await findClippedLabels(page), `Clipped labels in ${path}`)
      .toEqual([]);
    expect
      .soft(await findControlsUnderDock(page), `Covered controls in ${path}`)
      .toEqual([]);
  };

  await captureVariant(SMALL_PHONE, 'light');
  await captureVariant(SMALL_PHONE, 'dark');
  expect
    .soft(await findSmallControls(page), `Small controls in ${name}`)
    .toEqual([]);

  await setDevice({fontScale: LARGE_FONT_SCALE});
  await captureVariant(SMALL_PHONE, 'dark', 'large-text');
  await setDevice({fontScale: 1});

  for (const colorScheme of ['light', 'dark']) {
    await captureVariant(LARGE_PHONE, colorScheme);
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }

  // React Navigation sets the document title to the name of the focused route.
  await appendFile(getRouteLogPath(), `${await page.title()}\n`);
};

/**
 * Captures `<name>-loading` and `<name>-error` of the screen that openScreen
 * opens while the requests that match pattern are held, and then reconnects.
 */
export const captureLoadingAndError = async (
  phone,
  name,
  {openScreen, pattern},
) => {
  const {expireRequests, releaseRequests} = await holdRequests(phone, pattern);
  const retryButton = phone.getButton('Try again').first();
  await openScreen();
  await expect(phone.page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(phone, `${name}-loading`);
  await expect
    .poll(() => expireRequests().then(() => retryButton.isVisible()))
    .toBe(true);
  await captureScreen(phone, `${name}-error`);
  await releaseRequests();
};

/** The phones of this test follow the emulated color scheme. */
export const test = phoneTest.extend({
  openPhone: ({openPhone}, provide) =>
    provide((user, deviceState) =>
      openPhone(user, {
        ...deviceState,
        settings: {theme: 'system', ...deviceState?.settings},
      }),
    ),
});

export {expect};
