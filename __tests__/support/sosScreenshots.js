import {captureScreen, expect} from './screenshots.js';

export const LONG_NAME = 'Maximiliana Featherstonehaugh von Bergen';
export const ARABIC_NAME = 'ليلى الحسيني';

export const captureWithText = async (phone, text, name) => {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `sos/${name}`);
};
