import {createKeyring} from '../../crypto/keyring';
import {createPublishIdentityHandler} from '../../outbox/handlers/publishIdentity';
import {createSendMessageHandler} from '../../outbox/handlers/sendMessage';
import {createChatKeyRepository} from '../../repositories/chatKeys';
import {createChatReceiptRepository} from '../../repositories/chatReceipts';
import {createChatRepository} from '../../repositories/chats';
import {createMessageRepository} from '../../repositories/messages';
import {createTypingRepository} from '../../repositories/typing';
import {createAttachmentCache} from '../../storage/attachmentCache';
import {
  acknowledgeDeliveries,
  discardRefusedMessages,
  removeDeletedAttachments,
} from './chatTasks';
import identitySlice, {persistedIdentitySchema} from './identitySlice';
import {
  backUpConfirmedIdentity,
  initializeIdentity,
  repairChatIdentities,
  unlockFromBackup,
} from './identityTasks';
import {MESSAGE_JOB_TYPE} from './messageJobs';

export default {
  slices: [identitySlice],
  persistedSlices: [
    {
      slice: identitySlice,
      schema: persistedIdentitySchema,
      storageName: 'encryptedStorage',
    },
  ],
  repositories: {
    chatKeys: createChatKeyRepository,
    chatReceipts: createChatReceiptRepository,
    chats: createChatRepository,
    messages: createMessageRepository,
    typing: createTypingRepository,
  },
  dependencies: {
    attachmentCache: createAttachmentCache,
    keyring: ({userId, cache, services, repositories}) =>
      createKeyring({
        userId,
        cache,
        subtle: services.subtle,
        keychain: services.keychain,
        repository: repositories.chatKeys,
      }),
  },
  jobHandlers: {
    [MESSAGE_JOB_TYPE]: createSendMessageHandler,
    publishIdentity: createPublishIdentityHandler,
  },
  tasks: [
    initializeIdentity,
    backUpConfirmedIdentity,
    unlockFromBackup,
    repairChatIdentities,
    acknowledgeDeliveries,
    removeDeletedAttachments,
    discardRefusedMessages,
  ],
};
