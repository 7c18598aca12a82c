import {randomBytes} from 'node:crypto';
import {getPlaintextSize} from '../../../shared/media.js';
import {assertFileSize} from '../../../shared/plans.js';
import {DomainError} from '../../../shared/errors.js';
import {DAY_MS} from '../../../shared/time.js';
import {forEachSnapshot, readDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';

// An outbox job can hold an uploaded file for as long as its phone is offline.
const UNATTACHED_RETENTION_MS = 30 * DAY_MS;

/** Returns the record of url, or null if url is outside the media store. */
export const findMedia = async ({db, objectStorage}, url) => {
  const key = url.slice(-32);
  return /^[0-9a-f]{32}$/.test(key) && url === objectStorage.getDownloadUrl(key)
    ? readDocument(db.doc(`media/${key}`))
    : null;
};

const assertOwnership = (media, userId) => {
  if (media?.ownerId !== userId) {
    throw new DomainError(
      'media-unavailable',
      `url is not an upload of userId "${userId}"`,
    );
  }
};

const deleteByKey = async ({db, objectStorage}, key) => {
  await objectStorage.deleteObject(key);
  await db.doc(`media/${key}`).delete();
};

export const createUpload = async (context, userId, file) => {
  const {db, clock, objectStorage} = context;
  const {plan} = await requireUser(context, userId);
  assertFileSize(getPlaintextSize(file), plan);

  const key = randomBytes(16).toString('hex');
  await db.doc(`media/${key}`).create({
    ...file,
    ownerId: userId,
    attachedTo: null,
    createdAt: new Date(clock.now()),
  });
  return {
    ...(await objectStorage.signUpload(key, file)),
    downloadUrl: objectStorage.getDownloadUrl(key),
  };
};

/**
 * Binds an upload of userId to documentPath and returns its record. Repeating
 * the call is harmless. contentTypePrefix is, for example, `image/`.
 */
export const attachMedia = async (
  context,
  userId,
  {url, documentPath, contentTypePrefix},
) => {
  const media = await findMedia(context, url);
  assertOwnership(media, userId);
  if (!media.contentType.startsWith(contentTypePrefix)) {
    throw new DomainError(
      'media-unavailable',
      `contentType "${media.contentType}" does not start with "${contentTypePrefix}"`,
    );
  }
  if (media.attachedTo && media.attachedTo !== documentPath) {
    throw new DomainError(
      'media-unavailable',
      `url is already attached to "${media.attachedTo}"`,
    );
  }
  await context.db.doc(`media/${media.id}`).update({attachedTo: documentPath});
  return media;
};

/** Deletes the object behind a URL that the server stored. Idempotent. */
export const deleteMedia = async (context, url) => {
  const media = await findMedia(context, url);
  if (media) {
    await deleteByKey(context, media.id);
  }
};

export const removeUpload = async (context, userId, {url}) => {
  const media = await findMedia(context, url);
  if (!media) {
    return;
  }
  assertOwnership(media, userId);
  if (media.attachedTo) {
    throw new DomainError(
      'not-allowed',
      `url is attached to "${media.attachedTo}" and is deleted with it`,
    );
  }
  await deleteByKey(context, media.id);
};

export const deleteUnattachedMedia = context =>
  forEachSnapshot(
    context.db
      .collection('media')
      .where('attachedTo', '==', null)
      .where(
        'createdAt',
        '<',
        new Date(context.clock.now() - UNATTACHED_RETENTION_MS),
      ),
    snapshot => deleteByKey(context, snapshot.id),
  );

/** Chat attachments remain, because sent messages stay with their recipients. */
export const deleteUserMedia = (context, userId) =>
  forEachSnapshot(
    context.db.collection('media').where('ownerId', '==', userId),
    snapshot =>
      snapshot.get('attachedTo')?.startsWith('chats/')
        ? snapshot.ref.update({ownerId: null})
        : deleteByKey(context, snapshot.id),
  );
