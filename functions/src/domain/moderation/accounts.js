import {FieldValue} from 'firebase-admin/firestore';
import {DomainError} from '../../../shared/errors.js';
import {updateProfile} from '../auth/profiles.js';
import {leavePublicChannels} from '../channels/userData.js';
import {throttleInAllChats} from '../chats/messages.js';
import {deleteSentNotifications} from '../common/sentNotifications.js';
import {ID_TOKEN_LIFETIME_MS, requireUser} from '../common/users.js';
import {leaveAllCommunities} from '../communities/members.js';
import {deleteFeedData} from '../feed/userData.js';
import {deleteUserData as deleteStreamData} from '../live/userData.js';
import {deleteProProfile} from '../neighborhood/proProfiles.js';

const MODERATOR_ROLE = 'moderator';

export const assertModerator = async (context, userId) => {
  if ((await requireUser(context, userId)).role !== MODERATOR_ROLE) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not a moderator`,
    );
  }
};

export const grantModeratorRole = ({db}, userId) =>
  db.doc(`users/${userId}`).update({role: MODERATOR_ROLE});

export const revokeModeratorRole = ({db}, userId) =>
  db.doc(`users/${userId}`).update({role: FieldValue.delete()});

const disableAccount = async (context, userId) => {
  await context.auth.updateUser(userId, {disabled: true});
  await updateProfile(context, userId, {
    displayName: 'Suspended account',
    avatarUrl: null,
  });
  await context.db
    .doc(`users/${userId}`)
    .update({isSuspended: true, searchKeys: {}});
};

/**
 * Disables the account and removes what it has published. A repeated call
 * completes an interrupted one.
 */
export const suspendUser = async (context, userId) => {
  const {role, isSuspended} = await requireUser(context, userId);
  if (role === MODERATOR_ROLE) {
    throw new DomainError(
      'moderator-protected',
      `userId "${userId}" is a moderator`,
    );
  }
  if (!isSuspended) {
    await disableAccount(context, userId);
  }
  // Rules accept the ID token of a disabled account until it expires.
  await throttleInAllChats(
    context,
    userId,
    context.clock.now() + ID_TOKEN_LIFETIME_MS,
  );
  for (const removeContent of [
    leavePublicChannels,
    deleteStreamData,
    deleteProProfile,
    deleteFeedData,
    leaveAllCommunities,
    deleteSentNotifications,
  ]) {
    await removeContent(context, userId);
  }
};

/** Reverts a suspension. The handle serves as the display name until it is edited. */
export const reinstateUser = async (context, userId) => {
  const {handle, isSuspended} = await requireUser(context, userId);
  if (isSuspended) {
    await context.auth.updateUser(userId, {disabled: false});
    await throttleInAllChats(context, userId, 0);
    await context.db
      .doc(`users/${userId}`)
      .update({isSuspended: FieldValue.delete()});
    await updateProfile(context, userId, {displayName: handle});
  }
};
