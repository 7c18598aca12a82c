import {randomBytes} from 'node:crypto';
import {MAX_GROUP_SIZE} from '../../../functions/shared/chats.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  createAcceptedChat,
  createChatUser,
  createCrewGroup,
} from '../../support/chats.js';

const backend = createIsolatedBackend();

const NOT_ALLOWED = {code: 'not-allowed'};

const readChat = chatId => backend.readDocument(`chats/${chatId}`);

const addMember = (inviter, chatId, {userId}) =>
  inviter.call('addGroupMembers', {chatId, memberIds: [userId]});

test('makes a group a request only for those who do not know its creator', async () => {
  const {alex, maya} = await createAcceptedChat(backend);
  const stranger = await createChatUser(backend);

  const chatId = await alex.createGroup('Crew', [maya, stranger]);

  expect((await readChat(chatId)).pendingIds).toEqual([stranger.userId]);
});

test('ignores a replay of createGroup', async () => {
  const {alex, maya, chatId} = await createCrewGroup(backend);

  await alex.call('createGroup', {
    chatId,
    title: 'Crew',
    memberIds: [maya.userId],
  });

  expect(await backend.readCollection(`chats/${chatId}/messages`)).toHaveLength(
    1,
  );
});

test.each([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])(
  'creates one group with the edits of a form whose requests arrive %s',
  async (_, requestIndexes) => {
    const {alex, maya} = await createAcceptedChat(backend);
    const theo = await createChatUser(backend);
    const chatId = randomBytes(12).toString('hex');
    const requests = [
      {chatId, title: 'Crew', memberIds: [maya.userId], submittedAtMs: 1},
      {chatId, title: 'Gate', memberIds: [theo.userId], submittedAtMs: 2},
    ];

    for (const index of requestIndexes) {
      await alex.call('createGroup', requests[index]);
    }

    expect(await readChat(chatId)).toMatchObject({
      title: 'Gate',
      memberIds: [alex.userId, theo.userId],
    });
  },
);

test('records a new name in the thread', async () => {
  const {maya, chatId} = await createCrewGroup(backend);

  await maya.call('renameGroup', {chatId, title: ' Night  shift '});

  expect(await readChat(chatId)).toMatchObject({
    title: 'Night shift',
    lastMessage: {senderId: maya.userId, event: {name: 'groupRenamed'}},
  });
});

test('refuses an invitation from a blocked user', async () => {
  const {alex, chatId} = await createCrewGroup(backend);
  const invitee = await createChatUser(backend);
  await invitee.call('blockUser', {userId: alex.userId});

  await expect(addMember(alex, chatId, invitee)).rejects.toMatchObject({
    code: 'user-unreachable',
  });
});

test('admits one of two simultaneous invitees to a group of 49', async () => {
  const {alex, chatId} = await createCrewGroup(backend);
  const otherIds = Array.from(
    {length: MAX_GROUP_SIZE - 2},
    (_, index) => `member-${index}`,
  );
  await backend.db
    .doc(`chats/${chatId}`)
    .update({memberIds: [alex.userId, ...otherIds]});
  const invitees = await Promise.all([
    backend.createUser(),
    backend.createUser(),
  ]);

  const results = await Promise.allSettled(
    invitees.map(invitee => addMember(alex, chatId, invitee)),
  );

  expect(results.map(({reason}) => reason?.code).sort()).toEqual([
    'group-full',
    undefined,
  ]);
});

test('gives a new member no key to earlier messages', async () => {
  const {alex, chatId} = await createCrewGroup(backend);
  const invitee = await createChatUser(backend);
  const earlierId = await alex.sendText(chatId, 'Earlier');

  await addMember(alex, chatId, invitee);

  const laterId = await alex.sendText(chatId, 'Later');
  expect(await invitee.readContent(chatId, laterId)).toMatchObject({
    text: 'Later',
  });
  await expect(invitee.readContent(chatId, earlierId)).rejects.toMatchObject({
    code: 'key-unavailable',
  });
});

test.each([
  [
    'is removed',
    ({alex, theo, chatId}) =>
      alex.call('removeGroupMember', {chatId, memberId: theo.userId}),
  ],
  ['leaves', ({theo, chatId}) => theo.call('leaveGroup', {chatId})],
])(
  'gives a member who %s no key to later messages',
  async (_, endMembership) => {
    const group = await createCrewGroup(backend);
    const {maya, theo, chatId} = group;
    await theo.sendText(chatId, 'Earlier');

    await endMembership(group);

    const messageId = await maya.sendText(chatId, 'Later');
    await expect(theo.readContent(chatId, messageId)).rejects.toMatchObject({
      code: 'key-unavailable',
    });
  },
);

test('lets only the admin remove a member', async () => {
  const {maya, theo, chatId} = await createCrewGroup(backend);

  await expect(
    maya.call('removeGroupMember', {chatId, memberId: theo.userId}),
  ).rejects.toMatchObject(NOT_ALLOWED);
});

test('passes the admin role to the longest-standing member', async () => {
  const {alex, maya, chatId} = await createCrewGroup(backend);

  await alex.call('leaveGroup', {chatId});

  expect((await readChat(chatId)).adminId).toBe(maya.userId);
});

test('deletes a group when its last member leaves', async () => {
  const {chatId, ...members} = await createCrewGroup(backend);

  await Promise.all(
    Object.values(members).map(member => member.call('leaveGroup', {chatId})),
  );

  expect(await readChat(chatId)).toBeNull();
  expect(await backend.readCollection(`chats/${chatId}/messages`)).toEqual([]);
});

test('refuses a third member in a direct chat', async () => {
  const {alex, chatId} = await createAcceptedChat(backend);

  await expect(
    addMember(alex, chatId, await backend.createUser()),
  ).rejects.toMatchObject(NOT_ALLOWED);
});

describe('a user outside the group', () => {
  let outsider;
  let input;

  beforeAll(async () => {
    const {alex, chatId} = await createCrewGroup(backend);
    outsider = await backend.createUser();
    input = {
      chatId,
      title: 'Taken over',
      memberId: alex.userId,
      memberIds: [outsider.userId],
      messageId: await alex.sendText(chatId, 'Hello'),
      keyVersion: 1,
      ...(await backend.readDocument(`chats/${chatId}/keys/1`)),
    };
  });

  test.each([
    'acceptChat',
    'addGroupMembers',
    'checkMessageWrite',
    'createGroup',
    'deleteMessage',
    'publishChatKey',
    'removeGroupMember',
    'renameGroup',
  ])('cannot call %s', async name => {
    await expect(outsider.call(name, input)).rejects.toMatchObject(NOT_ALLOWED);
  });
});
