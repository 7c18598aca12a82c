import {
  deleteMatches,
  forEachSnapshot,
  readDocument,
  readQuery,
} from '../common/documents.js';
import {getPublicationKind} from './publicationKinds.js';

export const MAX_INLINE_FOLLOWER_COUNT = 200;
const BACKFILL_COUNT = 100;
export const TIMELINE_COLLECTIONS = [
  'timeline',
  'storyTimeline',
  'timelineAuthors',
];

const getFollowersQuery = (db, authorId) =>
  db.collection('follows').where('followeeId', '==', authorId);

const readLatestStatusPosts = (db, authorId, maxCount) =>
  readQuery(
    db
      .collection('posts')
      .where('authorId', '==', authorId)
      .where('scope', '==', 'status')
      .orderBy('createdAt', 'desc')
      .limit(maxCount),
  );

const setEntry = (batch, ownerId, reference, publication) => {
  const {timelineName, getEntryFields} = getPublicationKind(reference);
  batch.set(
    reference.firestore.doc(`users/${ownerId}/${timelineName}/${reference.id}`),
    {
      publicationId: reference.id,
      authorId: publication.authorId,
      createdAt: new Date(publication.createdAt),
      ...getEntryFields(publication, ownerId),
    },
  );
};

/** One document per author lets an aggregation count the people who posted. */
const setLastPostTime = (db, batch, ownerId, {authorId, createdAt}) =>
  batch.set(db.doc(`users/${ownerId}/timelineAuthors/${authorId}`), {
    authorId,
    lastPostAt: new Date(createdAt),
  });

const setFollowerEntries = (batch, followerId, reference, publication) => {
  setEntry(batch, followerId, reference, publication);
  if (publication.scope === 'status') {
    setLastPostTime(reference.firestore, batch, followerId, publication);
  }
};

/**
 * Adds the timeline entries of a new publication to batch. Above
 * MAX_INLINE_FOLLOWER_COUNT followers, it adds a job that writes theirs.
 */
export const addFanOutWrites = async ({db}, batch, reference, publication) => {
  const {authorId} = publication;
  const follows = await readQuery(
    getFollowersQuery(db, authorId).limit(MAX_INLINE_FOLLOWER_COUNT + 1),
  );
  setEntry(batch, authorId, reference, publication);
  if (follows.length > MAX_INLINE_FOLLOWER_COUNT) {
    batch.create(db.collection('fanOutJobs').doc(), {
      documentPath: reference.path,
    });
    return;
  }
  for (const {followerId} of follows) {
    setFollowerEntries(batch, followerId, reference, publication);
  }
};

export const removeFromTimelines = async ({db}, reference, publication) => {
  const {authorId, scope} = publication;
  const entriesQuery = db
    .collectionGroup(getPublicationKind(reference).timelineName)
    .where('publicationId', '==', reference.id);
  if (scope !== 'status') {
    await deleteMatches(entriesQuery);
    return;
  }
  const latestPosts = await readLatestStatusPosts(db, authorId, 2);
  const createdAt =
    latestPosts.find(({id}) => id !== reference.id)?.createdAt ?? 0;
  await forEachSnapshot(entriesQuery, entry => {
    const ownerId = entry.ref.parent.parent.id;
    const batch = db.batch().delete(entry.ref);
    if (ownerId !== authorId) {
      setLastPostTime(db, batch, ownerId, {authorId, createdAt});
    }
    return batch.commit();
  });
};

export const runFanOutJob = async (context, jobId) => {
  const {db} = context;
  const jobReference = db.doc(`fanOutJobs/${jobId}`);
  const job = await readDocument(jobReference);
  const reference = job && db.doc(job.documentPath);
  const publication = reference && (await readDocument(reference));
  if (publication) {
    const followersQuery = getFollowersQuery(db, publication.authorId);
    await forEachSnapshot(followersQuery, follow => {
      const batch = db.batch();
      const followerId = follow.get('followerId');
      setFollowerEntries(batch, followerId, reference, publication);
      return batch.commit();
    });
    const wasDeletedDuringFanOut = !(await readDocument(reference));
    if (wasDeletedDuringFanOut) {
      await removeFromTimelines(context, reference, publication);
    }
  }
  await jobReference.delete();
};

/** Copies the followee's latest posts and current stories. Idempotent. */
export const backfillTimeline = async ({db, clock}, followerId, followeeId) => {
  const [posts, stories] = await Promise.all([
    readLatestStatusPosts(db, followeeId, BACKFILL_COUNT),
    readQuery(
      db
        .collection('stories')
        .where('authorId', '==', followeeId)
        .where('expiresAt', '>', new Date(clock.now()))
        .limit(BACKFILL_COUNT),
    ),
  ]);
  const batch = db.batch();
  for (const post of posts) {
    setEntry(batch, followerId, db.doc(`posts/${post.id}`), post);
  }
  for (const story of stories) {
    setEntry(batch, followerId, db.doc(`stories/${story.id}`), story);
  }
  if (posts.length > 0) {
    setLastPostTime(db, batch, followerId, posts[0]);
  }
  await batch.commit();
};

/** Removes the followee's posts and stories from one timeline. Idempotent. */
export const removeAuthorFromTimeline = async (
  {db},
  followerId,
  followeeId,
) => {
  await Promise.all(
    TIMELINE_COLLECTIONS.map(name =>
      deleteMatches(
        db
          .collection(`users/${followerId}/${name}`)
          .where('authorId', '==', followeeId),
      ),
    ),
  );
};
