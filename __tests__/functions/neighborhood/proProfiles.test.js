import {createIsolatedBackend} from '../../support/backend.js';
import {publishProProfile} from '../../support/neighborhood.js';

const {createUser, readDocument} = createIsolatedBackend();

test('stores only rounded coordinates', async () => {
  const user = await createUser();
  const location = {lat: 47.606209, lng: -122.332071};

  await publishProProfile(user, {location});

  const profile = await readDocument(`proProfiles/${user.userId}`);
  expect(profile).toMatchObject({lat: 47.606, lng: -122.332, region: 'c23n'});
  expect(profile).not.toHaveProperty('location');
});

test('indexes the profile under a changed display name', async () => {
  const user = await createUser({displayName: 'Old Name'});
  await publishProProfile(user);

  await user.call('updateProfile', {displayName: 'Sam Rivera'});

  const {searchKeys} = await readDocument(`proProfiles/${user.userId}`);
  expect(
    Object.keys(searchKeys).filter(key => /^=(old|sam)/.test(key)),
  ).toEqual(['=sam rivera']);
});

test.each([
  ['description', 'x'.repeat(1001)],
  ['headline', '\u200b'],
  ['category', 'unknown'],
])('refuses an invalid %s', async (field, value) => {
  const user = await createUser();

  const request = publishProProfile(user, {[field]: value});

  await expect(request).rejects.toMatchObject({details: {field}});
});
