import {
  publishStory,
  uploadPicture,
  uploadVideo,
} from '../../../dev/seed/posts.js';
import {createAuthorWithReader, openFeed} from '../../support/feed.js';
import {createPhotoFile, pickFiles} from '../../support/media.js';
import {expect, test} from '../../support/phones.js';

// The first classification starts a function instance and loads the model.
const CLASSIFICATION_TIMEOUT_MS = 90000;

const publishClassifiedStory = async (backend, author, item, isSensitive) => {
  const storyId = await publishStory(author, {media: [item], isSensitive});
  await expect
    .poll(() => backend.readDocument(`stories/${storyId}`), {
      timeout: CLASSIFICATION_TIMEOUT_MS,
    })
    .toMatchObject({isClassified: true});
};

test(
  'keeps a sensitive story blurred until the viewer taps it',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {author, reader} = await createAuthorWithReader(backend);
    const picture = await uploadPicture(author);
    await publishClassifiedStory(backend, author, picture, true);
    const phone = await openPhone(reader);
    const requestedUrls = [];
    phone.page.on('request', request => requestedUrls.push(request.url()));
    await phone.openTab('Feed');

    await phone.getButton('Story by Priya Shah, new').click();

    const cover = phone.getButton('Sensitive content. Tap to view');
    await expect(cover.locator('img')).toHaveAttribute('src', /^data:image/);
    expect(requestedUrls).not.toContain(picture.url);

    await cover.click();

    await expect(cover).toBeHidden();
    await expect.poll(() => requestedUrls).toContain(picture.url);
  },
);

test('pauses a story on hold, steps on tap and time, and marks the ring as seen', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  for (const uploadItem of [uploadPicture, uploadPicture, uploadVideo]) {
    await publishClassifiedStory(backend, author, await uploadItem(author));
  }
  const phone = await openFeed(openPhone, reader);
  const {page} = phone;
  const getProgress = number =>
    phone.getByRole('progressbar', `Story ${number} of 3`);
  await phone.getButton('Story by Priya Shah, new').click();

  await phone.getButton('Next story').hover();
  await page.mouse.down();
  await expect(phone.getButton('Resume story')).toBeVisible();
  await expect(getProgress(1)).toBeVisible();
  await page.mouse.up();
  await phone.getButton('Next story').click();
  await expect(getProgress(2)).toBeVisible();

  await expect(phone.getButton('Story by Priya Shah, seen')).toBeVisible({
    timeout: 40000,
  });
});

test('shares a photo as a story and deletes it', async ({
  backend,
  openPhone,
}) => {
  const {author} = await createAuthorWithReader(backend);
  const phone = await openFeed(openPhone, author);
  await pickFiles(phone, 'Add to your story', await createPhotoFile());
  await phone.page.getByRole('switch', {name: 'Mark as sensitive'}).click();
  await phone.getButton('Share story').click();
  await phone.getButton('Story by Priya Shah, new').click();
  await expect(phone.getText('Sensitive content')).toBeVisible();

  await phone.getButton('Options for this story').click();
  await phone.confirmDialog('Delete');
  await phone.confirmDialog('Delete story');

  await expect(phone.getButton('Add to your story')).toBeVisible();
  await expect(phone.getButton(/^Story by/)).toBeHidden();
});
