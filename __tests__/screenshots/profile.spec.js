import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {holdRequests} from '../support/heldRequests.js';
import {createPhotoFile, pickFiles} from '../support/media.js';
import {openProfileItem} from '../support/profile.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

test('profile and settings', async ({backend, openPhone}) => {
  const user = await backend.createUser({
    displayName: DEMO_USERS.max.displayName,
    plan: 'plus',
  });
  const phone = await openPhone(user, {deniedPermissions: ['camera']});
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile/tab');

  for (const [title, name] of [
    ['Edit profile', 'edit'],
    ['Look and controls', 'preferences'],
    ['Permissions', 'permissions'],
    ['About', 'about'],
  ]) {
    await openProfileItem(phone, title);
    await captureScreen(phone, `profile/${name}`);
    await phone.getButton('Back').click();
  }

  await openProfileItem(phone, 'Sign out');
  await captureScreen(phone, 'profile/sign-out');
  await phone.confirmDialog('Cancel');
  await openProfileItem(phone, 'Account');
  await captureScreen(phone, 'profile/account');
  await phone.getButton('Delete account').click();
  await captureScreen(phone, 'profile/delete-account');
});

test('profile form states', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await openProfileItem(phone, 'Edit profile');
  await phone.getField('Name').clear();
  await phone.getButton('Save').click();
  await expect(phone.getText('Enter your name.')).toBeVisible();
  await captureScreen(phone, 'profile/edit-invalid');

  await phone.getField('Name').fill('ليلى الحسيني');
  await pickFiles(phone, 'Add photo', await createPhotoFile());
  await phone.getButton('Back').click();
  await captureScreen(phone, 'profile/edit-discard');
  await phone.confirmDialog('Keep editing');

  const {expireRequests} = await holdRequests(phone, /updateProfile/);
  const request = phone.page.waitForRequest(candidate =>
    /updateProfile/.test(candidate.postData()),
  );
  await phone.getButton('Save').click();
  await request;
  await captureScreen(phone, 'profile/edit-saving');
  await expireRequests();
  await expect(phone.getToast()).toBeVisible();
  await captureScreen(phone, 'profile/edit-error');
});

test('plan', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openLink('plan');
  await expect(phone.getButton('Restore purchase')).toBeVisible();
  await captureScreen(phone, 'profile/plan-free');

  await phone.setDevice({isOnline: false});
  await phone.getButton('Restore purchase').click();
  await expect(phone.getText(/Check your connection/)).toBeVisible();
  await captureScreen(phone, 'profile/plan-offline');
  await phone.setDevice({isOnline: true});

  for (const [purchaseOutcome, expectedText] of [
    ['pending', /is pending/],
    ['cancelled', /cancelled/],
    ['failed', /couldn’t complete/],
    ['purchased', 'You have Plus'],
  ]) {
    await phone.setDevice({purchaseOutcome});
    await phone.getButton(/^Get Plus/).click();
    await expect(phone.getText(expectedText)).toBeVisible();
    await captureScreen(phone, `profile/plan-${purchaseOutcome}`);
  }
});

test('plan without a store', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser(), {
    purchaseOutcome: 'unavailable',
  });
  await phone.openLink('plan');
  await expect(phone.getText(/Purchases are unavailable/)).toBeVisible();
  await captureScreen(phone, 'profile/plan-unavailable');
});
