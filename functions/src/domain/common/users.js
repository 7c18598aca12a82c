import {DomainError} from '../../../shared/errors.js';
import {HOUR_MS} from '../../../shared/time.js';
import {readDocument} from './documents.js';

export const ID_TOKEN_LIFETIME_MS = HOUR_MS;

export const requireUser = async ({db}, userId, transaction) => {
  const user = await readDocument(db.doc(`users/${userId}`), transaction);
  if (!user) {
    throw new DomainError(
      'user-not-found',
      `userId "${userId}" has no profile`,
    );
  }
  return user;
};

/** handle must be the output of handleSchema. */
export const requireUserByHandle = async (context, handle) => {
  const claim = await readDocument(context.db.doc(`handles/@${handle}`));
  if (!claim) {
    throw new DomainError('user-not-found', `handle "${handle}" is unclaimed`);
  }
  return requireUser(context, claim.userId);
};

/** Returns true if either user has blocked the other. */
export const isBlockedBetween = async ({db}, firstUserId, secondUserId) => {
  const snapshots = await db.getAll(
    db.doc(`users/${firstUserId}/blocks/${secondUserId}`),
    db.doc(`users/${secondUserId}/blocks/${firstUserId}`),
  );
  return snapshots.some(snapshot => snapshot.exists);
};

export const assertNotBlocked = async (context, userId, otherUserId) => {
  if (await isBlockedBetween(context, userId, otherUserId)) {
    throw new DomainError(
      'user-unreachable',
      `userId "${userId}" cannot contact otherUserId "${otherUserId}"`,
    );
  }
};
