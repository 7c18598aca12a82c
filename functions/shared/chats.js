import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  submittedAtMsSchema,
} from './schemas.js';

export const MAX_GROUP_SIZE = 50;
export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 30;
export const CHAT_PAGE_SIZE = 50;
export const MAX_LISTED_CHAT_COUNT = 1000;

/** Both users compute the same id, so they cannot create two chats. */
export const getDirectChatId = (firstUserId, secondUserId) =>
  [firstUserId, secondUserId].sort().join('--');

export const getOtherMemberIds = (chat, userId) =>
  chat.memberIds.filter(memberId => memberId !== userId);

/** Group events and answered calls do not make a chat unread. */
export const countsAsUnread = ({type, call}) =>
  type === 'call' ? call.outcome === 'missed' : type !== 'event';

const createBase64Schema = byteCount =>
  v.pipe(v.string(), v.length(4 * Math.ceil(byteCount / 3)), v.base64());

const identityKeySchema = createBase64Schema(65);

const titleSchema = createTextSchema({
  maxLength: 40,
  requiredMessage: 'Enter a group name.',
});

const memberIdsSchema = v.pipe(
  v.array(idSchema),
  v.minLength(1),
  v.maxLength(MAX_GROUP_SIZE),
);

export const messageTextSchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  requiredMessage: 'Enter a message.',
  isMultiline: true,
});

const createChatSchema = entries => v.object({chatId: idSchema, ...entries});

export const chatIdSchema = createChatSchema({});

export const groupTitleSchema = v.object({title: titleSchema});

export const openDirectChatSchema = v.object({userId: idSchema});

export const createGroupSchema = v.object({
  // This form cannot collide with the id of a direct chat.
  chatId: v.pipe(v.string(), v.regex(/^[0-9a-f]{12,64}$/)),
  title: titleSchema,
  memberIds: memberIdsSchema,
  submittedAtMs: submittedAtMsSchema,
});

export const renameGroupSchema = createChatSchema({title: titleSchema});

export const addGroupMembersSchema = createChatSchema({
  memberIds: memberIdsSchema,
});

export const removeGroupMemberSchema = createChatSchema({memberId: idSchema});

export const messageReferenceSchema = createChatSchema({messageId: idSchema});

export const publishIdentitySchema = v.object({
  identityKey: identityKeySchema,
  previousIdentityKey: v.nullable(identityKeySchema),
});

export const keyReferenceSchema = createChatSchema({
  keyVersion: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

export const publishChatKeySchema = v.object({
  ...keyReferenceSchema.entries,
  wrappedKeys: v.pipe(
    v.record(idSchema, createBase64Schema(81)),
    v.maxEntries(MAX_GROUP_SIZE),
  ),
  signature: createBase64Schema(64),
});
