import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {seedFeed} from '../../dev/seed/feed.js';
import {seedPeople} from '../../dev/seed/people.js';
import {createDemoPicture} from '../../dev/seed/pictures.js';
import {
  publishComment,
  publishPost,
  publishStory,
  uploadPicture,
  uploadVideo,
} from '../../dev/seed/posts.js';
import {createAuthorWithReader, openFeed} from '../support/feed.js';
import {holdRequests} from '../support/heldRequests.js';
import {pickFiles} from '../support/media.js';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots.js';

const createPictureFile = async options => {
  const {body, contentType} = await createDemoPicture(options);
  return {name: 'picture.jpg', mimeType: contentType, buffer: body};
};

const seedDemoFeed = async backend => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  for (const seedArea of [seedPeople, seedFeed]) {
    await seedArea(backend.context, users);
    backend.clock.reset();
  }
  return users;
};

const waitForClassification = backend =>
  expect
    .poll(() => backend.readCollection('classificationJobs'), {timeout: 90000})
    .toEqual([]);

test('status feed, stories and a thread', async ({backend, openPhone}) => {
  const {alex, layla, max} = await seedDemoFeed(backend);
  await waitForClassification(backend);
  const phone = await openFeed(openPhone, alex);
  await expect(phone.getText('3 new posts from 2 people')).toBeVisible();
  await expect(phone.getText('Priya Shah')).toBeVisible();
  await captureScreen(phone, 'feed/status');

  await phone.getButton('Story by Priya Shah, new').click();
  await phone.getButton('Pause story').click();
  await captureScreen(phone, 'feed/story');
  await phone.getButton('Close stories').click();
  await phone.getButton('Story by Theo Brandt, new').click();
  await expect(phone.getText('Sensitive content')).toBeVisible();
  await captureScreen(phone, 'feed/story-sensitive');
  await phone.getButton('Close stories').click();

  const postId = await publishPost(max, {
    text: 'Storm damage at the north gate. The closure map is at example.org/gates',
    media: [
      await uploadPicture(max, {scene: 'forest'}),
      await uploadPicture(max, {scene: 'city', seed: 4}),
    ],
    isSensitive: true,
  });
  await publishComment(
    layla,
    postId,
    'شكرًا على التنبيه، سنستخدم البوابة الشرقية.',
  );
  await publishComment(max, postId, 'The east gate opens at seven.');
  await waitForClassification(backend);
  await phone
    .getText('A first try at the walk-in music.')
    .evaluate(text => text.scrollIntoView({block: 'center'}));
  await expect(phone.getButton('New posts')).toBeVisible();
  await captureScreen(phone, 'feed/status-new-posts');

  await phone.openLink(`posts/${postId}`);
  await phone.getButton('Sensitive content. Tap to view').first().click();
  await captureScreen(phone, 'feed/thread');
  await phone.getButton('Open photo 1').click();
  await captureScreen(phone, 'feed/photo');
  await phone.getButton('Close').click();
  await phone.getButton('Options for this post').click();
  await captureScreen(phone, 'feed/post-menu');

  await max.call('deletePost', {postId});
  await expect(phone.getText('This post was deleted.')).toBeVisible();
  await captureScreen(phone, 'feed/post-deleted');

  await phone.setDevice({isOnline: false});
  await phone.restartApp();
  await phone.openTab('Feed');
  await expect(
    phone.getButton('Not checked yet. Tap to view').first(),
  ).toBeVisible();
  await captureScreen(phone, 'feed/status-offline');
  await phone
    .getButton(/^Comment, /)
    .first()
    .click();
  await expect(phone.getField('Comment')).toBeVisible();
  await captureScreen(phone, 'feed/thread-offline');
});

test('empty feed, composers and queued posts', async ({backend, openPhone}) => {
  const {author} = await createAuthorWithReader(backend);
  const phone = await openPhone(author);
  await captureLoadingAndError(phone, 'feed/status', {
    openScreen: () => phone.openTab('Feed'),
  });
  await expect(phone.getButton('Find people to follow')).toBeVisible();
  await captureScreen(phone, 'feed/status-empty');

  await phone.getButton('New post').click();
  await phone.getButton('Post').click();
  await captureScreen(phone, 'feed/compose-invalid');
  await phone
    .getField('Post text')
    .fill('Two views from this morning’s site visit.');
  await phone.getButton('Record').click();
  await expect(phone.getButton('Stop recording')).toBeVisible();
  await captureScreen(phone, 'feed/compose-recording');
  await phone.getButton('Stop recording').click();
  await expect(phone.getButton('Remove recording')).toBeVisible();
  await captureScreen(phone, 'feed/compose-audio');
  await phone.getButton('Remove recording').click();
  await pickFiles(phone, 'Photos', [
    await createPictureFile({scene: 'harbor', seed: 3}),
    await createPictureFile({scene: 'stage', seed: 2}),
  ]);
  await expect(phone.getButton('Remove photo 2')).toBeVisible();
  await captureScreen(phone, 'feed/compose-photos');

  await phone.setDevice({isOnline: false});
  await phone.getButton('Post').click();
  await pickFiles(
    phone,
    'Add to your story',
    await createPictureFile({width: 810, height: 1440}),
  );
  await expect(phone.getButton('Share story')).toBeVisible();
  await captureScreen(phone, 'feed/compose-story');
  await phone.getButton('Share story').click();
  await expect(phone.getButton('Discard story')).toBeVisible();
  await captureScreen(phone, 'feed/status-queued');
  await phone.getButton('Discard story').click();
  await captureScreen(phone, 'feed/discard-queued');
  await phone.confirmDialog('Discard');

  await phone.setDevice({isOnline: true, uploadMode: 'failing'});
  await expect(phone.getText('Not posted yet. Trying again…')).toBeVisible();
  await captureScreen(phone, 'feed/status-retrying');
  await backend.db
    .doc(`users/${author.userId}`)
    .update({rulesAcceptedAt: null});
  await phone.setDevice({uploadMode: 'normal'});
  await expect(phone.getText('Not posted')).toBeVisible({timeout: 60000});
  await captureScreen(phone, 'feed/status-failed');
});

