import {otherUserSchema} from '../../shared/people.js';
import {emptySchema} from '../../shared/schemas.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  blockUser,
  deleteBlocksOfUser,
  unblockUser,
} from '../domain/moderation/blocks.js';
import {acceptCommunityRules} from '../domain/moderation/publishing.js';

const rateLimit = {maxCount: 200, windowMs: HOUR_MS};

export default {
  operations: {
    acceptCommunityRules: {schema: emptySchema, handler: acceptCommunityRules},
    blockUser: {schema: otherUserSchema, handler: blockUser, rateLimit},
    unblockUser: {schema: otherUserSchema, handler: unblockUser, rateLimit},
  },
  deleteUserData: deleteBlocksOfUser,
};
