import {isSameDay} from 'date-fns/isSameDay';
import {countsAsUnread, getOtherMemberIds} from '../../functions/shared/chats';

export const isUnreadMessage = (message, userId, readAt) =>
  message.senderId !== userId &&
  message.sentAt > readAt &&
  countsAsUnread(message);

/** Returns the id of the oldest message that was unread at openedAt. */
export const findFirstUnreadId = (messages, userId, {readAt, openedAt}) =>
  messages
    .filter(
      message =>
        message.sentAt <= openedAt && isUnreadMessage(message, userId, readAt),
    )
    .at(-1)?.id;

export const isSystemEntry = ({type}) => type === 'event' || type === 'call';

/** Returns the time up to which userId has read chat. receipt can be missing. */
export const getReadAt = (chat, userId, receipt) =>
  Math.max(receipt?.readAt ?? 0, chat.members[userId].joinedAt);

/** True if another user started chat and userId has not accepted it. */
export const isChatRequest = (chat, userId) =>
  chat.pendingIds.includes(userId) && chat.lastMessage !== null;

/**
 * Returns latestMessages followed by the older ones of loadedMessages. All are
 * newest first. Without an overlap there can be a gap, so the older are dropped.
 */
export const mergeLatestMessages = (loadedMessages, latestMessages) => {
  const oldestId = latestMessages.at(-1)?.id;
  const index = loadedMessages.findIndex(({id}) => id === oldestId);
  return index < 0
    ? latestMessages
    : [...latestMessages, ...loadedMessages.slice(index + 1)];
};

export const applyDeletions = (messages, deletedMessageIds) =>
  messages.map(message =>
    message.type === 'encrypted' && deletedMessageIds.includes(message.id)
      ? {...message, type: 'deleted'}
      : message,
  );

const messagesByJob = new WeakMap();

/** Returns the message of an outbox job, the same object for the same job. */
export const getQueuedMessage = (job, senderId) => {
  if (!messagesByJob.has(job)) {
    const {id, createdAt: sentAt, status, progress, error, payload} = job;
    const {content, localFileKeys} = payload;
    messagesByJob.set(job, {
      type: 'queued',
      id,
      senderId,
      sentAt,
      content,
      localFileKeys,
      status,
      progress,
      error,
    });
  }
  return messagesByJob.get(job);
};

/** Returns the times up to which every recipient has received and read chat. */
export const getReceiptTimes = (chat, userId, receipts) => {
  const recipientIds = getOtherMemberIds(chat, userId).filter(
    id => chat.kind === 'direct' || !chat.pendingIds.includes(id),
  );
  const getEarliestTime = field => {
    const times = recipientIds.map(id =>
      Math.max(
        receipts.find(receipt => receipt.id === id)?.[field] ?? 0,
        chat.members[id].joinedAt,
      ),
    );
    return times.length > 0 ? Math.min(...times) : 0;
  };
  return {
    deliveredAt: getEarliestTime('deliveredAt'),
    readAt: getEarliestTime('readAt'),
  };
};

/** Returns `pending`, `failed`, `sent`, `delivered` or `read`. */
export const getMessageStatus = (message, {deliveredAt, readAt}) => {
  if (message.type === 'queued') {
    return message.status;
  }
  if (message.sentAt <= readAt) {
    return 'read';
  }
  return message.sentAt <= deliveredAt ? 'delivered' : 'sent';
};

/** Returns what a row shows above message, given the one that precedes it. */
export const getRowLayout = (message, previousMessage) => {
  // The time of a queued message comes from the phone, and can be in the past.
  const startsDay =
    !previousMessage ||
    (message.sentAt > previousMessage.sentAt &&
      !isSameDay(message.sentAt, previousMessage.sentAt));
  const startsSequence =
    startsDay ||
    isSystemEntry(previousMessage) ||
    previousMessage.senderId !== message.senderId;
  return {startsDay, startsSequence};
};
