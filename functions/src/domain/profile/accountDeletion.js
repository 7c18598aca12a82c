import {MINUTE_MS} from '../../../shared/time.js';
import {
  createIfAbsent,
  deleteMatches,
  forEachSnapshot,
  readDocument,
} from '../common/documents.js';
import {deleteSentNotifications} from '../common/sentNotifications.js';
import {ID_TOKEN_LIFETIME_MS} from '../common/users.js';
import {deleteUserMedia} from '../media/uploads.js';

// Longer than the timeout of the function that runs a job.
const RESUME_DELAY_MS = 10 * MINUTE_MS;

const getJobReference = (db, userId) => db.doc(`accountDeletions/${userId}`);

const ignoreMissingAuthUser = error => {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
};

export const requestAccountDeletion = async ({db, clock}, userId) => {
  await createIfAbsent(getJobReference(db, userId), {
    resumeAt: new Date(clock.now() + RESUME_DELAY_MS),
  });
};

const deleteProfile = async ({db}, userId) => {
  await deleteMatches(db.collection('handles').where('userId', '==', userId));
  await db.recursiveDelete(db.doc(`users/${userId}`));
};

/**
 * Runs the deletion job of userId. areaSteps holds each area's deleteUserData.
 * Every step queries what remains, so a repeated run continues a failed one.
 * Another phone can write until its ID token expires, so a final run follows.
 */
export const runAccountDeletion = async (context, userId, areaSteps) => {
  const {db, clock, auth} = context;
  const jobReference = getJobReference(db, userId);
  const job = await readDocument(jobReference);
  if (!job) {
    return;
  }
  const isFinalRun = job.tokensExpireAt <= clock.now();
  await jobReference.update({
    resumeAt: new Date(clock.now() + RESUME_DELAY_MS),
  });
  await auth.updateUser(userId, {disabled: true}).catch(ignoreMissingAuthUser);

  for (const runStep of [
    ...areaSteps,
    deleteUserMedia,
    deleteSentNotifications,
    deleteProfile,
  ]) {
    await runStep(context, userId);
  }

  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  if (isFinalRun) {
    await jobReference.delete();
  } else {
    const tokensExpireAt = new Date(clock.now() + ID_TOKEN_LIFETIME_MS);
    await jobReference.set({tokensExpireAt, resumeAt: tokensExpireAt});
  }
};

export const resumeAccountDeletions = (context, areaSteps) =>
  forEachSnapshot(
    context.db
      .collection('accountDeletions')
      .where('resumeAt', '<=', new Date(context.clock.now())),
    ({id}) => runAccountDeletion(context, id, areaSteps),
  );
