import {publishPost} from '../../../dev/seed/posts.js';
import {runFanOutJob} from '../../../functions/src/domain/feed/timelines.js';
import {
  createAuthorWithReader,
  createNumberedTexts,
  createStatusPost,
  insertStatusPosts,
  openFeed,
  setFeedSeenTime,
} from '../../support/feed.js';
import {expect, test} from '../../support/phones.js';

const waitForVisitRecord = (backend, {userId}) =>
  expect.poll(() => backend.readDocument(`lastSeen/${userId}`)).not.toBeNull();

/** Scrolls down until lastText shows, and returns the post texts in order. */
const collectTextsUntil = async ({page}, lastText) => {
  const texts = new Set();
  await expect(async () => {
    const renderedTexts = await page
      .getByText(/^Status \d+$/)
      .allTextContents();
    expect(new Set(renderedTexts).size).toBe(renderedTexts.length);
    renderedTexts.forEach(text => texts.add(text));
    await page
      .getByRole('article')
      .last()
      .evaluate(card => card.scrollIntoView(false));
    expect(renderedTexts).toContain(lastText);
  }).toPass({intervals: [100]});
  return [...texts];
};

test(
  'counts 3 statuses that a followed user posted since the last visit',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {author, reader} = await createAuthorWithReader(backend);
    const phone = await openFeed(openPhone, reader);
    await waitForVisitRecord(backend, reader);
    await phone.openTab('Profile');
    for (const text of createNumberedTexts('Status', 3)) {
      await publishPost(author, {text});
    }

    await phone.openTab('Feed');

    await expect(phone.getText('3 new posts from 1 person')).toBeVisible();
    await expect(phone.page.getByRole('article')).toContainText([
      'Status 3',
      'Status 2',
      'Status 1',
    ]);
  },
);

/** Inserts a post with the time createdAt, and delivers it by a job now. */
const deliverLatePost = async ({db, context}, author, createdAt) => {
  const post = await db
    .collection('posts')
    .add(createStatusPost(author, 'Late', createdAt));
  const job = await db.collection('fanOutJobs').add({documentPath: post.path});
  await runFanOutJob(context, job.id);
};

test('counts the posts and people that arrived after the last visit, beyond the first page', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  const otherAuthor = await backend.createUser();
  await reader.call('followUser', {userId: otherAuthor.userId});
  await insertStatusPosts(
    backend,
    {author, reader},
    createNumberedTexts('Status', 24),
  );
  await publishPost(reader, {text: 'My own post'});
  await setFeedSeenTime(backend, reader, 2000);
  for (const user of [author, otherAuthor]) {
    await deliverLatePost(backend, user, 1000);
  }

  const phone = await openFeed(openPhone, reader);

  await expect(phone.getText('26 new posts from 2 people')).toBeVisible();
});

test('pages without a duplicate or gap while a new post arrives', async ({
  backend,
  openPhone,
}) => {
  const users = await createAuthorWithReader(backend);
  const texts = createNumberedTexts('Status', 45);
  await insertStatusPosts(backend, users, texts);
  const phone = await openFeed(openPhone, users.reader);
  await expect(phone.getText('Status 45')).toBeVisible();

  await publishPost(users.author, {text: 'Late arrival'});

  expect(await collectTextsUntil(phone, 'Status 1')).toEqual(texts.reverse());
});

test('shows cached posts after an offline restart, and publishes a queued post on reconnection', async ({
  backend,
  openPhone,
}) => {
  const {author, reader} = await createAuthorWithReader(backend);
  await publishPost(author, {text: 'Cached status'});
  const phone = await openFeed(openPhone, reader);
  await expect(phone.getText('Cached status')).toBeVisible();
  await phone.setDevice({isOnline: false});
  await phone.getButton('New post').click();
  await phone.getField('Post text').fill('Written in a tunnel');
  await phone.getButton('Post').click();
  await expect(phone.getText('Posts when you’re back online')).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Feed');
  await expect(phone.getText('You’re offline')).toBeVisible();
  await expect(phone.getText('Cached status')).toBeVisible();

  await phone.setDevice({isOnline: true});

  await expect(phone.page.getByRole('article')).toHaveText([
    /Written in a tunnel/,
    /Cached status/,
  ]);
});
