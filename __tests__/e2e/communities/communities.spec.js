import {createCommunity} from '../../../dev/seed/communities.js';
import {publishPost} from '../../../dev/seed/posts.js';
import {createUniqueId} from '../../support/backend.js';
import {
  createCommunityWithMember,
  openCommunities,
  selectCommunityOption,
} from '../../support/communities.js';
import {createUsers} from '../../support/people.js';
import {expect, test} from '../../support/phones.js';

const openOwnCommunity = async (backend, openPhone) => {
  const {communityId, owner, member} = await createCommunityWithMember(backend);
  await publishPost(member, {scope: 'community', communityId, text: 'Seeds'});
  const phone = await openPhone(owner);
  await openCommunities(phone);
  await phone.getText('2 members · Owner').click();
  return phone;
};

test('creates a community after accepting the rules, and posts in it', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await openCommunities(phone);

  await phone.getButton('New community').click();
  await phone.getField('Name').fill('Night Market');
  await phone.getButton('Create community').click();
  await phone.confirmDialog('Agree and continue');
  await phone.getButton('New post').click();
  await phone.getField('Post text').fill('Stalls open at seven');
  await phone.getButton('Post').click();

  await expect(phone.getText('1 member')).toBeVisible();
  await expect(phone.getText('Stalls open at seven')).toBeVisible();
});

test('finds, joins and leaves a community', async ({backend, openPhone}) => {
  const [owner, user] = await createUsers(backend, 2);
  const name = `Café ${createUniqueId()}`;
  await createCommunity(owner, {name});
  const phone = await openPhone(user);
  await openCommunities(phone);

  await phone.getField('Search communities').fill(name.replace('Café', 'CAFE'));
  await phone.getButton(`Join ${name}`).click();
  await phone.getText(name).click();
  await selectCommunityOption(phone, 'Leave community');
  await phone.confirmDialog('Leave');

  await expect(phone.getButton(`Join ${name}`)).toBeVisible();
  await expect(phone.getText('1 member')).toBeVisible();
});

test('lets the owner remove a member’s post', async ({backend, openPhone}) => {
  const phone = await openOwnCommunity(backend, openPhone);

  await phone.getButton('Options for this post').click();
  await phone.confirmDialog('Delete');
  await phone.confirmDialog('Delete post');

  await expect(phone.getText(/^No posts yet/)).toBeVisible();
});

test('lets the owner remove a member', async ({backend, openPhone}) => {
  const phone = await openOwnCommunity(backend, openPhone);
  await phone.getButton('Members').click();

  await phone.getButton('Remove Maya Okafor').click();
  await phone.confirmDialog('Remove');

  await expect(phone.getText('Maya Okafor')).toBeHidden();
  await phone.getByRole('radio', 'Removed').click();
  await expect(phone.getText('Maya Okafor')).toBeVisible();
});

test('returns to the list after deleting a community', async ({
  backend,
  openPhone,
}) => {
  const phone = await openOwnCommunity(backend, openPhone);

  await selectCommunityOption(phone, 'Delete community');
  await phone.confirmDialog('Delete');

  await expect(phone.getField('Search communities')).toBeVisible();
  await expect(phone.getText('Your communities')).toBeHidden();
});

test('shows a joined community and its posts after an offline restart', async ({
  backend,
  openPhone,
}) => {
  const phone = await openOwnCommunity(backend, openPhone);
  await expect(phone.getText('Seeds')).toBeVisible();
  await phone.setDevice({isOnline: false});

  await phone.restartApp();
  await openCommunities(phone);
  await phone.getText('2 members · Owner').click();

  await expect(phone.getText('Seeds')).toBeVisible();
});
