import {DAY_MS, HOUR_MS} from '../../functions/shared/time.js';

const FOLLOWEES_BY_FOLLOWER = {
  alex: ['maya', 'jonas', 'priya', 'theo', 'layla', 'max'],
  maya: ['alex', 'jonas', 'priya', 'theo', 'layla'],
  jonas: ['alex', 'maya', 'theo'],
  priya: ['alex', 'maya'],
  theo: ['alex', 'priya'],
  layla: ['alex', 'maya', 'priya'],
  max: ['alex', 'maya'],
};

export const seedPeople = async ({clock}, users) => {
  // Notifications of follows this old have expired.
  clock.advance(-30 * DAY_MS);
  for (const [name, followeeNames] of Object.entries(FOLLOWEES_BY_FOLLOWER)) {
    await users[name].call('acceptCommunityRules');
    for (const followeeName of followeeNames) {
      clock.advance(HOUR_MS);
      await users[name].call('followUser', {
        userId: users[followeeName].userId,
      });
    }
  }
};
