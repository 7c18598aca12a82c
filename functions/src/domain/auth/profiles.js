import {DomainError} from '../../../shared/errors.js';
import {getSearchKeys} from '../../../shared/search.js';
import {GRPC_STATUS, readDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {attachMedia, deleteMedia} from '../media/uploads.js';
import {renameProProfile} from '../neighborhood/proProfiles.js';

/** Creates the profile and claims its handle in one atomic batch. */
export const createProfile = async (
  {db, clock},
  userId,
  {displayName, handle},
) => {
  if (await readDocument(db.doc(`accountDeletions/${userId}`))) {
    throw new DomainError('account-deleted', `userId "${userId}" is deleted`);
  }
  const userReference = db.doc(`users/${userId}`);
  try {
    await db
      .batch()
      // The `@` prefix keeps a handle such as `__a__` out of the reserved ids.
      .create(db.doc(`handles/@${handle}`), {userId})
      .create(userReference, {
        handle,
        displayName,
        avatarUrl: null,
        phoneHidden: true,
        plan: 'free',
        searchKeys: getSearchKeys([displayName, handle]),
        createdAt: new Date(clock.now()),
      })
      .commit();
  } catch (error) {
    if (error.code !== GRPC_STATUS.ALREADY_EXISTS) {
      throw error;
    }
    const isReplay = (await readDocument(userReference))?.handle === handle;
    if (!isReplay) {
      throw new DomainError(
        'handle-taken',
        `handle "${handle}" is not available to userId "${userId}"`,
      );
    }
  }
};

export const updateProfile = async (context, userId, changes) => {
  const user = await requireUser(context, userId);
  // A suspended user's ID token stays valid for up to an hour.
  if (user.isSuspended) {
    throw new DomainError(
      'account-disabled',
      `userId "${userId}" is suspended`,
    );
  }
  const {displayName, avatarUrl = user.avatarUrl} = changes;
  const documentPath = `users/${userId}`;
  if (avatarUrl) {
    await attachMedia(context, userId, {
      url: avatarUrl,
      documentPath,
      contentTypePrefix: 'image/',
    });
  }
  await context.db.doc(documentPath).update({
    displayName,
    avatarUrl,
    searchKeys: getSearchKeys([displayName, user.handle]),
  });
  await renameProProfile(context, userId, displayName);
  if (user.avatarUrl && user.avatarUrl !== avatarUrl) {
    await deleteMedia(context, user.avatarUrl);
  }
};
