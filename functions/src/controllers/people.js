import {otherUserSchema} from '../../shared/people.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  deleteUserFollows,
  followUser,
  removeFollower,
  unfollowUser,
} from '../domain/people/follows.js';

const schema = otherUserSchema;
const rateLimit = {maxCount: 600, windowMs: HOUR_MS};

export default {
  operations: {
    followUser: {schema, handler: followUser, rateLimit},
    unfollowUser: {schema, handler: unfollowUser, rateLimit},
    removeFollower: {schema, handler: removeFollower, rateLimit},
  },
  deleteUserData: deleteUserFollows,
};
