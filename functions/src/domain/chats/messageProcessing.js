import {getOtherMemberIds} from '../../../shared/chats.js';
import {ENCRYPTED_CONTENT_TYPE} from '../../../shared/media.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {readDocument} from '../common/documents.js';
import {consumeRateLimit} from '../common/rateLimits.js';
import {attachMedia} from '../media/uploads.js';
import {getMessagePath, getSummaryFields, updateChat} from './chatDocuments.js';
import {getAcceptanceFields} from './requests.js';

export const MESSAGE_RATE_LIMIT = {maxCount: 600, windowMs: MINUTE_MS};

/** A URL that is not a free upload of the sender stays with its owner. */
export const attachUploads = (context, documentPath, {senderId, mediaUrls}) =>
  Promise.all(
    mediaUrls.map(url =>
      attachMedia(context, senderId, {
        url,
        documentPath,
        contentTypePrefix: ENCRYPTED_CONTENT_TYPE,
      }).catch(error => {
        if (error.code !== 'media-unavailable') {
          throw error;
        }
      }),
    ),
  );

/** getEndMs receives the member's current throttledUntil. */
export const updateThrottle = (context, chatId, memberId, getEndMs) =>
  updateChat(context, chatId, chat => {
    if (!chat?.memberIds.includes(memberId)) {
      return null;
    }
    const endMs = getEndMs(chat.members[memberId].throttledUntil);
    return {fields: {[`members.${memberId}.throttledUntil`]: new Date(endMs)}};
  });

/** Rules cannot count writes, so they enforce the time that this stores. */
const throttleSender = async (context, chatId, senderId) => {
  try {
    await consumeRateLimit(context, `${senderId}_message`, MESSAGE_RATE_LIMIT);
  } catch (error) {
    if (error.code !== 'rate-limited') {
      throw error;
    }
    const endMs = context.clock.now() + error.details.retryAfterMs;
    // A delayed trigger must not shorten the throttle of a suspension.
    await updateThrottle(context, chatId, senderId, currentMs =>
      Math.max(currentMs, endMs),
    );
  }
};

const updateSummary = (context, chatId, message) =>
  updateChat(
    context,
    chatId,
    async chat =>
      chat && {
        fields: {
          ...getSummaryFields(chat, message),
          ...(await getAcceptanceFields(context, chat, message.senderId)),
        },
      },
  );

/** A request notifies once, however many messages it has. */
const notifyMember = async ({db, push}, memberId, {chat, message, sender}) => {
  const exclusions = await db.getAll(
    db.doc(`users/${memberId}/mutedChats/${chat.id}`),
    db.doc(`users/${memberId}/blocks/${sender.id}`),
  );
  if (exclusions.some(snapshot => snapshot.exists)) {
    return;
  }
  const isRequest = chat.pendingIds.includes(memberId);
  const summary = isRequest ? 'Message request' : 'New message';
  await push.send(memberId, {
    id: isRequest ? `chat-request-${chat.id}` : `message-${message.id}`,
    category: 'chats',
    title: chat.title ?? sender.displayName,
    body: chat.title ? `${summary} from ${sender.displayName}` : summary,
    link: `chats/${chat.id}`,
    senderId: sender.id,
  });
};

const notifyMembers = async (context, chatId, message) => {
  const [chat, sender] = await Promise.all([
    readDocument(context.db.doc(`chats/${chatId}`)),
    readDocument(context.db.doc(`users/${message.senderId}`)),
  ]);
  if (chat && sender) {
    await Promise.all(
      getOtherMemberIds(chat, sender.id).map(memberId =>
        notifyMember(context, memberId, {chat, message, sender}),
      ),
    );
  }
};

/** Runs after a phone writes a message. It tolerates replays and any order. */
export const processMessage = async (context, {chatId, messageId}) => {
  const path = getMessagePath(chatId, messageId);
  const message = await readDocument(context.db.doc(path));
  if (message?.type !== 'encrypted') {
    return;
  }
  await Promise.all([
    updateSummary(context, chatId, message),
    attachUploads(context, path, message),
    throttleSender(context, chatId, message.senderId),
  ]);
  await notifyMembers(context, chatId, message);
};
