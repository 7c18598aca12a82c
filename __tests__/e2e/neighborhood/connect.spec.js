import {DEFAULT_DEVICE_STATE} from '../../../dev/fakes/device.js';
import {writeProProfiles} from '../../support/directory.js';
import {publishProProfile, openConnect} from '../../support/neighborhood.js';
import {expect, test} from '../../support/phones.js';

test('lists a saved professional profile for a neighbor, with its distance', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openConnect(phone);
  await phone.getButton('My professional profile').click();

  await phone.getField('Headline').fill('Wedding cakes');
  await phone.getButton('Category: Choose a category').click();
  await phone.getByRole('radio', 'Food').click();
  await phone.getField('Skills').fill('• Fondant\n• Vegan baking');
  await phone.getByRole('switch', /Share my location/).click();
  await phone.getButton('Save').click();
  await phone.confirmDialog('Agree and continue');
  await phone.getButton(/Wedding cakes/).waitFor();
  const neighborPhone = await openPhone(await backend.createUser());
  await openConnect(neighborPhone);

  await expect(neighborPhone.getButton(/Wedding cakes/)).toContainText(
    /Food · Nearby.*Fondant.*Vegan baking/,
  );
});

test('starts a chat from a professional’s page', async ({
  backend,
  openPhone,
}) => {
  const tutor = await backend.createUser();
  await publishProProfile(tutor, {
    headline: 'Math tutor',
    category: 'education',
  });
  const phone = await openPhone(await backend.createUser());
  await openConnect(phone);

  await phone.getByRole('radio', 'Teaching').click();
  await phone.getButton(/Math tutor/).click();
  await phone.getButton('Message').click();

  await expect(phone.getText(`@${tutor.handle}`)).toBeVisible();
});

test('finds the one plumber among many profiles despite typos and word forms', async ({
  backend,
  openPhone,
}) => {
  await writeProProfiles(backend.db, {
    profileCount: 300,
    center: DEFAULT_DEVICE_STATE.position,
    category: 'home',
  });
  await publishProProfile(await backend.createUser());
  const phone = await openPhone(await backend.createUser());
  await openConnect(phone);
  const firstCard = phone.getButton(/Home and repair/).first();

  for (const [searchText, expectedText] of [
    ['plumer', 'Licensed plumber'],
    ['electrcian', 'Electrician'],
    ['plumbing', 'Licensed plumber'],
  ]) {
    await phone.getField('Search skills or services').fill(searchText);

    await expect(firstCard).toContainText(expectedText);
  }
});

test('lists a nearby match before distant matches and nearby similar words', async ({
  backend,
  openPhone,
}) => {
  const center = {lat: 59.33, lng: 18.07};
  for (const fields of [
    {category: 'transport', headline: 'Tailgate repairs', location: center},
    {category: 'creative', headline: 'Tailor abroad', location: null},
  ]) {
    await writeProProfiles(backend.db, {profileCount: 40, center, ...fields});
  }
  await publishProProfile(await backend.createUser(), {
    headline: 'Tailor next door',
    category: 'other',
    location: center,
  });
  const phone = await openPhone(await backend.createUser(), {position: center});
  await openConnect(phone);
  await phone.getField('Search skills or services').fill('zzyzx');
  await phone.getButton('Show everyone').waitFor();

  await phone.getField('Search skills or services').fill('tailor');

  await expect(phone.getButton(/Tail/).first()).toContainText('next door');
});
