import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {publishPost, uploadPicture} from '../../dev/seed/posts.js';
import {createAreaCapture} from '../support/areaCaptures.js';
import {createUsers, followUser} from '../support/people.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

const captureAfterText = createAreaCapture('people');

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
  await captureAfterText(phone, /^Type a handle/, 'search-idle');
  const searchField = phone.getField('Search by handle or name');
  await captureLoadingAndError(phone, 'people/search', {
    pattern: /searchKeys/,
    openScreen: () => searchField.fill('zzzz'),
  });
  await captureAfterText(phone, /^No one matches/, 'search-empty');
  await searchField.fill(author.handle);
  await captureAfterText(phone, `@${author.handle}`, 'search');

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

  await captureLoadingAndError(phone, 'people/profile', {
    pattern: /users\/unknown/,
    openScreen: () => phone.openLink('people/unknown'),
  });
  await captureAfterText(
    phone,
    'This account no longer exists.',
    'profile-deleted',
  );
});

test('own page and follow lists', async ({backend, openPhone}) => {
  const [user] = await createUsers(backend, 1);
  for (const {displayName} of Object.values(DEMO_USERS).slice(1)) {
    await followUser(await backend.createUser({displayName}), user);
  }
  const phone = await openPhone(user);

  await phone.openLink(`people/${user.userId}`);
  await captureAfterText(phone, 'No posts yet.', 'profile-own');

  await captureLoadingAndError(phone, 'people/followers', {
    pattern: /followeeId/,
    openScreen: () => phone.getButton('6 Followers').click(),
  });
  await captureAfterText(phone, 'Maya Okafor', 'followers');

  await phone.getByRole('radio', 'Following').click();
  await expect(phone.getButton('Find people')).toBeVisible();
  await captureScreen(phone, 'people/following-empty');

  await phone.getByRole('radio', 'Followers').click();
  await phone.getButton(/^Remove Maximiliana/).click();
  await captureAfterText(phone, 'Cancel', 'follower-removal');
  await phone.confirmDialog('Cancel');

  await followUser(user, await backend.createUser({displayName: 'Sam Rivera'}));
  await phone.getByRole('radio', 'Following').click();
  await captureAfterText(phone, 'Unfollow', 'following');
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
