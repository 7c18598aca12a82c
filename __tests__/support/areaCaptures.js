import {captureScreen, expect} from './screenshots.js';

/** Returns a function that captures `<areaName>/<name>` once text is visible. */
export const createAreaCapture = areaName => async (phone, text, name) => {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `${areaName}/${name}`);
};
