import {createUniqueId} from '../../support/backend.js';
import {expect, test} from '../../support/phones.js';

const submitProfile = async (phone, handle) => {
  await phone.getButton('Continue with Google').click();
  await phone.getField('Name').fill('Sam Rivera');
  await phone.getField('Handle').fill(handle);
  await phone.getButton('Continue').click();
};

test('leads a new user through the profile form to the five tabs', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);

  await submitProfile(phone, createUniqueId());

  await expect(phone.page.getByRole('tab')).toHaveCount(5);
});

test('shows a taken handle beside its field', async ({backend, openPhone}) => {
  const {handle} = await backend.createUser();
  const phone = await openPhone(null);

  await submitProfile(phone, `@${handle.toUpperCase()}`);

  await expect(phone.getText(/That handle is taken/)).toBeVisible();
});

test('retries a failed sign-in from its toast', async ({openPhone}) => {
  const phone = await openPhone(null, {isOnline: false});
  await phone.getButton('Continue with Google').click();
  await phone.setDevice({isOnline: true});

  await phone.pressToast('Retry');

  await expect(phone.getText('Set up your profile')).toBeVisible();
});

test('stays signed in after a restart without a connection', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.setDevice({isOnline: false});

  await phone.restartApp();

  await expect(phone.page.getByRole('tab')).toHaveCount(5);
});

test('explains the sign-out of an account that the server has disabled', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await backend.context.auth.updateUser(user.userId, {disabled: true});

  await phone.page.reload();

  await expect(phone.getToast()).toContainText('You were signed out');
});
