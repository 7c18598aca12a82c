import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {publishPost, uploadPicture} from '../../dev/seed/posts.js';
import {createAreaCapture} from '../support/areaCaptures.js';
import {restartWithoutCache} from '../support/heldRequests.js';
import {
  blockUser,
  createModerator,
  createUsers,
  reportTarget,
} from '../support/people.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

const captureAfterText = createAreaCapture('moderation');

test('report form, blocked people and rules', async ({backend, openPhone}) => {
  const [user, otherUser] = await createUsers(backend, 2);
  const phone = await openPhone(user);

  await captureLoadingAndError(phone, 'moderation/blocked', {
    pattern: /"blocks"/,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.openTab('Profile');
      await phone.getButton('Blocked people').click();
    },
  });
  await captureAfterText(phone, 'No one is blocked', 'blocked-empty');

  for (const {displayName} of [DEMO_USERS.max, DEMO_USERS.layla]) {
    await blockUser(user, await backend.createUser({displayName}));
    await expect(phone.getText(displayName)).toBeVisible();
  }
  await captureScreen(phone, 'moderation/blocked');

  await phone.openLink('rules');
  await captureAfterText(phone, 'Be respectful', 'rules');

  await phone.openLink(`people/${otherUser.userId}`);
  await phone.getButton('Profile options').click();
  await phone.confirmDialog('Report account');
  await captureAfterText(phone, 'Hate speech', 'report-reasons');
  await phone.getByRole('radio', 'Harassment or bullying').click();
  await captureScreen(phone, 'moderation/report');
});

test('moderator queue', async ({backend, openPhone}) => {
  const phone = await openPhone(await createModerator(backend));
  await phone.openTab('Profile');
  await captureLoadingAndError(phone, 'moderation/queue', {
    pattern: /listModerationCases/,
    openScreen: () => phone.getButton('Reports to review').click(),
  });
  await expect(phone.getButton('Try again')).toBeHidden();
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
