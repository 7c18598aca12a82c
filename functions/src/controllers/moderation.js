import {
  listCasesSchema,
  reportSchema,
  reportTargetSchema,
} from '../../shared/moderation.js';
import {otherUserSchema} from '../../shared/people.js';
import {emptySchema} from '../../shared/schemas.js';
import {HOUR_MS} from '../../shared/time.js';
import {blockUser, unblockUser} from '../domain/moderation/blocks.js';
import {
  dismissModerationCase,
  listModerationCases,
  removeReportedContent,
} from '../domain/moderation/cases.js';
import {acceptCommunityRules} from '../domain/moderation/publishing.js';
import {
  deleteModerationData,
  reportContent,
} from '../domain/moderation/reports.js';

const rateLimit = {maxCount: 200, windowMs: HOUR_MS};

export default {
  operations: {
    acceptCommunityRules: {schema: emptySchema, handler: acceptCommunityRules},
    blockUser: {schema: otherUserSchema, handler: blockUser, rateLimit},
    unblockUser: {schema: otherUserSchema, handler: unblockUser, rateLimit},
    reportContent: {schema: reportSchema, handler: reportContent, rateLimit},
    listModerationCases: {
      schema: listCasesSchema,
      handler: listModerationCases,
    },
    dismissModerationCase: {
      schema: reportTargetSchema,
      handler: dismissModerationCase,
    },
    removeReportedContent: {
      schema: reportTargetSchema,
      handler: removeReportedContent,
      rateLimit,
    },
  },
  deleteUserData: deleteModerationData,
};
