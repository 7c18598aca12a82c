import {getStillImageUrl} from '../../../shared/feed.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {readDocument, readQuery} from '../common/documents.js';
import {findMedia} from '../media/uploads.js';
import {getPublicationKind} from './publicationKinds.js';

export const MAX_CLASSIFICATION_ATTEMPT_COUNT = 10;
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

export const addClassificationJob = ({db, clock}, batch, reference) =>
  batch.create(db.collection('classificationJobs').doc(), {
    documentPath: reference.path,
    attemptCount: 0,
    retryAt: getRetryTime(clock, 0),
  });

/** Reads by object key, so the server never requests a client's URL. */
const classifyItem = async (context, item) => {
  const {objectStorage, imageClassifier} = context;
  const upload = await findMedia(context, getStillImageUrl(item));
  const image = await objectStorage.readObject(upload.id);
  return {
    isFlagged: hasSensitiveScores(await imageClassifier.classifyImage(image)),
    blurredUri: await imageClassifier.createBlurredUri(image),
  };
};

const classifyPublication = async (context, reference) => {
  const publication = await readDocument(reference);
  const media = publication
    ? getPublicationKind(reference).getMedia(publication)
    : [];
  for (const pendingItem of media.filter(item => !item.isClassified)) {
    const {isFlagged, blurredUri} = await classifyItem(context, pendingItem);
    await updateMediaItems(
      reference,
      ({url, sensitive}) =>
        url === pendingItem.url && {
          sensitive: sensitive || isFlagged,
          isClassified: true,
          blurredUri,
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
