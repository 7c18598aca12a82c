import {DomainError} from '../../../functions/shared/errors';
import {ENCRYPTED_CONTENT_TYPE} from '../../../functions/shared/media';
import {encryptFile} from '../../crypto/fileCipher';
import {encryptMessage} from '../../crypto/messageCipher';
import {isTransientError} from '../../utils/errors';

const MAX_WRITE_COUNT = 4;
const UNUSABLE_KEY_CODES = ['ciphertext-invalid', 'format-unsupported'];

const uploadEncryptedFile = async (
  {services, repositories},
  localFileKey,
  {onProgress, signal},
) => {
  const {files} = services;
  const sourceUri = files.getPersistedUri(localFileKey);
  const targetUri = await files.createFile('attachment');
  try {
    const {key, sizeBytes} = await encryptFile(services, {
      sourceUri,
      targetUri,
      signal,
    });
    const url = await repositories.mediaStore.upload(
      {uri: targetUri, contentType: ENCRYPTED_CONTENT_TYPE, sizeBytes},
      onProgress,
      signal,
    );
    return {url, key};
  } finally {
    await files.removeFile(targetUri);
  }
};

/** Persists each finished upload, so that a later attempt skips it. */
const uploadFiles = async (extra, payload, attempt) => {
  let {uploads} = payload;
  for (const localFileKey of payload.localFileKeys.slice(uploads.length)) {
    const isThumbnail = uploads.length > 0;
    const upload = await uploadEncryptedFile(extra, localFileKey, {
      onProgress: isThumbnail ? undefined : attempt.reportProgress,
      signal: attempt.signal,
    });
    uploads = [...uploads, upload];
    await attempt.updatePayload({uploads});
  }
  return uploads;
};

const addFileKeys = (content, uploads) => ({
  ...content,
  files: content.files?.map((file, index) => ({
    ...file,
    key: uploads[index].key,
  })),
});

const assertCanEncrypt = (chat, userId, identity) => {
  if (!chat) {
    throw new DomainError('not-allowed', 'The chat is no longer readable');
  }
  // A group does not wait for a member whose first sign-in is incomplete.
  const requiredIds = chat.kind === 'direct' ? chat.memberIds : [userId];
  const missingId = requiredIds.find(id => !chat.identityKeys[id]);
  if (missingId) {
    throw new DomainError(
      chat.deletedMemberId ? 'user-unreachable' : 'unavailable',
      `userId "${missingId}" has no identity in chatId "${chat.id}"`,
    );
  }
  if (chat.identityKeys[userId] !== identity?.identityKey) {
    throw new DomainError(
      'identity-locked',
      `This phone lacks the current identity of userId "${userId}"`,
    );
  }
};

const writeMessage = async (extra, chat, {mediaUrls, ...message}, signal) => {
  const {userId, keyring, repositories, services} = extra;
  const identity = await keyring.loadIdentity();
  assertCanEncrypt(chat, userId, identity);
  const chatKey = await keyring.ensureChatKey(chat);
  const fields = await encryptMessage(
    services.subtle,
    message,
    chatKey,
    identity,
  );
  if (signal.aborted) {
    throw new Error('signal is aborted');
  }
  await repositories.messages.writeMessage(chat.id, message.id, {
    ...fields,
    mediaUrls,
  });
};

/** A refusal can mean a replay, an outdated copy of the chat or an unusable key. */
const deliverMessage = async (extra, chatId, message, signal) => {
  const {repositories} = extra;
  let chat = await repositories.chats.readChat(chatId);
  let isStored = false;
  for (let writeCount = 1; !isStored; writeCount += 1) {
    try {
      await writeMessage(extra, chat, message, signal);
      isStored = true;
    } catch (error) {
      if (isTransientError(error) || writeCount === MAX_WRITE_COUNT) {
        throw error;
      }
      if (UNUSABLE_KEY_CODES.includes(error.code)) {
        const {keyVersion} = chat;
        await repositories.callOperation('rotateChatKey', {chatId, keyVersion});
      }
      ({isStored, chat} = await repositories.callOperation(
        'checkMessageWrite',
        {
          chatId,
          messageId: message.id,
        },
      ));
    }
  }
};

/**
 * Sends `{chatId, content, localFileKeys, uploads}`. The job id is the message
 * id, and the chat key is applied at each attempt.
 */
export const createSendMessageHandler = extra => ({
  runJob: async (payload, attempt) => {
    const uploads = await uploadFiles(extra, payload, attempt);
    const message = {
      id: attempt.jobId,
      senderId: extra.userId,
      content: addFileKeys(payload.content, uploads),
      mediaUrls: uploads.map(({url}) => url),
    };
    await deliverMessage(extra, payload.chatId, message, attempt.signal);

    if (uploads.length > 0 && !attempt.signal.aborted) {
      await Promise.all([
        attempt.updatePayload({areFilesCached: true}),
        ...uploads.map(({url, key}, index) =>
          extra.attachmentCache.addEntry({
            url,
            key,
            messageId: message.id,
            localFileKey: payload.localFileKeys[index],
            sizeBytes: payload.content.files[index].sizeBytes,
          }),
        ),
      ]);
    }
  },

  cleanUpJob: async ({localFileKeys, areFilesCached}) => {
    const {files} = extra.services;
    if (!areFilesCached) {
      await Promise.all(
        localFileKeys.map(key => files.removeFile(files.getPersistedUri(key))),
      );
    }
  },
});
