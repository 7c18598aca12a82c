import {publishPost} from '../../../dev/seed/posts.js';
import {createUsers, followUser} from '../../support/people.js';
import {expect, test} from '../../support/phones.js';

test('finds and follows a person, whose post then shows in the feed', async ({
  backend,
  openPhone,
}) => {
  const [alex, maya] = await createUsers(backend, 2);
  await publishPost(maya, {text: 'Gates open at six'});
  const phone = await openPhone(alex);
  await phone.openTab('Feed');
  await phone.getButton('Find people').first().click();

  await phone
    .getField('Search by handle or name')
    .fill(` @${maya.handle.toUpperCase()}`);
  await phone.getText(`@${maya.handle}`).click();
  await phone.getButton('Follow').click();

  await expect(phone.getButton('1 Follower')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await expect(phone.getText('Gates open at six')).toBeVisible();
});

test('removes a follower from the list and the count', async ({
  backend,
  openPhone,
}) => {
  const [alex, maya] = await createUsers(backend, 2);
  await followUser(maya, alex);
  const phone = await openPhone(alex);
  await phone.openLink(`people/${alex.userId}`);
  await phone.getButton('1 Follower').click();

  await phone.getButton('Remove Maya Okafor').click();
  await phone.confirmDialog('Remove');

  await expect(phone.getText('No followers yet.')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton('0 Followers')).toBeVisible();
});

test(
  'shows no phone number on a profile page',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const [alex, maya] = await createUsers(backend, 2);
    const subscriberNumber = String(Date.now()).slice(-7);
    await backend.context.auth.updateUser(maya.userId, {
      phoneNumber: `+1555${subscriberNumber}`,
    });
    const phone = await openPhone(alex);

    await phone.openLink(`people/${maya.userId}`);

    await expect(phone.getText('No posts yet.')).toBeVisible();
    await expect(phone.page.locator('body')).not.toContainText(
      subscriberNumber,
    );
  },
);