test('refused attachments and a post in progress', async ({
  backend,
  openPhone,
}) => {
  const {author} = await createAuthorWithReader(backend);
  const phone = await openFeed(openPhone, author, {
    deniedPermissions: ['microphone'],
  });
  await phone.getButton('New post').click();
  await phone.getField('Post text').fill('البوابة الشرقية مفتوحة الآن.');
  await phone.getButton('Record').click();
  await expect(phone.getToast()).toContainText('Allow microphone access');
  await captureScreen(phone, 'feed/compose-microphone-denied');
  await pickFiles(phone, 'Video', {
    name: 'truncated.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(4),
  });
  await expect(phone.getText(/remove location data/)).toBeVisible();
  await captureScreen(phone, 'feed/compose-video-refused');
  await expect(phone.getText(/remove location data/)).not.toBeInViewport();

  await holdRequests(phone, /createPost/);
  await phone.getButton('Post').click();
  await expect(phone.getText('Posting…')).toBeVisible();
  await captureScreen(phone, 'feed/status-posting');
});

test('the thread and video of the user’s own post', async ({
  backend,
  openPhone,
}) => {
  const author = await backend.createUser({
    displayName: DEMO_USERS.max.displayName,
  });
  const postId = await publishPost(author, {
    text: 'The harbor at dusk.',
    media: [await uploadVideo(author)],
  });
  const textPostId = await publishPost(author, {text: 'Doors open at six.'});
  const phone = await openPhone(author);
  await captureLoadingAndError(phone, 'feed/comments', {
    pattern: /"comments"/,
    openScreen: () => phone.openLink(`posts/${textPostId}`),
  });
  await captureLoadingAndError(phone, 'feed/thread', {
    openScreen: () => phone.openLink(`posts/${postId}`),
  });
  await expect(phone.getText(/^No comments yet/)).toBeVisible();
  await captureScreen(phone, 'feed/thread-empty');

  await phone.getField('Comment').fill('A very long comment. '.repeat(50));
  await phone.getButton('Send comment').click();
  await captureScreen(phone, 'feed/comment-invalid');
  await phone.getField('Comment').fill('Thanks');

  await phone.getButton('Play video').click();
  await expect(phone.getByRole('progressbar', 'Loading')).toBeHidden();
  await captureScreen(phone, 'feed/video');
  await phone.getButton('Close').click();

  await phone.getButton('Options for this post').click();
  await captureScreen(phone, 'feed/post-menu-own');
  await phone.confirmDialog('Delete');
  await captureScreen(phone, 'feed/post-delete');
  await phone.confirmDialog('Cancel');
  await phone.getButton('Options for this post').click();
  await phone.confirmDialog('Edit');
  await expect(phone.getButton('Save')).toBeVisible();
  await captureScreen(phone, 'feed/compose-edit');
});

test('a story that does not load', async ({backend, openPhone}) => {
  const author = await backend.createUser({
    displayName: DEMO_USERS.max.displayName,
  });
  const picture = await uploadPicture(author, {scene: 'harbor'});
  await publishStory(author, {media: [picture]});
  const phone = await openFeed(openPhone, author);
  await phone.page.route(picture.url, route => route.abort());
  await captureLoadingAndError(phone, 'feed/story', {
    pattern: /\/stories\//,
    openScreen: () => phone.getButton(/^Story by/).click(),
  });
  await expect(phone.getText('This photo didn’t load.')).toBeVisible();
  await captureScreen(phone, 'feed/story-photo-error');

  await phone.page.unroute(picture.url);
  await phone.getButton('Pause story').click();
  await phone.getButton('Try again').click();
  await expect(phone.getByRole('progressbar', 'Loading')).toBeHidden();
  await captureScreen(phone, 'feed/story-landscape');
});
