import {restartWithoutCache} from '../support/heldRequests.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

test('sign-in and profile form', async ({openPhone}) => {
  const phone = await openPhone(null);
  await captureScreen(phone, 'auth/sign-in');

  await phone.getButton('Continue with Google').click();
  await phone.getField('Name').fill('Sam Rivera');
  await captureScreen(phone, 'auth/profile');

  await phone.getField('Handle').fill('sam rivera');
  await phone.getButton('Continue').click();
  await expect(phone.getText(/Use only letters/)).toBeVisible();
  await captureScreen(phone, 'auth/profile-invalid');
});

test('launch', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await captureLoadingAndError(phone, 'auth/launch', {
    openScreen: () => restartWithoutCache(phone),
  });
});

test('sign-in while offline', async ({openPhone}) => {
  const phone = await openPhone(null, {isOnline: false});
  await phone.getButton('Continue with Google').click();
  await expect(phone.getToast()).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-offline');
});
