import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {publishPost, uploadPicture} from '../../dev/seed/posts.js';
import {
  blockUser,
  createModerator,
  createUsers,
  reportTarget,
} from '../support/people.js';
import {captureScreen, expect, test} from '../support/screenshots.js';

test('report form, blocked people and rules', async ({backend, openPhone}) => {
  const [user, otherUser] = await createUsers(backend, 2);
  const phone = await openPhone(user);

  await phone.openTab('Profile');
  await phone.getButton('Blocked people').click();
  await expect(phone.getText('No one is blocked')).toBeVisible();
  await captureScreen(phone, 'moderation/blocked-empty');

  for (const {displayName} of [DEMO_USERS.max, DEMO_USERS.layla]) {
    await blockUser(user, await backend.createUser({displayName}));
    await expect(phone.getText(displayName)).toBeVisible();
  }
  await captureScreen(phone, 'moderation/blocked');

  await phone.openLink('rules');
  await expect(phone.getText('Be respectful')).toBeVisible();
  await captureScreen(phone, 'moderation/rules');

  await phone.openLink(`people/${otherUser.userId}`);
  await phone.getButton('Profile options').click();
  await phone.confirmDialog('Report account');
  await phone.getByRole('radio', 'Harassment or bullying').click();
  await captureScreen(phone, 'moderation/report');
});

test('moderator queue', async ({backend, openPhone}) => {
  const phone = await openPhone(await createModerator(backend));
  await phone.openTab('Profile');
  await phone.getButton('Reports to review').click();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
  await captureScreen(phone, 'moderation/queue-empty');

  const reporters = await createUsers(backend, 2);
  const author = await backend.createUser({
    displayName: DEMO_USERS.max.displayName,
  });
  const targetId = await publishPost(author, {
    text: 'Backstage passes at half price, today only.',
    media: [await uploadPicture(author, {scene: 'stage'})],
  });
  const target = {targetType: 'post', targetId};
  await reportTarget(reporters[0], target, {note: 'These passes don’t exist.'});
  await reportTarget(reporters[1], target, {reason: 'misinformation'});
  await reportTarget(reporters[1], {
    targetType: 'user',
    targetId: author.userId,
  });
  await phone.getButton('Back').click();
  await phone.getButton('Reports to review').click();
  await expect(phone.getText(author.displayName)).toHaveCount(2);
  await captureScreen(phone, 'moderation/queue');

  await phone.getButton('Suspend').click();
  await captureScreen(phone, 'moderation/suspend');
});

test('moderator queue without a server', async ({backend, openPhone}) => {
  const phone = await openPhone(await createModerator(backend));
  await phone.openTab('Profile');
  await phone.page.route('**/earshot-api', route => route.abort());

  await phone.getButton('Reports to review').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'moderation/queue-error');
});
