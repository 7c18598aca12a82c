import {Timestamp} from 'firebase-admin/firestore';
import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {tryCommitBatch} from '../common/batches.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {deleteMatches, readDocument} from '../common/documents.js';
import {attachMedia, deleteMedia} from '../media/uploads.js';
import {incrementUserCount} from '../people/userCounts.js';
import {getPublicationKind, isOnTimelines} from './publicationKinds.js';
import {addClassificationJob, createBlurredUri} from './sensitiveMedia.js';
import {addFanOutWrites, removeFromTimelines} from './timelines.js';

const listUploads = media =>
  media.flatMap(({type, url, posterUrl}) => [
    {url, contentTypePrefix: `${type}/`},
    ...(posterUrl ? [{url: posterUrl, contentTypePrefix: 'image/'}] : []),
  ]);

const incrementPostCount = (context, writer, {authorId, scope}, amount) => {
  if (scope === 'status') {
    incrementUserCount(context, writer, {
      userId: authorId,
      field: 'postCount',
      amount,
    });
  }
};

export const assertAuthor = ({id, authorId}, userId) => {
  if (authorId !== userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not the author of document "${id}"`,
    );
  }
};

/** Attaches the uploads of media, and returns the items to store. */
const prepareMedia = async (
  context,
  userId,
  {reference, media, isSensitive},
) => {
  await Promise.all(
    listUploads(media).map(upload =>
      attachMedia(context, userId, {...upload, documentPath: reference.path}),
    ),
  );
  return Promise.all(
    media.map(async item => {
      const isAudio = item.type === 'audio';
      return {
        ...item,
        sensitive: isSensitive,
        isClassified: isAudio,
        blurredUri: isAudio ? null : await createBlurredUri(context, item),
      };
    }),
  );
};

const commitPublication = (context, userId, {reference, fields, media}) =>
  context.db.runTransaction(async transaction => {
    const publication = {
      authorId: userId,
      createdAt: Timestamp.fromMillis(context.clock.now()),
      ...fields,
      ...getPublicationKind(reference).getMediaFields(media),
    };
    const document = {...convertTimestamps(publication), id: reference.id};
    if (isOnTimelines(publication)) {
      await addFanOutWrites(transaction, reference, document);
    }
    transaction.create(reference, publication);
    incrementPostCount(context, transaction, publication, 1);
    if (media.some(item => !item.isClassified)) {
      addClassificationJob(context, transaction, reference);
    }
    return document;
  });

/**
 * Creates a post or story with its timeline entries and classification job.
 * draft is `{reference, fields, media, isSensitive}`, and times in fields are
 * Timestamps. Returns the stored document. A replay writes nothing.
 */
export const createPublication = (context, userId, draft) =>
  retryOnConflict(async () => {
    const existingPublication = await readDocument(draft.reference);
    if (existingPublication) {
      assertAuthor(existingPublication, userId);
      return existingPublication;
    }
    const media = await prepareMedia(context, userId, draft);
    return commitPublication(context, userId, {...draft, media});
  });

const removeDependentDocuments = async (context, reference, publication) => {
  if (isOnTimelines(publication)) {
    await removeFromTimelines(context, reference, publication);
  }
  for (const name of getPublicationKind(reference).subcollectionNames) {
    await deleteMatches(reference.collection(name));
  }
};

/** Deletes the document after its data, so that a repeated call resumes. */
export const removePublication = async (context, reference) => {
  const publication = await readDocument(reference);
  if (!publication) {
    return;
  }
  const media = getPublicationKind(reference).getMedia(publication);
  await Promise.all(
    listUploads(media).map(({url}) => deleteMedia(context, url)),
  );
  await removeDependentDocuments(context, reference, publication);
  const batch = context.db.batch().delete(reference, {exists: true});
  incrementPostCount(context, batch, publication, -1);
  await tryCommitBatch(batch);
  // Entries, comments and likes can be added until the document is deleted.
  await removeDependentDocuments(context, reference, publication);
};
