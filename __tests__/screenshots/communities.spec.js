import {seedCommunities} from '../../dev/seed/communities.js';
import {createAreaCapture} from '../support/areaCaptures.js';
import {
  openCommunities,
  selectCommunityOption,
} from '../support/communities.js';
import {createDemoUsers} from '../support/people.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

const captureAfterText = createAreaCapture('communities');

test('directory, community and members', async ({backend, openPhone}) => {
  const users = await createDemoUsers(backend);
  await seedCommunities(backend.context, users);
  const phone = await openPhone(users.alex);

  await captureLoadingAndError(phone, 'communities/directory', {
    pattern: /communit/,
    openScreen: () => openCommunities(phone),
  });
  await expect(phone.getText('Suggested')).toBeVisible();
  await captureAfterText(phone, '6 members · Owner', 'directory');

  await phone.getText('Harbor Photographers').click();
  await captureAfterText(phone, 'Ten minutes before the fog.', 'visitor');

  await phone.getButton('Back').click();
  await phone.getText('6 members · Owner').click();
  await captureAfterText(phone, 'Priya Shah', 'owner');

  await phone.getButton('Community options').click();
  await captureScreen(phone, 'communities/menu');

  await phone.confirmDialog('Share community');
  await captureLoadingAndError(phone, 'communities/members', {
    pattern: /"members"/,
    openScreen: () => phone.getButton('Members').click(),
  });
  await captureAfterText(phone, 'Theo Brandt', 'members');

  await phone.getButton('Remove Theo Brandt').click();
  await phone.confirmDialog('Remove');
  await phone.getByRole('radio', 'Removed').click();
  await expect(phone.getButton('Allow back')).toBeVisible();
  await captureScreen(phone, 'communities/removed');
  await phone.getButton('Allow back').click();
  await captureAfterText(phone, /^You haven’t removed/, 'removed-empty');

  await captureLoadingAndError(phone, 'communities/community', {
    pattern: /communities\/deleted/,
    openScreen: () => phone.openLink('communities/deleted'),
  });
  await captureAfterText(phone, /no longer exists/, 'community-deleted');
});

test('search, editor and a new community', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await openCommunities(phone);

  await phone.getField('Search communities').fill('zzzz');
  await captureAfterText(
    phone,
    'No community has that name yet.',
    'search-empty',
  );

  await phone.getButton('Start a community').click();
  await phone.getButton('Create community').click();
  await captureAfterText(phone, 'Give the community a name.', 'editor-invalid');

  await phone.getField('Name').fill('Riverside Allotment and Orchard Stewards');
  await phone.getButton('Create community').click();
  await expect(phone.getButton('Agree and continue')).toBeVisible();
  await captureScreen(phone, 'communities/rules');

  await phone.page.route('**/earshot-api', route =>
    route.request().postData()?.includes('createCommunity')
      ? route.abort()
      : route.continue(),
  );
  await phone.confirmDialog('Agree and continue');
  await expect(phone.getToast()).toBeVisible();
  await captureScreen(phone, 'communities/editor-error');

  await phone.page.unrouteAll();
  await phone.pressToast('Retry');
  await captureAfterText(phone, /^No posts yet/, 'empty');

  await selectCommunityOption(phone, 'Delete community');
  await captureScreen(phone, 'communities/delete');
});

test('communities while offline', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Feed');
  await phone.setDevice({isOnline: false});

  await openCommunities(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'communities/directory-offline');

  await phone.openLink('communities/uncached');
  await expect(phone.getByRole('heading', 'Community')).toBeVisible();
  await captureScreen(phone, 'communities/community-offline');
});
