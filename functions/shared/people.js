import * as v from 'valibot';
import {idSchema} from './schemas.js';

export const MAX_FOLLOWING_COUNT = 2000;

export const otherUserSchema = v.object({userId: idSchema});

export const getFollowId = (followerId, followeeId) =>
  `${followerId}_${followeeId}`;
