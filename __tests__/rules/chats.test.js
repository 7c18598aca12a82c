import {limit, serverTimestamp, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const MEDIA_URL_PREFIX = 'https://media.test/';
const MEDIA_KEY = 'a'.repeat(32);
const STORED_ID = '1'.repeat(24);
const NEW_ID = '2'.repeat(24);

const createChat = (peerId, fields) => ({
  kind: 'direct',
  memberIds: ['owner', peerId],
  members: {
    owner: {throttledUntil: new Date(0)},
    [peerId]: {throttledUntil: new Date(0)},
  },
  keyVersion: 2,
  mediaUrlPrefix: MEDIA_URL_PREFIX,
  deletedMemberId: null,
  ...fields,
});

const createMessage = (senderId, fields) => ({
  type: 'encrypted',
  senderId,
  keyVersion: 2,
  ciphertext: 'ciphertext',
  signature: 'signature',
  mediaUrls: [],
  sentAt: serverTimestamp(),
  ...fields,
});

const createReceipt = (userId, fields) => ({
  chatId: 'open',
  userId,
  deliveredAt: serverTimestamp(),
  ...fields,
});

const {getClient} = setUpRulesSuite('chats.rules', {
  'identities/owner': {identityKey: 'key'},
  'users/blocker/blocks/owner': {},
  'chats/open': createChat('member'),
  'chats/blocked': createChat('blocker'),
  'chats/group': createChat('blocker', {kind: 'group'}),
  'chats/closed': createChat('member', {deletedMemberId: 'member'}),
  'chats/throttled': createChat('member', {
    members: {owner: {throttledUntil: new Date('2999-01-01')}},
  }),
  'chats/open/keys/2': {creatorId: 'owner'},
  'chats/open/chatReceipts/owner': createReceipt('owner'),
  [`chats/open/messages/${STORED_ID}`]: createMessage('owner'),
});

const getOutcomes = sendRequest =>
  Promise.all(
    ['owner', 'member', 'outsider', null].map(userId =>
      sendRequest(getClient(userId)),
    ),
  );

test.each([
  ['the chat', client => client.getDocument('chats/open')],
  ['a key', client => client.getDocument('chats/open/keys/2')],
  [
    'a message',
    client => client.getDocument(`chats/open/messages/${STORED_ID}`),
  ],
  ...['messages', 'chatReceipts', 'typing'].map(name => [
    name,
    client => client.listCollection(`chats/open/${name}`, limit(50)),
  ]),
])('lets only members read %s', async (_, sendRequest) => {
  expect(await getOutcomes(sendRequest)).toEqual([
    'allowed',
    'allowed',
    'denied',
    'denied',
  ]);
});

test.each([
  ['read the identity', client => client.getDocument('identities/owner')],
  [
    'list the chats',
    client =>
      client.listCollection(
        'chats',
        where('memberIds', 'array-contains', 'owner'),
        limit(50),
      ),
  ],
  [
    'list the receipts',
    client =>
      client.listCollectionGroup(
        'chatReceipts',
        where('userId', '==', 'owner'),
        limit(100),
      ),
  ],
  [
    'list the muted chats',
    client => client.listCollection('users/owner/mutedChats', limit(1000)),
  ],
  [
    'mute a chat',
    client => client.setDocument('users/owner/mutedChats/open', {}),
  ],
  [
    'unmute a chat',
    client => client.deleteDocument('users/owner/mutedChats/open'),
  ],
  [
    'write the receipt',
    client =>
      client.setDocument(
        'chats/open/chatReceipts/owner',
        createReceipt('owner', {readAt: new Date()}),
      ),
  ],
  [
    'start typing',
    client =>
      client.setDocument('chats/open/typing/owner', {
        updatedAt: serverTimestamp(),
      }),
  ],
  ['stop typing', client => client.deleteDocument('chats/open/typing/owner')],
])('lets only the owner %s', async (_, sendRequest) => {
  expect(await getOutcomes(sendRequest)).toEqual([
    'allowed',
    'denied',
    'denied',
    'denied',
  ]);
});

test.each([
  ['owner', 'open', 'allowed'],
  ['member', 'open', 'allowed'],
  ['outsider', 'open', 'denied'],
  [null, 'open', 'denied'],
  ['owner', 'blocked', 'denied'],
  ['blocker', 'blocked', 'denied'],
  ['owner', 'group', 'allowed'],
  ['owner', 'closed', 'denied'],
  ['owner', 'throttled', 'denied'],
])('a message by %s to the %s chat is %s', async (userId, chatId, expected) => {
  const outcome = await getClient(userId).setDocument(
    `chats/${chatId}/messages/${NEW_ID}`,
    createMessage(userId),
  );

  expect(outcome).toBe(expected);
});

test.each([
  [
    'two uploads',
    {mediaUrls: Array(2).fill(MEDIA_URL_PREFIX + MEDIA_KEY)},
    'allowed',
  ],
  [
    'three uploads',
    {mediaUrls: Array(3).fill(MEDIA_URL_PREFIX + MEDIA_KEY)},
    'denied',
  ],
  [
    'a URL outside the media store',
    {mediaUrls: [`https://other.test/${MEDIA_KEY}`]},
    'denied',
  ],
  ['the longest ciphertext', {ciphertext: 'a'.repeat(36000)}, 'allowed'],
  ['a longer ciphertext', {ciphertext: 'a'.repeat(36001)}, 'denied'],
  ['a stale key version', {keyVersion: 1}, 'denied'],
  ['another sender', {senderId: 'member'}, 'denied'],
  ['the time of the phone', {sentAt: new Date(0)}, 'denied'],
  ['a type of the server', {type: 'event'}, 'denied'],
  ['a plaintext field', {text: 'Hello'}, 'denied'],
])('applies the message rules to %s', async (_, fields, expected) => {
  const outcome = await getClient('owner').setDocument(
    `chats/open/messages/${NEW_ID}`,
    createMessage('owner', fields),
  );

  expect(outcome).toBe(expected);
});

test.each([
  ['chats/open', createChat('outsider')],
  ['chats/open/keys/3', {creatorId: 'owner'}],
  ['identities/owner', {identityKey: 'other'}],
  [`chats/open/messages/${STORED_ID}`, createMessage('owner')],
  ['chats/open/messages/call-first', createMessage('owner')],
  ['chats/open/chatReceipts/owner', createReceipt('owner', {readAt: 'now'})],
  ['chats/open/chatReceipts/owner', createReceipt('member')],
])('denies a member the invalid write %# to %s', async (path, fields) => {
  expect(await getClient('owner').setDocument(path, fields)).toBe('denied');
});

test.each([
  ['chats/open/chatReceipts/outsider', createReceipt('outsider')],
  ['chats/open/typing/outsider', {updatedAt: serverTimestamp()}],
])('denies an outsider their own document %s', async (path, fields) => {
  expect(await getClient('outsider').setDocument(path, fields)).toBe('denied');
});

test('denies an unbounded list of messages', async () => {
  expect(await getClient('owner').listCollection('chats/open/messages')).toBe(
    'denied',
  );
});
