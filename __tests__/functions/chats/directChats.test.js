import {
  appendCallEntry,
  requireCallees,
} from '../../../functions/src/domain/chats/callEntries.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  createAcceptedChat,
  createChatUser,
  createCrewGroup,
  createStrangerChat,
} from '../../support/chats.js';

const backend = createIsolatedBackend();
const {context, db} = backend;

const readChat = chatId => backend.readDocument(`chats/${chatId}`);

const createPair = () =>
  Promise.all([createChatUser(backend), createChatUser(backend)]);

const addSosContact = (owner, contact, state) =>
  db.doc(`sosContacts/${owner.userId}_${contact.userId}`).set({state});

describe('openDirectChat', () => {
  test('gives one chat to two users who start it at once', async () => {
    const [alex, maya] = await createPair();

    await Promise.all([alex.openChat(maya), maya.openChat(alex)]);

    const chats = await db
      .collection('chats')
      .where('memberIds', 'array-contains', alex.userId)
      .get();
    expect(chats.size).toBe(1);
  });

  test('refuses a user who is blocked', async () => {
    const [alex, maya] = await createPair();
    await maya.call('blockUser', {userId: alex.userId});

    await expect(alex.openChat(maya)).rejects.toMatchObject({
      code: 'user-unreachable',
    });
  });

  test.each([
    ['an unknown user', () => ({userId: 'unknown'}), 'user-not-found'],
    ['the caller', caller => caller, 'invalid-input'],
  ])('refuses a chat with %s', async (_, getPeer, code) => {
    const alex = await createChatUser(backend);

    await expect(alex.openChat(getPeer(alex))).rejects.toMatchObject({code});
  });
});

describe('a first message from alex', () => {
  test.each([
    ['they are strangers', () => {}],
    [
      'only alex follows maya',
      (alex, maya) => alex.call('followUser', {userId: maya.userId}),
    ],
    [
      'an SOS invitation is pending',
      (alex, maya) => addSosContact(alex, maya, 'pending'),
    ],
  ])('is a request if %s', async (_, relateUsers) => {
    const {alex, maya, chatId} = await createStrangerChat(backend);
    await relateUsers(alex, maya);

    await alex.sendText(chatId, 'Hello');

    expect((await readChat(chatId)).pendingIds).toEqual([maya.userId]);
  });

  test.each([
    [
      'maya follows alex',
      (alex, maya) => maya.call('followUser', {userId: alex.userId}),
    ],
    [
      'maya is an SOS contact of alex',
      (alex, maya) => addSosContact(alex, maya, 'verified'),
    ],
    [
      'alex is an SOS contact of maya',
      (alex, maya) => addSosContact(maya, alex, 'verified'),
    ],
  ])('is not a request if %s', async (_, relateUsers) => {
    const {alex, maya, chatId} = await createStrangerChat(backend);
    await relateUsers(alex, maya);

    await alex.sendText(chatId, 'Hello');

    expect((await readChat(chatId)).pendingIds).toEqual([]);
  });
});

describe('requireCallees', () => {
  test('refuses a stranger before acceptance', async () => {
    const {alex, chatId} = await createStrangerChat(backend);

    await expect(
      requireCallees(context, alex.userId, chatId),
    ).rejects.toMatchObject({code: 'chat-not-accepted'});
  });

  test('lets a verified SOS contact ring without acceptance', async () => {
    const {alex, maya, chatId} = await createStrangerChat(backend);
    await addSosContact(maya, alex, 'verified');

    const {calleeIds} = await requireCallees(context, alex.userId, chatId);

    expect(calleeIds).toEqual([maya.userId]);
  });

  test('refuses a blocked user in an accepted chat', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    await maya.call('blockUser', {userId: alex.userId});

    await expect(
      requireCallees(context, alex.userId, chatId),
    ).rejects.toMatchObject({code: 'user-unreachable'});
  });

  test('omits a group member who blocked the caller', async () => {
    const {alex, maya, theo, chatId} = await createCrewGroup(backend);
    await maya.call('blockUser', {userId: alex.userId});

    const {calleeIds} = await requireCallees(context, alex.userId, chatId);

    expect(calleeIds).toEqual([theo.userId]);
  });
});

describe('appendCallEntry', () => {
  const appendCall = ({alex, chatId}, outcome) =>
    appendCallEntry(context, {
      chatId,
      callId: 'first',
      callerId: alex.userId,
      kind: 'audio',
      outcome,
    });

  test('keeps the first entry of a call', async () => {
    const chat = await createAcceptedChat(backend);

    await appendCall(chat, 'missed');
    await appendCall(chat, 'ended');

    expect(
      await backend.readCollection(`chats/${chat.chatId}/messages`),
    ).toMatchObject([{call: {outcome: 'missed'}}]);
  });

  test.each([
    ['missed', true],
    ['ended', false],
  ])('makes a call with outcome %s unread: %s', async (outcome, isUnread) => {
    const chat = await createAcceptedChat(backend);

    await appendCall(chat, outcome);

    const {members} = await readChat(chat.chatId);
    expect(members[chat.maya.userId].lastIncomingAt > 0).toBe(isUnread);
  });
});
