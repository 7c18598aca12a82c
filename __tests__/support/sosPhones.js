import {expect} from './phones.js';

/** Sends an SOS without waiting for the countdown. */
export const sendSosNow = async phone => {
  // A click by Playwright could come after the countdown on a loaded machine.
  await phone.getButton('SOS').click();
  await phone.page.waitForFunction(() => {
    document.querySelector('[aria-label="Send now"]')?.click();
    return document.querySelector('[aria-label="I’m safe"]');
  });
};

export const declareSafe = async phone => {
  await phone.getButton('I’m safe').click();
  await phone.confirmDialog('Yes, I’m safe');
};

export const openSetup = async phone => {
  await phone.getButton('SOS').waitFor();
  await phone.openLink('sos/setup');
  await expect(phone.getText(/^Add a contact/)).toBeVisible();
};

/** Returns to the tabs once the phone has received its contact list. */
export const loadContacts = async phone => {
  await openSetup(phone);
  await phone.getButton('Back').click();
};

/** Opens the newest link of handset in a browser tab beside phone. */
export const openSmsLink = async (phone, handset) => {
  const page = await phone.page.context().newPage();
  await page.goto(await handset.fetchPageUrl());
  return page;
};
