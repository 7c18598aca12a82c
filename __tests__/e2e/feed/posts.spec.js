import {createDemoVideo} from '../../../dev/seed/pictures.js';
import {publishPost, uploadPicture} from '../../../dev/seed/posts.js';
import {createAuthorWithReader, openFeed} from '../../support/feed.js';
import {createPhotoFile, pickFiles} from '../../support/media.js';
import {expect, test} from '../../support/phones.js';

// The first classification starts a function instance and loads the model.
const CLASSIFICATION_TIMEOUT_MS = 90000;

const openComposer = async (backend, openPhone, deviceState) => {
  const {author} = await createAuthorWithReader(backend);
  const phone = await openFeed(openPhone, author, deviceState);
  await phone.getButton('New post').click();
  return phone;
};

test('publishes a first post after the rules, then edits and deletes it', async ({
  backend,
  openPhone,
}) => {
  const phone = await openFeed(openPhone, await backend.createUser());
  const cards = phone.page.getByRole('article');
  await phone.getButton('New post').click();
  await phone.getField('Post text').fill('Meet at gate A');
  await phone.getButton('Post').click();
  await phone.confirmDialog('Agree and continue');
  await expect(cards).toHaveText([/Meet at gate A/]);

  await phone.getButton('Options for this post').click();
  await phone.confirmDialog('Edit');
  await phone.getField('Post text').fill('Meet at gate B');
  await phone.getButton('Save').click();
  await expect(cards).toHaveText([/Edited.*Meet at gate B/]);

  await phone.getButton('Options for this post').click();
  await phone.confirmDialog('Delete');
  await phone.confirmDialog('Delete post');
  await expect(phone.getButton('Find people to follow')).toBeVisible();
});

test('publishes photos once a failing upload recovers', async ({
  backend,
  openPhone,
}) => {
  const phone = await openComposer(backend, openPhone, {uploadMode: 'failing'});
  const photo = await createPhotoFile();
  await pickFiles(phone, 'Photos', [photo, photo]);
  await expect(phone.getButton('Remove photo 2')).toBeVisible();
  await phone.getButton('Post').click();
  await expect(phone.getText('Not posted yet. Trying again…')).toBeVisible();

  await phone.setDevice({uploadMode: 'normal'});

  await expect(phone.getButton('Open photo 2')).toBeVisible();
});

test('shows a follower a harmless photo once it is classified', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  await publishPost(author, {media: [await uploadPicture(author)]});

  const phone = await openFeed(openPhone, reader);

  await expect(phone.getButton('Open photo 1')).toBeVisible({
    timeout: CLASSIFICATION_TIMEOUT_MS,
  });
});

test('swipes to the next photo in the viewer', async ({backend, openPhone}) => {
  const author = await backend.createUser();
  const media = [await uploadPicture(author), await uploadPicture(author)];
  await publishPost(author, {media});
  const phone = await openFeed(openPhone, author);
  const {mouse} = phone.page;
  await phone.getButton('Open photo 1').click();
  await expect(phone.getText('1 of 2')).toBeVisible();
  await expect(phone.getByRole('progressbar', 'Loading')).toBeHidden();

  await mouse.move(300, 300);
  await mouse.down();
  await mouse.move(60, 300, {steps: 8});
  await mouse.up();

  await expect(phone.getText('2 of 2')).toBeVisible();
});

test('publishes a video that plays and has no location tag', async ({
  backend,
  openPhone,
}) => {
  const {body, contentType} = await createDemoVideo();
  expect(body.includes('loci')).toBe(true);
  const phone = await openComposer(backend, openPhone);
  await pickFiles(phone, 'Video', {
    name: 'harbor.mp4',
    mimeType: contentType,
    buffer: body,
  });
  await expect(phone.getButton('Remove video')).toBeVisible();

  await phone.getButton('Post').click();
  await phone.getButton('Play video').click();

  const video = phone.page.locator('video');
  await expect
    .poll(() => video.evaluate(({currentTime}) => currentTime))
    .toBeGreaterThan(0);
  const response = await fetch(await video.getAttribute('src'));
  expect(Buffer.from(await response.arrayBuffer()).includes('loci')).toBe(
    false,
  );
});

test('publishes a recording', async ({backend, openPhone}) => {
  const phone = await openComposer(backend, openPhone);
  await phone.getButton('Record').click();
  await expect(phone.getText(/^0:(?!00)\d\d$/)).toBeVisible();
  await phone.getButton('Stop recording').click();
  await expect(phone.getButton('Remove recording')).toBeVisible();

  await phone.getButton('Post').click();

  await expect(
    phone.page.getByRole('article').getByRole('slider'),
  ).toBeVisible();
});

test('stores a like and a comment, and shows their counts', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  const postId = await publishPost(author, {text: 'Doors open at six'});
  const phone = await openFeed(openPhone, reader);

  await phone.getButton('Like, 0 likes').click();
  await author.call('setPostLike', {postId, isLiked: true});
  await phone.getButton('Comment, 0 comments').click();
  await expect(phone.getText(/^No comments yet/)).toBeVisible();
  await phone.getField('Comment').fill('See you there');
  await phone.getButton('Send comment').dblclick();

  await expect(phone.getField('Comment')).toHaveValue('');
  await expect(phone.getText('See you there')).toBeVisible();
  await expect(phone.getButton('Comment, 1 comment')).toBeVisible();
  await expect(phone.getButton('Unlike, 2 likes')).toBeVisible();
});
