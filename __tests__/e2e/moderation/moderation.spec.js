import {publishPost} from '../../../dev/seed/posts.js';
import {createUniqueId} from '../../support/backend.js';
import {
  createModerator,
  createUsers,
  followUser,
  reportTarget,
} from '../../support/people.js';
import {expect, test} from '../../support/phones.js';

const POST_TEXT = 'Cheap tickets here';

const openFeedWithPost = async (backend, openPhone) => {
  const [reader, author] = await createUsers(backend, 2);
  const postId = await publishPost(author, {text: POST_TEXT});
  await followUser(reader, author);
  const phone = await openPhone(reader);
  await phone.openTab('Feed');
  await expect(phone.getText(POST_TEXT)).toBeVisible();
  return {phone, author, postId};
};

test('hides a post reported offline, and sends the report after a restart', async ({
  backend,
  openPhone,
}) => {
  const {phone, postId} = await openFeedWithPost(backend, openPhone);
  await phone.setDevice({isOnline: false});

  await phone.getButton('Options for this post').click();
  await phone.confirmDialog('Report');
  await phone.getByRole('radio', 'Spam or scam').click();
  await phone.getField('Details (optional)').fill('A scam');
  await phone.getButton('Send report').click();

  await expect(phone.getByRole('heading', 'Feed')).toBeVisible();
  await expect(phone.getText(POST_TEXT)).toBeHidden();
  await phone.restartApp();
  await phone.setDevice({isOnline: true});
  await expect
    .poll(() => backend.readDocument(`moderationCases/post:${postId}`))
    .toMatchObject({reasonCounts: {spam: 1}});
});

test('hides the posts of a person who is blocked from their page', async ({
  backend,
  openPhone,
}) => {
  const {phone, author} = await openFeedWithPost(backend, openPhone);
  await phone.openLink(`people/${author.userId}`);

  await phone.getButton('Profile options').click();
  await phone.confirmDialog('Block account');
  await phone.confirmDialog('Block');

  await phone.pressToast('You blocked');
  await expect(phone.getText('You blocked Maya Okafor')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getByRole('heading', 'Feed')).toBeVisible();
  await expect(phone.getText(POST_TEXT)).toBeHidden();
});

test('publishes a first post whose rules were accepted offline', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser());
  await phone.openTab('Feed');
  await phone.setDevice({isOnline: false});
  await phone.getButton('New post').click();
  await phone.getField('Post text').fill(POST_TEXT);
  await phone.getButton('Post').click();
  await phone.confirmDialog('Agree and continue');
  await phone.getText('Posts when you’re back online').waitFor();

  await phone.setDevice({isOnline: true});

  await expect(phone.page.getByRole('article')).toContainText(POST_TEXT);
});

test('lets a moderator remove a reported post', async ({
  backend,
  openPhone,
}) => {
  const [reporter, author] = await createUsers(backend, 2);
  const text = `Offer ${createUniqueId()}`;
  const targetId = await publishPost(author, {text});
  // The oldest case is first in the queue, which all tests share.
  backend.clock.setTime(0);
  await reportTarget(reporter, {targetType: 'post', targetId});
  const phone = await openPhone(await createModerator(backend));
  await phone.openTab('Profile');
  await phone.getButton('Reports to review').click();
  await expect(phone.getText(text)).toBeVisible();

  await phone.getButton('Remove').first().click();
  await phone.confirmDialog('Remove post');

  await expect(phone.getText(text)).toBeHidden();
  expect(await backend.readDocument(`posts/${targetId}`)).toBeNull();
});
