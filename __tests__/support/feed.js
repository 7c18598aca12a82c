import {backfillTimeline} from '../../functions/src/domain/feed/timelines.js';
import {createUniqueId} from './backend.js';

/** Returns `{author, reader}`, where reader follows author. */
export const createAuthorWithReader = async backend => {
  const [author, reader] = await Promise.all(
    ['Priya Shah', 'Alex Kim'].map(displayName =>
      backend.createUser({displayName}),
    ),
  );
  await reader.call('followUser', {userId: author.userId});
  await author.call('acceptCommunityRules');
  await reader.call('acceptCommunityRules');
  return {author, reader};
};

export const createStatusPost = (author, text, timeMs) => ({
  authorId: author.userId,
  scope: 'status',
  communityId: null,
  text,
  media: [],
  likeCount: 0,
  commentCount: 0,
  createdAt: new Date(timeMs),
});

/**
 * Writes status posts with the given texts, oldest first, and puts them on the
 * reader's timeline. For many posts it is much faster than `createPost`.
 */
export const insertStatusPosts = async (backend, {author, reader}, texts) => {
  const {db, clock, context} = backend;
  const batch = db.batch();
  const firstTimeMs = clock.now() - texts.length;
  const postIds = texts.map((text, index) => {
    const postId = createUniqueId();
    batch.create(
      db.doc(`posts/${postId}`),
      createStatusPost(author, text, firstTimeMs + index),
    );
    return postId;
  });
  await batch.commit();
  await backfillTimeline(context, reader.userId, author.userId);
  return postIds;
};

export const setFeedSeenTime = ({db}, {userId}, timeMs) =>
  db.doc(`lastSeen/${userId}`).set({feedSeenAt: new Date(timeMs)});

export const createNumberedTexts = (prefix, count) =>
  Array.from({length: count}, (_, index) => `${prefix} ${index + 1}`);

export const openFeed = async (openPhone, user, deviceState) => {
  const phone = await openPhone(user, deviceState);
  await phone.openTab('Feed');
  return phone;
};
