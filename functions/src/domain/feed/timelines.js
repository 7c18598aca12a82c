import {FieldPath, FieldValue} from 'firebase-admin/firestore';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {
  deleteMatches,
  forEachSnapshot,
  readDocument,
  readQuery,
} from '../common/documents.js';
import {getPublicationKind} from './publicationKinds.js';

// Entries are written in the transaction that reads their follows or
// publications. A concurrent follow, unfollow or deletion is thus either seen by
// that transaction, or commits after it and finds what it wrote.

export const FOLLOWER_PAGE_SIZE = 200;
const BACKFILL_COUNT = 100;
export const TIMELINE_COLLECTIONS = [
  'timeline',
  'storyTimeline',
  'timelineAuthors',
];

const getFollowersQuery = (db, authorId) =>
  db
    .collection('follows')
    .where('followeeId', '==', authorId)
    .orderBy(FieldPath.documentId())
    .limit(FOLLOWER_PAGE_SIZE);

const getStatusPostsQuery = (db, authorId, maxCount) =>
  db
    .collection('posts')
    .where('authorId', '==', authorId)
    .where('scope', '==', 'status')
    .orderBy('createdAt', 'desc')
    .limit(maxCount);

/** One document per author lets an aggregation count the people who posted. */
const getTimelineAuthorReference = (db, ownerId, authorId) =>
  db.doc(`users/${ownerId}/timelineAuthors/${authorId}`);

/**
 * Merges, so that a repeated write keeps `isSeen`. A job can run after the owner's
 * visit, so its entries have `deliveredAt`, from the same clock as `feedSeenAt`.
 */
const setEntry = (
  transaction,
  ownerId,
  {reference, publication, isFromJob},
) => {
  const {timelineName, getEntryFields} = getPublicationKind(reference);
  transaction.set(
    reference.firestore.doc(`users/${ownerId}/${timelineName}/${reference.id}`),
    {
      publicationId: reference.id,
      authorId: publication.authorId,
      createdAt: new Date(publication.createdAt),
      ...(isFromJob && {deliveredAt: FieldValue.serverTimestamp()}),
      ...getEntryFields(publication, ownerId),
    },
    {merge: true},
  );
};

const setLastPostTime = (db, transaction, ownerId, {authorId, createdAt}) =>
  transaction.set(getTimelineAuthorReference(db, ownerId, authorId), {
    authorId,
    lastPostAt: new Date(createdAt),
  });

/** latestPost is the author's newest status post, and is absent for a story. */
const setFollowerEntries = (transaction, follows, {latestPost, ...entry}) => {
  const db = entry.reference.firestore;
  for (const {followerId} of follows) {
    setEntry(transaction, followerId, entry);
    if (latestPost) {
      setLastPostTime(db, transaction, followerId, latestPost);
    }
  }
};

/**
 * Adds the timeline entries of a new publication to transaction, which must have
 * no writes yet. From FOLLOWER_PAGE_SIZE followers on, a job writes theirs.
 */
export const addFanOutWrites = async (transaction, reference, publication) => {
  const db = reference.firestore;
  const {authorId, scope} = publication;
  const follows = await readQuery(getFollowersQuery(db, authorId), transaction);
  setEntry(transaction, authorId, {reference, publication});
  if (follows.length === FOLLOWER_PAGE_SIZE) {
    transaction.create(db.collection('fanOutJobs').doc(), {
      documentPath: reference.path,
    });
  } else {
    const latestPost = scope === 'status' ? publication : null;
    setFollowerEntries(transaction, follows, {
      reference,
      publication,
      latestPost,
    });
  }
};

/** Returns true if the job has more followers to process, or else deletes it. */
const fanOutNextPage = (db, jobReference) =>
  db.runTransaction(async transaction => {
    const job = await readDocument(jobReference, transaction);
    const reference = job && db.doc(job.documentPath);
    const publication = job && (await readDocument(reference, transaction));
    if (!publication) {
      transaction.delete(jobReference);
      return false;
    }
    const {authorId, scope} = publication;
    const query = getFollowersQuery(db, authorId);
    const follows = await readQuery(
      job.lastFollowId ? query.startAfter(job.lastFollowId) : query,
      transaction,
    );
    const [latestPost] =
      scope === 'status'
        ? await readQuery(getStatusPostsQuery(db, authorId, 1), transaction)
        : [];
    setFollowerEntries(transaction, follows, {
      reference,
      publication,
      latestPost,
      isFromJob: true,
    });
    const hasNextPage = follows.length === FOLLOWER_PAGE_SIZE;
    if (hasNextPage) {
      transaction.update(jobReference, {lastFollowId: follows.at(-1).id});
    } else {
      transaction.delete(jobReference);
    }
    return hasNextPage;
  });

/** A repeated run resumes after the last page that was committed. */
export const runFanOutJob = async ({db}, jobId) => {
  const jobReference = db.doc(`fanOutJobs/${jobId}`);
  let hasNextPage = true;
  while (hasNextPage) {
    hasNextPage = await fanOutNextPage(db, jobReference);
  }
};

/** Sets lastPostAt to previousTimeMs, unless a post newer than post set it. */
const revertLastPostTime = (reference, post, previousTimeMs) =>
  retryOnConflict(async () => {
    const timelineAuthor = await readWithPrecondition(reference);
    if (timelineAuthor?.lastPostAt === post.createdAt) {
      await reference.update(
        {lastPostAt: new Date(previousTimeMs)},
        timelineAuthor.precondition,
      );
    }
  });

export const removeFromTimelines = async ({db}, reference, publication) => {
  const {authorId, scope} = publication;
  const entriesQuery = db
    .collectionGroup(getPublicationKind(reference).timelineName)
    .where('publicationId', '==', reference.id);
  if (scope !== 'status') {
    await deleteMatches(entriesQuery);
    return;
  }
  const latestPosts = await readQuery(getStatusPostsQuery(db, authorId, 2));
  const previousTimeMs =
    latestPosts.find(({id}) => id !== reference.id)?.createdAt ?? 0;
  await forEachSnapshot(entriesQuery, async ({ref}) => {
    await revertLastPostTime(
      getTimelineAuthorReference(db, ref.parent.parent.id, authorId),
      publication,
      previousTimeMs,
    );
    await ref.delete();
  });
};

/** Copies the followee's latest posts and current stories. Idempotent. */
export const backfillTimeline = ({db, clock}, followerId, followeeId) =>
  db.runTransaction(async transaction => {
    const [posts, stories] = await Promise.all(
      [
        getStatusPostsQuery(db, followeeId, BACKFILL_COUNT),
        db
          .collection('stories')
          .where('authorId', '==', followeeId)
          .where('expiresAt', '>', new Date(clock.now()))
          .limit(BACKFILL_COUNT),
      ].map(query => readQuery(query, transaction)),
    );
    for (const post of posts) {
      setEntry(transaction, followerId, {
        reference: db.doc(`posts/${post.id}`),
        publication: post,
      });
    }
    for (const story of stories) {
      setEntry(transaction, followerId, {
        reference: db.doc(`stories/${story.id}`),
        publication: story,
      });
    }
    if (posts.length > 0) {
      setLastPostTime(db, transaction, followerId, posts[0]);
    }
  });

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
