import {createPhotoFile, pickFiles} from '../../support/media.js';
import {expect, test} from '../../support/phones.js';
import {openProfileItem, signOutPhone} from '../../support/profile.js';

const readProfile = (backend, {userId}) =>
  backend.readDocument(`users/${userId}`);

test('shows an edited name on the Profile tab', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openProfileItem(phone, 'Edit profile');

  await phone.getField('Name').fill('  Sam   Rivera ');
  await phone.getButton('Save').click();

  await expect(phone.getButton('Edit profile')).toContainText('Sam Rivera');
});

test('saves an avatar on retry after its upload failed', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user, {uploadMode: 'failing'});
  await openProfileItem(phone, 'Edit profile');
  await pickFiles(phone, 'Add photo', await createPhotoFile());
  await phone.getButton('Change photo').waitFor();
  await phone.getButton('Save').click();
  await phone.getToast().waitFor();
  await phone.setDevice({uploadMode: 'normal'});

  await phone.pressToast('Retry');

  await expect
    .poll(async () => (await readProfile(backend, user)).avatarUrl)
    .toMatch(/\/media\/[0-9a-f]{32}$/);
});

test('keeps the theme after a restart', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await openProfileItem(phone, 'Look and controls');
  await phone.getByRole('radio', 'Light').click();

  await phone.restartApp();

  await expect(phone.page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
});

test('turns on Plus after a purchase', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await openProfileItem(phone, /^Plan/);

  await phone.getButton(/^Get Plus ·/).click();

  await expect(phone.getText('You have Plus')).toBeVisible();
});

test('warns about an unsaved recovery code at sign-out', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());

  await openProfileItem(phone, 'Sign out');

  await expect(phone.getText(/haven’t saved your recovery code/)).toBeVisible();
});

test('leaves nothing of the account in storage after sign-out', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);

  await signOutPhone(phone);

  const entries = await phone.page.evaluate(() => Object.entries(localStorage));
  expect(entries.filter(entry => entry.join().includes(user.userId))).toEqual(
    [],
  );
});

test('deletes the profile and then the Auth user', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await openProfileItem(phone, 'Account');

  await phone.getButton('Delete account').click();
  await phone.confirmDialog('Delete forever');

  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await expect
    .poll(
      async () =>
        (await backend.context.auth.getUsers([{uid: user.userId}])).users,
      {timeout: 60000},
    )
    .toEqual([]);
  expect(await readProfile(backend, user)).toBeNull();
});
