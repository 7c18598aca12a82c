import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {publishPost, uploadPicture} from '../../dev/seed/posts.js';
import {createUsers, followUser} from '../support/people.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

test('another person’s page', async ({backend, openPhone}) => {
  const user = await backend.createUser();
  const author = await backend.createUser({
    displayName: DEMO_USERS.max.displayName,
  });
  const media = [await uploadPicture(author, {scene: 'harbor'})];
  await publishPost(author, {text: 'The last ferry of the day.', media});
  await followUser(author, user);
  const phone = await openPhone(user);

  await phone.openLink('people');
  await phone.getField('Search by handle or name').fill(author.handle);
  await expect(phone.getText(`@${author.handle}`)).toBeVisible();
  await captureScreen(phone, 'people/search');

  await phone.getText(`@${author.handle}`).click();
  await expect(phone.getText('The last ferry of the day.')).toBeVisible();
  await expect(phone.getButton('Follow')).toBeEnabled();
  await captureScreen(phone, 'people/profile');

  await phone.getButton('Profile options').click();
  await captureScreen(phone, 'people/profile-menu');

  await phone.confirmDialog('Block account');
  await captureScreen(phone, 'people/block');

  await phone.confirmDialog('Block');
  await phone.pressToast('You blocked');
  await expect(phone.getButton('Unblock')).toBeVisible();
  await captureScreen(phone, 'people/profile-blocked');

  await phone.openLink('people/unknown');
  await expect(phone.getText('This account no longer exists.')).toBeVisible();
  await captureScreen(phone, 'people/profile-deleted');
});

test('own page and follow lists', async ({backend, openPhone}) => {
  const [user] = await createUsers(backend, 1);
  for (const {displayName} of Object.values(DEMO_USERS).slice(1)) {
    await followUser(await backend.createUser({displayName}), user);
  }
  const phone = await openPhone(user);

  await phone.openLink(`people/${user.userId}`);
  await expect(phone.getText('No posts yet.')).toBeVisible();
  await captureScreen(phone, 'people/profile-own');

  await phone.getButton('6 Followers').click();
  await expect(phone.getText('Maya Okafor')).toBeVisible();
  await captureScreen(phone, 'people/followers');

  await phone.getByRole('radio', 'Following').click();
  await expect(phone.getButton('Find people')).toBeVisible();
  await captureScreen(phone, 'people/following-empty');
});

test('people while offline', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Profile');
  await phone.setDevice({isOnline: false});

  await phone.getButton('Followers').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'people/followers-offline');

  await phone.openLink('people/uncached');
  await expect(phone.getByRole('heading', 'Profile')).toBeVisible();
  await captureScreen(phone, 'people/profile-offline');
});
