import {
  communityIdSchema,
  communityMemberSchema,
  saveCommunitySchema,
} from '../../shared/communities.js';
import {DAY_MS, HOUR_MS} from '../../shared/time.js';
import {
  createCommunity,
  updateCommunity,
} from '../domain/communities/communities.js';
import {
  deleteCommunity,
  resumeCommunityDeletions,
} from '../domain/communities/deletion.js';
import {
  deleteUserMemberships,
  joinCommunity,
  leaveCommunity,
  removeCommunityMember,
  unbanCommunityMember,
} from '../domain/communities/members.js';

const declareOperation = (schema, handler) => ({
  schema,
  handler,
  rateLimit: {maxCount: 300, windowMs: HOUR_MS},
});

export default {
  operations: {
    createCommunity: {
      schema: saveCommunitySchema,
      handler: createCommunity,
      rateLimit: {maxCount: 20, windowMs: DAY_MS},
    },
    updateCommunity: declareOperation(saveCommunitySchema, updateCommunity),
    deleteCommunity: declareOperation(communityIdSchema, deleteCommunity),
    joinCommunity: declareOperation(communityIdSchema, joinCommunity),
    leaveCommunity: declareOperation(communityIdSchema, leaveCommunity),
    removeCommunityMember: declareOperation(
      communityMemberSchema,
      removeCommunityMember,
    ),
    unbanCommunityMember: declareOperation(
      communityMemberSchema,
      unbanCommunityMember,
    ),
  },
  schedules: {
    resumeCommunityDeletions: {
      schedule: 'every 60 minutes',
      handler: resumeCommunityDeletions,
    },
  },
  deleteUserData: deleteUserMemberships,
};
