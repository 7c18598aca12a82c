import {getDirectChatId, getOtherMemberIds} from '../../../shared/chats.js';
import {DomainError} from '../../../shared/errors.js';
import {createIfAbsent, readDocument} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {createChatFields} from './chatDocuments.js';

/** Returns `{chatId}`. The chat is in neither list until it has a message. */
export const openDirectChat = async (context, userId, {userId: peerId}) => {
  if (peerId === userId) {
    throw new DomainError('invalid-input', 'userId is the caller’s own id');
  }
  const chatId = getDirectChatId(userId, peerId);
  const reference = context.db.doc(`chats/${chatId}`);
  if (!(await readDocument(reference))) {
    const memberIds = [userId, peerId];
    await Promise.all([
      requireActiveUser(context, userId),
      requireUser(context, peerId),
    ]);
    await assertNotBlocked(context, userId, peerId);
    await createIfAbsent(
      reference,
      await createChatFields(context, {
        kind: 'direct',
        memberIds,
        pendingIds: memberIds,
      }),
    );
  }
  return {chatId};
};

/** Throws `user-unreachable` for a direct chat with a block or a deleted peer. */
export const assertPeerReachable = async (context, userId, chat) => {
  if (chat.deletedMemberId) {
    throw new DomainError(
      'user-unreachable',
      `A member of chatId "${chat.id}" deleted their account`,
    );
  }
  if (chat.kind === 'direct') {
    await assertNotBlocked(context, userId, getOtherMemberIds(chat, userId)[0]);
  }
};
