import {limit, where} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const DOCUMENTS = {
  'channels/crew': {type: 'workplace', inviteCode: 'K7M2QX9P'},
  'channels/riders': {type: 'public'},
  'channels/crew/members/owner': {userId: 'owner', role: 'owner'},
  'channels/crew/members/admin': {userId: 'admin', role: 'admin'},
  'channels/crew/members/member': {userId: 'member', role: 'member'},
  'channelLists/member': {entries: []},
  'channelCodes/K7M2QX9P': {channelId: 'crew'},
  'channelDeletions/old': {},
  'channelInvitations/crew_outsider': {channelId: 'crew', userId: 'outsider'},
  'channelRequests/crew_outsider': {channelId: 'crew', userId: 'outsider'},
  'channelBans/crew_outsider': {channelId: 'crew', userId: 'outsider'},
};
const ADMIN_IDS = ['owner', 'admin'];
const MEMBER_IDS = [...ADMIN_IDS, 'member'];
const USER_IDS = [...MEMBER_IDS, 'outsider'];
const CREW_FILTER = where('channelId', '==', 'crew');
const OUTSIDER_FILTER = where('userId', '==', 'outsider');
const PUBLIC_FILTER = where('type', '==', 'public');

const {getClient} = setUpRulesSuite('channels.rules', DOCUMENTS);

/** Sends a request as every user, and signed out, which appears as null. */
const findAllowedUserIds = async sendRequest => {
  const userIds = [...USER_IDS, null];
  const outcomes = await Promise.all(
    userIds.map(userId => sendRequest(getClient(userId))),
  );
  return userIds.filter((_, index) => outcomes[index] === 'allowed');
};

test.each([
  ['channels/crew', MEMBER_IDS],
  ['channels/riders', USER_IDS],
  ['channels/crew/members/owner', MEMBER_IDS],
  ['channels/riders/members/outsider', ['outsider']],
  ['channelLists/member', ['member']],
  ['channelCodes/K7M2QX9P', []],
  ['channelDeletions/old', []],
])('%s is readable by %j', async (path, expected) => {
  expect(await findAllowedUserIds(client => client.getDocument(path))).toEqual(
    expected,
  );
});

describe.each([
  ['public channels', 'channels', [PUBLIC_FILTER], USER_IDS],
  ['all channels', 'channels', [], []],
  ['channels by code', 'channels', [where('inviteCode', '==', 'K7M2QX9P')], []],
  ['members', 'channels/crew/members', [], MEMBER_IDS],
  [
    'a user’s invitations',
    'channelInvitations',
    [OUTSIDER_FILTER],
    ['outsider'],
  ],
  ['a user’s requests', 'channelRequests', [OUTSIDER_FILTER], ['outsider']],
  ['a channel’s requests', 'channelRequests', [CREW_FILTER], ADMIN_IDS],
  ['a channel’s bans', 'channelBans', [CREW_FILTER], ADMIN_IDS],
])('listing %s', (_, path, filters, expected) => {
  test(`is allowed for ${JSON.stringify(expected)}`, async () => {
    const userIds = await findAllowedUserIds(client =>
      client.listCollection(path, ...filters, limit(20)),
    );

    expect(userIds).toEqual(expected);
  });

  test('is denied without a limit', async () => {
    const client = getClient(expected[0] ?? 'owner');

    expect(await client.listCollection(path, ...filters)).toBe('denied');
  });
});

test.each([
  ...Object.keys(DOCUMENTS),
  'channels/new',
  'channels/crew/members/outsider',
])('no client can write %s', async path => {
  expect(
    await findAllowedUserIds(client =>
      client.setDocument(path, {role: 'owner'}),
    ),
  ).toEqual([]);
  expect(
    await findAllowedUserIds(client => client.deleteDocument(path)),
  ).toEqual([]);
});
