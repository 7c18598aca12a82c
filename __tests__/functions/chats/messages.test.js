import {createFileContent} from '../../../dev/seed/chatContent.js';
import controller from '../../../functions/src/controllers/chats.js';
import {
  MESSAGE_RATE_LIMIT,
  processMessage,
} from '../../../functions/src/domain/chats/messageProcessing.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  createAcceptedChat,
  createCrewGroup,
  createStrangerChat,
} from '../../support/chats.js';

const backend = createIsolatedBackend();
const {context, db, clock} = backend;

const readChat = chatId => backend.readDocument(`chats/${chatId}`);

const readInbox = ({userId}) =>
  backend.readCollection(`users/${userId}/notifications`);

const sendFile = async (sender, chatId) => {
  const messageId = await sender.sendMessage(
    chatId,
    createFileContent('Plan.txt', 'Plan'),
  );
  const {mediaUrls} = await backend.readDocument(
    `chats/${chatId}/messages/${messageId}`,
  );
  return {messageId, url: mediaUrls[0]};
};

afterEach(clock.reset);

describe('processMessage', () => {
  test('notifies the recipient without the text', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);

    await alex.sendText(chatId, 'East gate');

    expect(await readInbox(maya)).toMatchObject([
      {
        title: 'Alex Kim',
        body: 'New message',
        link: `chats/${chatId}`,
        senderId: alex.userId,
      },
    ]);
  });

  test('changes nothing when an earlier message is processed again', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const messageId = await alex.sendText(chatId, 'First');
    await alex.sendText(chatId, 'Second');
    const readState = () => Promise.all([readChat(chatId), readInbox(maya)]);
    const expectedState = await readState();

    await processMessage(context, {chatId, messageId});

    expect(await readState()).toEqual(expectedState);
  });

  test('notifies once for a request of several messages', async () => {
    const {alex, maya, chatId} = await createStrangerChat(backend);

    await alex.sendText(chatId, 'First');
    await alex.sendText(chatId, 'Second');

    expect(await readInbox(maya)).toMatchObject([{body: 'Message request'}]);
  });

  test.each([
    [
      'muted the chat',
      ({maya, chatId}) =>
        db.doc(`users/${maya.userId}/mutedChats/${chatId}`).set({}),
    ],
    [
      'blocked the sender',
      ({maya, alex}) => maya.call('blockUser', {userId: alex.userId}),
    ],
  ])('does not notify a member who %s', async (_, silenceSender) => {
    const group = await createCrewGroup(backend);
    await silenceSender(group);

    await group.alex.sendText(group.chatId, 'Hello');

    expect(await readInbox(group.maya)).toEqual([]);
    expect(await readInbox(group.theo)).toHaveLength(1);
  });

  test('throttles a sender above the rate limit', async () => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const {maxCount, windowMs} = MESSAGE_RATE_LIMIT;
    clock.advance(0);
    const windowIndex = Math.floor(clock.now() / windowMs);
    await db
      .doc(`rateLimits/${alex.userId}_message_${windowIndex}`)
      .set({count: maxCount});

    await alex.sendText(chatId, 'One more');

    await expect(
      alex.call('checkMessageWrite', {chatId, messageId: 'next'}),
    ).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });
});

describe('checkMessageWrite', () => {
  test('reports a stored message, even after a block', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const messageId = await alex.sendText(chatId, 'Hello');
    await maya.call('blockUser', {userId: alex.userId});

    expect(await alex.call('checkMessageWrite', {chatId, messageId})).toEqual({
      isStored: true,
    });
  });

  test('returns the current key version for a message that is not stored', async () => {
    const {alex, theo, chatId} = await createCrewGroup(backend);
    await theo.call('leaveGroup', {chatId});

    expect(
      await alex.call('checkMessageWrite', {chatId, messageId: 'next'}),
    ).toMatchObject({
      isStored: false,
      chat: {keyVersion: 2},
    });
  });
});

describe('deleteMessage', () => {
  test('leaves no ciphertext in the thread or the chat', async () => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const messageId = await alex.sendText(chatId, 'Wrong chat');

    await alex.call('deleteMessage', {chatId, messageId});

    const tombstone = {
      id: messageId,
      type: 'deleted',
      senderId: alex.userId,
      sentAt: expect.any(Number),
    };
    expect(await backend.readCollection(`chats/${chatId}/messages`)).toEqual([
      tombstone,
    ]);
    expect((await readChat(chatId)).lastMessage).toEqual(tombstone);
  });

  test('deletes the upload', async () => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const {messageId, url} = await sendFile(alex, chatId);

    await alex.call('deleteMessage', {chatId, messageId});

    expect((await fetch(url)).status).toBe(404);
  });

  test('deletes the upload of a message that is not yet processed', async () => {
    const {alex, chatId} = await createAcceptedChat(backend);
    const {id: messageId, fields} = await alex.createMessage(
      chatId,
      createFileContent('Plan.txt', 'Plan'),
    );
    await db.doc(`chats/${chatId}/messages/${messageId}`).set(fields);

    await alex.call('deleteMessage', {chatId, messageId});

    expect((await fetch(fields.mediaUrls[0])).status).toBe(404);
  });

  test('keeps an upload of another user that the message names', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const {url} = await sendFile(alex, chatId);
    const {id: messageId, fields} = await maya.createMessage(chatId, {});
    await db
      .doc(`chats/${chatId}/messages/${messageId}`)
      .set({...fields, mediaUrls: [url]});
    await processMessage(context, {chatId, messageId});

    await maya.call('deleteMessage', {chatId, messageId});

    expect((await fetch(url)).status).toBe(200);
  });

  test('refuses the message of another member', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const messageId = await alex.sendText(chatId, 'Hello');

    await expect(
      maya.call('deleteMessage', {chatId, messageId}),
    ).rejects.toMatchObject({code: 'not-allowed'});
  });
});

describe('deleteUserData', () => {
  const deleteUserTwice = async ({userId}) => {
    await controller.deleteUserData(context, userId);
    await controller.deleteUserData(context, userId);
  };

  test('leaves sent messages readable without the identity', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const messageId = await alex.sendText(chatId, 'Goodbye');

    await deleteUserTwice(alex);

    expect(await backend.readDocument(`identities/${alex.userId}`)).toBeNull();
    expect(await maya.readContent(chatId, messageId)).toMatchObject({
      text: 'Goodbye',
    });
  });

  test('hands a group to its longest-standing member', async () => {
    const {alex, maya, theo, chatId} = await createCrewGroup(backend);

    await deleteUserTwice(alex);

    expect(await readChat(chatId)).toMatchObject({
      adminId: maya.userId,
      memberIds: [maya.userId, theo.userId],
    });
  });

  test('deletes a direct chat and its uploads with the second account', async () => {
    const {alex, maya, chatId} = await createAcceptedChat(backend);
    const {url} = await sendFile(alex, chatId);

    await deleteUserTwice(alex);
    await deleteUserTwice(maya);

    expect(await readChat(chatId)).toBeNull();
    expect((await fetch(url)).status).toBe(404);
  });
});
