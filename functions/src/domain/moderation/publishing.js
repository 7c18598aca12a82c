import {DomainError} from '../../../shared/errors.js';
import {requireUser} from '../common/users.js';

export const acceptCommunityRules = async (context, userId) => {
  const {rulesAcceptedAt} = await requireUser(context, userId);
  if (!rulesAcceptedAt) {
    await context.db
      .doc(`users/${userId}`)
      .update({rulesAcceptedAt: new Date(context.clock.now())});
  }
};

/** Like requireUser, but throws `account-disabled` for a suspended user. */
export const requireActiveUser = async (context, userId) => {
  const user = await requireUser(context, userId);
  // The ID token of a suspended user stays valid for up to an hour.
  if (user.isSuspended) {
    throw new DomainError(
      'account-disabled',
      `userId "${userId}" is suspended`,
    );
  }
  return user;
};

/** Throws unless userId has accepted the rules and is not suspended. */
export const assertCanPublish = async (context, userId) => {
  const {rulesAcceptedAt} = await requireActiveUser(context, userId);
  if (!rulesAcceptedAt) {
    throw new DomainError(
      'rules-not-accepted',
      `userId "${userId}" has not accepted the community rules`,
    );
  }
};
