import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {seedNeighborhood} from '../../dev/seed/neighborhood.js';
import {openConnect} from '../support/neighborhood.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

test('neighborhood and Connect', async ({backend, openPhone}) => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  await seedNeighborhood(backend.context, users);
  const phone = await openPhone(users.theo);
  const captureWhenVisible = async (locator, name) => {
    await expect(locator).toBeVisible();
    await captureScreen(phone, `neighborhood/${name}`);
  };

  await phone.openTab('Neighborhood');
  await captureWhenVisible(phone.getText(/Found a set of keys/), 'posts');
  await phone.getButton('Show map').click();
  await captureScreen(phone, 'neighborhood/map');

  await openConnect(phone);
  await captureWhenVisible(phone.getButton(/same-day repairs/), 'connect');
  await phone.getButton(/same-day repairs/).click();
  await captureWhenVisible(phone.getButton('Message'), 'professional');
  await phone.getButton('Back').click();
  await phone.getField('Search skills or services').fill('zzyzx');
  await captureWhenVisible(phone.getButton('Show everyone'), 'connect-empty');

  await phone.getButton('My professional profile').click();
  await phone.getButton('Save').click();
  await captureWhenVisible(phone.getText('Say what you do.'), 'editor-invalid');
  await phone.getButton('Back').click();
  await phone.setDevice({isOnline: false});
  await phone.getField('Search skills or services').fill('sound');
  await captureWhenVisible(phone.getButton('Try again'), 'connect-offline');
});

test('neighborhood without location', async ({backend, openPhone}) => {
  const phone = await openPhone(await backend.createUser(), {
    deniedPermissions: ['location'],
  });
  await phone.openTab('Neighborhood');
  await captureScreen(phone, 'neighborhood/location-denied');
  await phone.getButton('Set area on the map').click();
  await captureScreen(phone, 'neighborhood/choose-area');

  await phone.setDevice({deniedPermissions: [], position: {lat: 10, lng: 10}});
  await phone.getButton('Use my location').click();
  await expect(phone.getButton('Write a post')).toBeVisible();
  await captureScreen(phone, 'neighborhood/posts-empty');

  await phone.setDevice({isOnline: false});
  await phone.getByRole('radio', '10 km').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'neighborhood/posts-offline');
  await phone.getButton('Show map').click();
  await captureScreen(phone, 'neighborhood/map-offline');
});
