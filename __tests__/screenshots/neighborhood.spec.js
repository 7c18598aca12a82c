import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {seedNeighborhood} from '../../dev/seed/neighborhood.js';
import {holdRequests} from '../support/heldRequests.js';
import {openConnect} from '../support/neighborhood.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

const captureWithText = async (phone, text, name) => {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `neighborhood/${name}`);
};

test('without location or content', async ({backend, openPhone}) => {
  await backend.db.recursiveDelete(backend.db.collection('proProfiles'));
  const phone = await openPhone(await backend.createUser(), {
    deniedPermissions: ['location'],
  });
  await phone.openTab('Neighborhood');
  await captureWithText(phone, 'Set area on the map', 'location-denied');
  await phone.getButton('Set area on the map').click();
  await captureWithText(phone, 'Your area', 'choose-area');

  await phone.setDevice({deniedPermissions: [], position: {lat: 10, lng: 10}});
  await phone.getButton('Use my location').click();
  await captureWithText(phone, 'Write a post', 'posts-empty');
  await phone.getButton('Show map').click();
  await captureWithText(phone, /^No posts within/, 'map-empty');

  await phone.setDevice({isOnline: false});
  await phone.getByRole('radio', '10 km').click();
  await captureWithText(phone, /^Posts didn’t load/, 'map-offline');
  await phone.getButton('Show list').click();
  await captureWithText(phone, 'Try again', 'posts-offline');

  await phone.setDevice({isOnline: true});
  await openConnect(phone);
  await captureWithText(phone, 'Offer your skills', 'connect-empty');
  await captureLoadingAndError(phone, 'neighborhood/editor', {
    pattern: /proProfiles/,
    openScreen: () => phone.getButton('My professional profile').click(),
  });
  await phone.getButton('Save').click();
  await captureWithText(phone, 'Say what you do.', 'editor-invalid');
  await phone.getButton('Category: Choose a category').click();
  await captureWithText(phone, 'Teaching', 'editor-categories');
});

test('with content', async ({backend, openPhone}) => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  await seedNeighborhood(backend.context, users);
  const phone = await openPhone(users.max);

  await captureLoadingAndError(phone, 'neighborhood/posts', {
    pattern: /geohash5/,
    openScreen: () => phone.openTab('Neighborhood'),
  });
  await captureWithText(phone, /Found a set of keys/, 'posts');
  await phone.getButton('Show map').click();
  await captureScreen(phone, 'neighborhood/map');

  await captureLoadingAndError(phone, 'neighborhood/connect', {
    pattern: /proProfiles/,
    openScreen: () => openConnect(phone),
  });
  await captureWithText(phone, /same-day repairs/, 'connect');
  await captureLoadingAndError(phone, 'neighborhood/professional', {
    pattern: /proProfiles/,
    openScreen: () => phone.getButton(/same-day repairs/).click(),
  });
  await captureWithText(phone, 'Message', 'professional');
  await backend.db.doc(`proProfiles/${users.jonas.userId}`).delete();
  await captureWithText(phone, /no longer listed/, 'professional-unlisted');
  await phone.getButton('Back').click();
  await phone.getButton(/Translation/).click();
  await captureWithText(phone, 'Message', 'professional-arabic');
  await users.max.call('blockUser', {userId: users.layla.userId});
  await captureWithText(phone, /^You blocked/, 'professional-blocked');
  await phone.getButton('Back').click();

  await phone.getField('Search skills or services').fill('zzyzx');
  await captureWithText(phone, 'Show everyone', 'connect-no-match');
  await phone.setDevice({isOnline: false});
  await phone.getField('Search skills or services').fill('photografer');
  await captureWithText(phone, 'Try again', 'connect-offline');
  await phone.setDevice({isOnline: true});
  await captureWithText(phone, /daylight studio/, 'connect-search');

  await phone.getButton(/daylight studio/).click();
  await captureWithText(phone, 'Edit', 'professional-own');
  await phone.getButton('Edit').click();
  await holdRequests(phone, /saveProProfile/);
  await phone.getButton('Save').click();
  await phone.getText('Show in Connect').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'neighborhood/editor-saving');
});
