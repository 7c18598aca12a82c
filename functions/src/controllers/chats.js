import {onDocumentCreated} from 'firebase-functions/firestore';
import * as schemas from '../../shared/chats.js';
import {HOUR_MS} from '../../shared/time.js';
import {openDirectChat} from '../domain/chats/directChats.js';
import {
  addGroupMembers,
  createGroup,
  leaveGroup,
  removeGroupMember,
  renameGroup,
} from '../domain/chats/groups.js';
import {
  publishChatKey,
  publishIdentity,
  rotateChatKey,
} from '../domain/chats/keys.js';
import {processMessage} from '../domain/chats/messageProcessing.js';
import {checkMessageWrite, deleteMessage} from '../domain/chats/messages.js';
import {acceptChat} from '../domain/chats/requests.js';
import {deleteUserData} from '../domain/chats/userData.js';

const createHourlyLimit = maxCount => ({maxCount, windowMs: HOUR_MS});

export default {
  operations: {
    openDirectChat: {
      schema: schemas.openDirectChatSchema,
      handler: openDirectChat,
      rateLimit: createHourlyLimit(200),
    },
    acceptChat: {schema: schemas.chatIdSchema, handler: acceptChat},
    createGroup: {
      schema: schemas.createGroupSchema,
      handler: createGroup,
      rateLimit: createHourlyLimit(30),
    },
    renameGroup: {
      schema: schemas.renameGroupSchema,
      handler: renameGroup,
      rateLimit: createHourlyLimit(60),
    },
    addGroupMembers: {
      schema: schemas.addGroupMembersSchema,
      handler: addGroupMembers,
      rateLimit: createHourlyLimit(200),
    },
    removeGroupMember: {
      schema: schemas.removeGroupMemberSchema,
      handler: removeGroupMember,
    },
    leaveGroup: {schema: schemas.chatIdSchema, handler: leaveGroup},
    checkMessageWrite: {
      schema: schemas.messageReferenceSchema,
      handler: checkMessageWrite,
    },
    deleteMessage: {
      schema: schemas.messageReferenceSchema,
      handler: deleteMessage,
    },
    publishIdentity: {
      schema: schemas.publishIdentitySchema,
      handler: publishIdentity,
      rateLimit: createHourlyLimit(30),
    },
    publishChatKey: {
      schema: schemas.publishChatKeySchema,
      handler: publishChatKey,
    },
    rotateChatKey: {
      schema: schemas.keyReferenceSchema,
      handler: rotateChatKey,
      rateLimit: createHourlyLimit(30),
    },
  },

  createFunctions: getContext => ({
    processMessage: onDocumentCreated(
      {document: 'chats/{chatId}/messages/{messageId}', retry: true},
      ({params}) => processMessage(getContext(), params),
    ),
  }),

  deleteUserData,
};
