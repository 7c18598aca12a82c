import {DomainError} from '../../../shared/errors.js';
import {getStillImageUrl} from '../../../shared/feed.js';
import {MEGABYTE} from '../../../shared/plans.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {readDocument, readQuery} from '../common/documents.js';
import {findMedia} from '../media/uploads.js';
import {getPublicationKind} from './publicationKinds.js';

export const MAX_CLASSIFICATION_ATTEMPT_COUNT = 10;
// The app scales photos to 1,600 pixels, which stays well below this size.
export const MAX_IMAGE_SIZE_BYTES = 8 * MEGABYTE;
const EXPLICIT_THRESHOLD = 0.5;
const SUGGESTIVE_THRESHOLD = 0.7;
const RETRY_BATCH_SIZE = 100;

const hasSensitiveScores = ({porn, hentai, sexy}) =>
  porn + hentai >= EXPLICIT_THRESHOLD ||
  porn + hentai + sexy >= SUGGESTIVE_THRESHOLD;

const getRetryTime = (clock, attemptCount) =>
  new Date(clock.now() + MINUTE_MS * 2 ** attemptCount);

/** Merges getChanges(item) into each media item, if the document exists. */
const updateMediaItems = (reference, getChanges) =>
  reference.firestore.runTransaction(async transaction => {
    const {getMedia, getMediaFields} = getPublicationKind(reference);
    const publication = await readDocument(reference, transaction);
    if (publication) {
      const media = getMedia(publication).map(item => ({
        ...item,
        ...getChanges(item),
      }));
      transaction.update(reference, getMediaFields(media));
    }
  });

/** Flags all media of the post or story at documentPath. Idempotent. */
export const flagAsSensitive = ({db}, documentPath) =>
  updateMediaItems(db.doc(documentPath), () => ({sensitive: true}));

/** Unlike `sensitive`, this flag is cleared when the reports are dismissed. */
export const setFlaggedByReports = ({db}, documentPath, isFlaggedByReports) =>
  updateMediaItems(db.doc(documentPath), () => ({isFlaggedByReports}));

export const addClassificationJob = ({db, clock}, transaction, reference) =>
  transaction.create(db.collection('classificationJobs').doc(), {
    documentPath: reference.path,
    attemptCount: 0,
    retryAt: getRetryTime(clock, 0),
  });

/** Reads by object key, so the server never requests a client's URL. */
const readStillImage = async (context, item) => {
  const {id, sizeBytes} = await findMedia(context, getStillImageUrl(item));
  if (sizeBytes > MAX_IMAGE_SIZE_BYTES) {
    throw new DomainError(
      'image-unsupported',
      `sizeBytes ${sizeBytes} exceeds ${MAX_IMAGE_SIZE_BYTES}`,
    );
  }
  return context.objectStorage.readObject(id);
};

/** Returns a blurred copy of a photo or poster frame, as a data URI. */
export const createBlurredUri = async (context, item) => {
  const image = await readStillImage(context, item);
  return context.imageClassifier.createBlurredUri(image).catch(error => {
    throw new DomainError('image-unsupported', error.message);
  });
};

const classifyPublication = async (context, reference) => {
  const publication = await readDocument(reference);
  const media = publication
    ? getPublicationKind(reference).getMedia(publication)
    : [];
  for (const pendingItem of media.filter(item => !item.isClassified)) {
    const scores = await context.imageClassifier.classifyImage(
      await readStillImage(context, pendingItem),
    );
    await updateMediaItems(
      reference,
      ({url, sensitive}) =>
        url === pendingItem.url && {
          sensitive: sensitive || hasSensitiveScores(scores),
          isClassified: true,
        },
    );
  }
};

/**
 * Counts the attempt first, so that an image that crashes the process is also
 * retried with backoff. Media that never classifies is flagged.
 */
export const runClassificationJob = async (context, jobId) => {
  const {db, clock} = context;
  const jobReference = db.doc(`classificationJobs/${jobId}`);
  const job = await readDocument(jobReference);
  if (!job) {
    return;
  }
  const {documentPath} = job;
  const attemptCount = job.attemptCount + 1;
  if (attemptCount > MAX_CLASSIFICATION_ATTEMPT_COUNT) {
    await flagAsSensitive(context, documentPath);
  } else {
    const retryAt = getRetryTime(clock, attemptCount);
    await jobReference.set({documentPath, attemptCount, retryAt});
    await classifyPublication(context, db.doc(documentPath));
  }
  await jobReference.delete();
};

/** Runs the due jobs one at a time, which bounds memory, and reports failures. */
export const retryClassifications = async context => {
  const jobs = await readQuery(
    context.db
      .collection('classificationJobs')
      .where('retryAt', '<=', new Date(context.clock.now()))
      .limit(RETRY_BATCH_SIZE),
  );
  const errors = [];
  for (const {id} of jobs) {
    await runClassificationJob(context, id).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${jobs.length} classification jobs failed`,
    );
  }
};
