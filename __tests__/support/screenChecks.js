import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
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

const APP_SOURCE = ['src', 'functions/shared']
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(path =>
      join(directory, path),
    ),
  )
  .filter(path => path.endsWith('.js'))
  .map(path => readFileSync(path, 'utf8'))
  .join();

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

/** Returns the texts that end in an ellipsis or have a line break inside a word. */
const findClippedTexts = page =>
  locateElements(page, 'div[dir="auto"]').evaluateAll(elements => {
    const isTruncated = element =>
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4);
    const hasBrokenWord = node =>
      [...(node.nodeValue ?? '').matchAll(/\w+/g)].some(({0: word, index}) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
    return elements
      .filter(
        element =>
          isTruncated(element) || [...element.childNodes].some(hasBrokenWord),
      )
      .map(element => element.textContent);
  });

/**
 * Returns the clipped texts that end in the app's own words, not in user content:
 * those whose part after the last separator, numbers aside, occurs in its source.
 */
export const findClippedLabels = async page =>
  (await findClippedTexts(page)).filter(text =>
    text
      .split(' · ')
      .at(-1)
      .split(/\d/)
      .every(phrase => APP_SOURCE.includes(phrase.trim())),
  );

/**
 * Returns the controls of a tab that scrolling cannot move above the dock, and the
 * actions of an empty state that are not above it without scrolling.
 */
export const findControlsUnderDock = page =>
  locateElements(
    page,
    `:has(+ [data-testid="dock"]) :is(${CONTROL_SELECTOR})`,
  ).evaluateAll(controls => {
    const getRemainingScroll = element =>
      getComputedStyle(element).overflowY === 'auto' || !element.parentElement
        ? element.scrollHeight - element.clientHeight - element.scrollTop
        : getRemainingScroll(element.parentElement);
    return controls
      .filter(control => {
        const dock = control.closest(
          ':has(+ [data-testid="dock"])',
        ).nextElementSibling;
        const scrollDistance = control.closest('[data-testid="empty-state"]')
          ? 0
          : getRemainingScroll(control);
        return (
          control.getBoundingClientRect().bottom - scrollDistance >
          dock.getBoundingClientRect().top
        );
      })
      .map(control => control.ariaLabel ?? control.textContent);
  });
