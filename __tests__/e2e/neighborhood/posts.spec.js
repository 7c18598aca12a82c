import {publishNearbyPost} from '../../support/neighborhood.js';
import {expect, test} from '../../support/phones.js';

test('shows only the posts within the chosen radius, newest first', async ({
  backend,
  openPhone,
}) => {
  const center = {lat: 69.6496, lng: 18.956};
  const author = await backend.createUser();
  for (const distanceKm of [0.5, 12, 8, 3]) {
    await publishNearbyPost(author, {
      center,
      distanceKm,
      text: `Post at ${distanceKm}`,
    });
  }
  const phone = await openPhone(await backend.createUser(), {position: center});
  await phone.openTab('Neighborhood');

  for (const [radius, expectedTexts] of [
    ['1 km', ['Post at 0.5']],
    ['10 km', ['Post at 3', 'Post at 8', 'Post at 0.5']],
  ]) {
    await phone.getByRole('radio', radius).click();

    await expect(phone.getText(/^Post at/)).toHaveText(expectedTexts);
  }
});

test('lists a post that the user composes', async ({backend, openPhone}) => {
  const user = await backend.createUser();
  await user.call('acceptCommunityRules');
  const phone = await openPhone(user, {
    position: {lat: -33.86882, lng: 151.20929},
  });
  await phone.openTab('Neighborhood');

  await phone.getButton('Write a post').click();
  await phone.getField('Post text').fill('Street party on Saturday');
  await phone.getButton('Post').click();

  await expect(phone.getText(/Nearby/)).toBeVisible();
  await expect(phone.getText('Street party on Saturday')).toBeVisible();
});

test('takes an area from the map when location is denied', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser(), {
    deniedPermissions: ['location'],
  });
  await phone.openTab('Neighborhood');
  await phone.getButton('Set area on the map').click();

  const map = phone.getByRole('group', 'Map');
  await map.dragTo(map, {targetPosition: {x: 60, y: 200}});
  await phone.getButton('Use this area').click();

  await expect(
    phone.getText('No one has posted within 5 km yet.'),
  ).toBeVisible();
});
