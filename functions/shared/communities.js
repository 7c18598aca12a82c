import * as v from 'valibot';
import {createTextSchema, idSchema, submittedAtMsSchema} from './schemas.js';

export const MAX_JOINED_COMMUNITY_COUNT = 200;

export const communityDetailsSchema = v.object({
  name: createTextSchema({
    maxLength: 40,
    requiredMessage: 'Give the community a name.',
  }),
  description: createTextSchema({maxLength: 300, isMultiline: true}),
});

export const communityIdSchema = v.object({communityId: idSchema});

export const saveCommunitySchema = v.object({
  communityId: idSchema,
  ...communityDetailsSchema.entries,
  submittedAtMs: submittedAtMsSchema,
});

export const communityMemberSchema = v.object({
  communityId: idSchema,
  userId: idSchema,
});
