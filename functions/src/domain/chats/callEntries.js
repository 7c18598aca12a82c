import {getOtherMemberIds} from '../../../shared/chats.js';
import {DomainError} from '../../../shared/errors.js';
import {readDocument} from '../common/documents.js';
import {isBlockedBetween} from '../common/users.js';
import {
  getMessagePath,
  getSummaryFields,
  requireChat,
  updateChat,
} from './chatDocuments.js';
import {assertPeerReachable} from './directChats.js';
import {getAcceptanceFields, isStranger} from './requests.js';

const canRingMember = async (context, chat, callerId, memberId) => {
  if (await isBlockedBetween(context, callerId, memberId)) {
    return false;
  }
  return (
    !chat.pendingIds.includes(memberId) ||
    !(await isStranger(context, callerId, memberId))
  );
};

/** Returns `{chat, calleeIds}`, the members whom userId may ring, or throws. */
export const requireCallees = async (context, userId, chatId) => {
  const chat = await requireChat(context, userId, chatId);
  await assertPeerReachable(context, userId, chat);
  const memberIds = getOtherMemberIds(chat, userId);
  const results = await Promise.all(
    memberIds.map(memberId => canRingMember(context, chat, userId, memberId)),
  );
  const calleeIds = memberIds.filter((_, index) => results[index]);
  if (calleeIds.length === 0) {
    throw new DomainError(
      'chat-not-accepted',
      `No member of chatId "${chatId}" accepts calls from userId "${userId}"`,
    );
  }
  return {chat, calleeIds};
};

/**
 * Adds a finished call to the thread, once per callId. outcome is `ended`,
 * `missed` or `declined`.
 */
export const appendCallEntry = (
  context,
  {chatId, callId, callerId, kind, outcome, durationMs = 0},
) =>
  updateChat(context, chatId, async chat => {
    const id = `call-${callId}`;
    const reference = context.db.doc(getMessagePath(chatId, id));
    if (!chat || (await readDocument(reference))) {
      return null;
    }
    const entry = {
      id,
      type: 'call',
      senderId: callerId,
      call: {kind, outcome, durationMs},
      sentAt: context.clock.now(),
    };
    const fields = await getAcceptanceFields(context, chat, callerId);
    return {entry, fields: {...fields, ...getSummaryFields(chat, entry)}};
  });
