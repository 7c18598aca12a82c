import {Timestamp} from 'firebase-admin/firestore';
import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {tryCommitBatch} from '../common/batches.js';
import {deleteMatches, readDocument} from '../common/documents.js';
import {attachMedia, deleteMedia} from '../media/uploads.js';
import {incrementUserCount} from '../people/userCounts.js';
import {getPublicationKind, isOnTimelines} from './publicationKinds.js';
import {addClassificationJob} from './sensitiveMedia.js';
import {addFanOutWrites, removeFromTimelines} from './timelines.js';

const listUploads = media =>
  media.flatMap(({type, url, posterUrl}) => [
    {url, contentTypePrefix: `${type}/`},
    ...(posterUrl ? [{url: posterUrl, contentTypePrefix: 'image/'}] : []),
  ]);

const createPostCountBatch = (context, {authorId, scope}, amount) => {
  const batch = context.db.batch();
  if (scope === 'status') {
    incrementUserCount(context, batch, {
      userId: authorId,
      field: 'postCount',
      amount,
    });
  }
  return batch;
};

export const assertAuthor = ({id, authorId}, userId) => {
  if (authorId !== userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not the author of document "${id}"`,
    );
  }
};

/**
 * Creates a post or story with its timeline entries and classification job in
 * one batch. A replay writes nothing. Times in fields are Timestamps.
 */
export const createPublication = async (
  context,
  userId,
  {reference, fields, media, isSensitive},
) => {
  const existingPublication = await readDocument(reference);
  if (existingPublication) {
    assertAuthor(existingPublication, userId);
    return;
  }
  await Promise.all(
    listUploads(media).map(upload =>
      attachMedia(context, userId, {...upload, documentPath: reference.path}),
    ),
  );
  const storedMedia = media.map(item => ({
    ...item,
    sensitive: isSensitive,
    isClassified: item.type === 'audio',
    blurredUri: null,
  }));
  const publication = {
    authorId: userId,
    createdAt: Timestamp.fromMillis(context.clock.now()),
    ...fields,
    ...getPublicationKind(reference).getMediaFields(storedMedia),
  };
  const batch = createPostCountBatch(context, publication, 1);
  batch.create(reference, publication);
  if (storedMedia.some(item => !item.isClassified)) {
    addClassificationJob(context, batch, reference);
  }
  if (isOnTimelines(publication)) {
    const document = convertTimestamps(publication);
    await addFanOutWrites(context, batch, reference, document);
  }
  await tryCommitBatch(batch);
};

/** Deletes the document last, so that a repeated call finishes the work. */
export const removePublication = async (context, reference) => {
  const publication = await readDocument(reference);
  if (!publication) {
    return;
  }
  const {getMedia, subcollectionNames} = getPublicationKind(reference);
  const uploads = listUploads(getMedia(publication));
  await Promise.all(uploads.map(({url}) => deleteMedia(context, url)));
  if (isOnTimelines(publication)) {
    await removeFromTimelines(context, reference, publication);
  }
  for (const name of subcollectionNames) {
    await deleteMatches(reference.collection(name));
  }
  const batch = createPostCountBatch(context, publication, -1);
  await tryCommitBatch(batch.delete(reference, {exists: true}));
};
