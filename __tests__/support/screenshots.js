import axe from 'axe-core';
import {holdRequests} from './heldRequests.js';
import {expect, test as phoneTest} from './phones.js';

const SIZES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
];

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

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

const findAccessibilityViolations = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async runOnly => {
    const {violations} = await window.axe.run(
      {exclude: '[aria-hidden="true"]'},
      {runOnly, resultTypes: ['violations']},
    );
    return violations.flatMap(({nodes}) =>
      nodes.map(({html, failureSummary}) => `${failureSummary} ${html}`),
    );
  }, ACCESSIBILITY_RULES);
};

/** Returns the texts and controls that cross the left or right screen edge. */
const findHorizontalOverflow = page =>
  page
    .locator('[dir], [role="button"], input, textarea')
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .evaluateAll(elements => {
      const isInScrollView = element =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          element.ariaLabel === 'Map' ||
          isInScrollView(element.parentElement));
      return elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          const isOutside = left < -1 || right > window.innerWidth + 1;
          return isOutside && !isInScrollView(element);
        })
        .map(element => element.ariaLabel ?? element.textContent);
    });

/**
 * Writes `screenshots/<name>.<width>.<theme>.png` for both sizes and themes, and
 * fails the test on an unlabelled control, low contrast or horizontal overflow.
 */
export const captureScreen = async ({page}, name) => {
  const session = await page.context().newCDPSession(page);
  for (const {insets, ...viewport} of SIZES) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      await waitForLayout(page);
      await page.screenshot({
        path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
      if (viewport.width === SIZES.at(-1).width) {
        expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
      }
    }
    expect
      .soft(await findHorizontalOverflow(page), `${name}.${viewport.width}`)
      .toEqual([]);
  }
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
