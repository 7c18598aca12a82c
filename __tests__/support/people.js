import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {grantModeratorRole} from '../../functions/src/domain/moderation/accounts.js';

const DISPLAY_NAMES = ['Alex Kim', 'Maya Okafor', 'Jonas Reyes', 'Priya Shah'];

export const createUsers = (backend, userCount) =>
  Promise.all(
    Array.from({length: userCount}, (_, index) =>
      backend.createUser({displayName: DISPLAY_NAMES[index]}),
    ),
  );

/** Returns new users with the keys and display names of DEMO_USERS. */
export const createDemoUsers = async backend => {
  const users = {};
  for (const [name, {displayName}] of Object.entries(DEMO_USERS)) {
    users[name] = await backend.createUser({displayName});
  }
  return users;
};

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
