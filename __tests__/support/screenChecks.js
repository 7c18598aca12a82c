import axe from 'axe-core';
import {MIN_TOUCH_SIZE} from '../../src/theme/tokens.js';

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

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

// A phone draws the map and its pins natively.
const EXCLUDED_SELECTOR = ':is([aria-hidden="true"], [aria-label="Map"])';

const locateElements = (page, selector) =>
  page
    .locator(
      `:is(${selector}):not(${EXCLUDED_SELECTOR}, ${EXCLUDED_SELECTOR} *)`,
    )
    .filter({visible: true});

export const findAccessibilityViolations = async page => {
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
export const findHorizontalOverflow = page =>
  locateElements(page, `[dir], ${CONTROL_SELECTOR}`).evaluateAll(elements => {
    const isInScrollView = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInScrollView(element.parentElement));
    return elements
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        const isOutside = left < -1 || right > window.innerWidth + 1;
        return isOutside && !isInScrollView(element.parentElement);
      })
      .map(element => element.ariaLabel ?? element.textContent);
  });

export const findSmallControls = async page => {
  const controls = await locateElements(page, CONTROL_SELECTOR).evaluateAll(
    elements =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
  );
  return controls.filter(({size}) => size < MIN_TOUCH_SIZE);
};
