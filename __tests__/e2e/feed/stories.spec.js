import {
  publishStory,
  uploadPicture,
  uploadVideo,
} from '../../../dev/seed/posts.js';
import {createAuthorWithReader, openFeed} from '../../support/feed.js';
import {createPhotoFile, pickFiles} from '../../support/media.js';
import {expect, test} from '../../support/phones.js';

test(
  'keeps a sensitive story blurred until the viewer taps it',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {author, reader} = await createAuthorWithReader(backend);
    const picture = await uploadPicture(author);
    await publishStory(author, {
      media: [picture],
      isSensitive: true,
    });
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

test('advances on a tap and at the end of a video, and marks the ring as seen', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  // A sensitive story waits for a tap, so that no step races its timer.
  for (const uploadItem of [uploadPicture, uploadVideo]) {
    const media = [await uploadItem(author)];
    await publishStory(author, {media, isSensitive: true});
  }
  const phone = await openFeed(openPhone, reader);
  const cover = phone.getButton('Sensitive content. Tap to view');
  await phone.getButton('Story by Priya Shah, new').click();
  await phone.getButton('Pause story').click();
  await cover.click();

  await phone.getButton('Next story').click();
  await expect(phone.getByRole('progressbar', 'Story 2 of 2')).toBeVisible();
  await phone.page.evaluate(() =>
    addEventListener('play', ({target}) => (target.playbackRate = 8), true),
  );
  await cover.click();

  await expect(phone.getButton('Story by Priya Shah, seen')).toBeVisible();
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
