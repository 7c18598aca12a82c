import {grantModeratorRole} from '../../functions/src/domain/moderation/accounts.js';

const DISPLAY_NAMES = ['Alex Kim', 'Maya Okafor', 'Jonas Reyes', 'Priya Shah'];

export const createUsers = (backend, userCount) =>
  Promise.all(
    Array.from({length: userCount}, (_, index) =>
      backend.createUser({displayName: DISPLAY_NAMES[index]}),
    ),
  );

export const createModerator = async backend => {
  const moderator = await backend.createUser();
  await grantModeratorRole(backend.context, moderator.userId);
  return moderator;
};

export const followUser = (follower, {userId}) =>
  follower.call('followUser', {userId});

export const blockUser = (blocker, {userId}) =>
  blocker.call('blockUser', {userId});

export const reportTarget = (reporter, target, details) =>
  reporter.call('reportContent', {...target, reason: 'spam', ...details});
