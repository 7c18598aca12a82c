import {seedCommunities} from '../../dev/seed/communities.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {
  openCommunities,
  selectCommunityOption,
} from '../support/communities.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

test('directory, community and members', async ({backend, openPhone}) => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  await seedCommunities(backend.context, users);
  const phone = await openPhone(users.alex);

  await openCommunities(phone);
  await expect(phone.getText('Suggested')).toBeVisible();
  await expect(phone.getText('6 members · Owner')).toBeVisible();
  await captureScreen(phone, 'communities/directory');

  await phone.getText('Harbor Photographers').click();
  await expect(phone.getText('Ten minutes before the fog.')).toBeVisible();
  await captureScreen(phone, 'communities/visitor');

  await phone.getButton('Back').click();
  await phone.getText('6 members · Owner').click();
  await expect(phone.getText('Priya Shah')).toBeVisible();
  await captureScreen(phone, 'communities/owner');

  await phone.getButton('Community options').click();
  await captureScreen(phone, 'communities/menu');

  await phone.confirmDialog('Share community');
  await phone.getButton('Members').click();
  await expect(phone.getText('Theo Brandt')).toBeVisible();
  await captureScreen(phone, 'communities/members');

  await phone.getButton('Remove Theo Brandt').click();
  await phone.confirmDialog('Remove');
  await phone.getByRole('radio', 'Removed').click();
  await expect(phone.getButton('Allow back')).toBeVisible();
  await captureScreen(phone, 'communities/removed');
});

test('search, editor and a new community', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser());
  await openCommunities(phone);

  await phone.getField('Search communities').fill('zzzz');
  await expect(phone.getText('No community has that name yet.')).toBeVisible();
  await captureScreen(phone, 'communities/search-empty');

  await phone.getButton('Start a community').click();
  await phone.getButton('Create community').click();
  await expect(phone.getText('Give the community a name.')).toBeVisible();
  await captureScreen(phone, 'communities/editor-invalid');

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
  await expect(phone.getText(/^No posts yet/)).toBeVisible();
  await captureScreen(phone, 'communities/empty');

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
