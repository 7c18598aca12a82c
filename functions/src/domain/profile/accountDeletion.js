import {DAY_MS, MINUTE_MS} from '../../../shared/time.js';
import {
  createIfAbsent,
  deleteMatches,
  forEachSnapshot,
  readDocument,
} from '../common/documents.js';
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
  await deleteMatches(
    db.collectionGroup('notifications').where('senderId', '==', userId),
  );
  await deleteMatches(db.collection('handles').where('userId', '==', userId));
  await db.recursiveDelete(db.doc(`users/${userId}`));
};

/**
 * Runs the deletion job of userId. areaSteps holds each area's deleteUserData.
 * Every step queries what remains, so a repeated run continues a failed one.
 */
export const runAccountDeletion = async (context, userId, areaSteps) => {
  const {db, clock, auth} = context;
  const jobReference = getJobReference(db, userId);
  if (!(await readDocument(jobReference))?.resumeAt) {
    return;
  }
  await jobReference.update({
    resumeAt: new Date(clock.now() + RESUME_DELAY_MS),
  });
  await auth.updateUser(userId, {disabled: true}).catch(ignoreMissingAuthUser);

  for (const runStep of [...areaSteps, deleteUserMedia, deleteProfile]) {
    await runStep(context, userId);
  }

  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  // An issued ID token stays valid for an hour, and must not recreate a profile.
  await jobReference.set({expiresAt: new Date(clock.now() + DAY_MS)});
};

export const resumeAccountDeletions = (context, areaSteps) =>
  forEachSnapshot(
    context.db
      .collection('accountDeletions')
      .where('resumeAt', '<=', new Date(context.clock.now())),
    ({id}) => runAccountDeletion(context, id, areaSteps),
  );
