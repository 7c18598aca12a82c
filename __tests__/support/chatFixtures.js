import {getTestRecoveryCode} from '../../dev/fakes/recoveryCodes';
import {createChatKey, unwrapChatKey} from '../../src/crypto/chatKeys';
import {deriveIdentity} from '../../src/crypto/identity';

export const deriveTestIdentity = userId =>
  deriveIdentity(crypto.subtle, getTestRecoveryCode(userId));

/** Returns an accepted direct chat of alex and maya, with its key. */
export const createChatFixture = async (keyVersion = 1) => {
  const alex = await deriveTestIdentity('alex');
  const maya = await deriveTestIdentity('maya');
  const chatId = 'alex--maya';
  const identityKeys = {alex: alex.identityKey, maya: maya.identityKey};
  const header = {chatId, keyVersion, creatorId: 'alex', identityKeys};
  const keyRecord = {
    ...header,
    ...(await createChatKey(crypto.subtle, header, alex)),
  };
  const member = {joinedAt: 0, lastIncomingAt: 0};
  return {
    identities: {alex, maya},
    keyRecord,
    chatKey: await unwrapChatKey(crypto.subtle, keyRecord, 'maya', maya),
    chat: {
      id: chatId,
      kind: 'direct',
      title: null,
      memberIds: ['alex', 'maya'],
      members: {alex: member, maya: member},
      pendingIds: [],
      identityKeys,
      keyVersion,
      lastMessage: null,
      deletedMemberId: null,
      deletedMessageIds: [],
    },
  };
};
