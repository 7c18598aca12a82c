import * as v from 'valibot';
import {createIntegerSchema, createTextSchema, idSchema} from './schemas.js';

export const FLAGGING_REPORT_COUNT = 3;
export const MAX_HIDDEN_TARGET_COUNT = 1000;

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const REPORT_TARGET_TYPES = [
  'post',
  'comment',
  'story',
  'channel',
  'community',
  'stream',
  'user',
];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'violence',
  'childSafety',
  'misinformation',
  'other',
];

export const reportTargetSchema = v.object({
  targetType: v.picklist(REPORT_TARGET_TYPES),
  targetId: idSchema,
  parentId: v.nullish(idSchema, null),
});

export const reportDetailsSchema = v.object({
  reason: v.picklist(REPORT_REASONS, 'Choose a reason.'),
  note: v.optional(createTextSchema({maxLength: 500, isMultiline: true}), ''),
  shouldBlockAuthor: v.optional(v.boolean(), false),
  shouldLeaveChannel: v.optional(v.boolean(), false),
});

export const reportSchema = v.object({
  ...reportTargetSchema.entries,
  ...reportDetailsSchema.entries,
  requestId: v.nullish(idSchema, null),
});

export const listCasesSchema = v.object({
  cursor: v.nullish(
    v.object({
      timeMs: createIntegerSchema(0, MAX_TIMESTAMP_MS),
      id: v.pipe(v.string(), v.regex(/^[a-z]{1,20}(:[\w-]{1,200}){1,2}$/)),
    }),
  ),
});
