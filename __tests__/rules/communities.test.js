import {limit} from 'firebase/firestore';
import {setUpRulesSuite} from '../support/rulesClient.js';

const DOCUMENTS = {
  'communities/garden': {ownerId: 'owner', memberCount: 2},
  'communities/garden/members/owner': {role: 'owner'},
  'communities/garden/members/member': {role: 'member'},
  'communities/garden/communityBans/outsider': {},
  'users/member/communityMemberships/garden': {},
  'communityDeletions/garden': {},
};
const USER_IDS = ['owner', 'member', 'outsider', null];

const {getClient} = setUpRulesSuite('communities.rules', DOCUMENTS);

const findAllowedUserIds = async sendRequest => {
  const outcomes = await Promise.all(USER_IDS.map(getClient).map(sendRequest));
  return USER_IDS.filter((_, index) => outcomes[index] === 'allowed');
};

test.each([
  ['communities', ['owner', 'member', 'outsider']],
  ['communities/garden/members', ['owner', 'member']],
  ['communities/garden/communityBans', ['owner']],
  ['users/member/communityMemberships', ['member']],
])('only the expected users list %s', async (path, expectedUserIds) => {
  expect(
    await findAllowedUserIds(client => client.listCollection(path, limit(50))),
  ).toEqual(expectedUserIds);
});

test('every signed-in user reads a community', async () => {
  expect(
    await findAllowedUserIds(client =>
      client.getDocument('communities/garden'),
    ),
  ).toEqual(['owner', 'member', 'outsider']);
});

test('denies an unbounded list of communities', async () => {
  expect(await getClient('owner').listCollection('communities')).toBe('denied');
});

test.each(Object.keys(DOCUMENTS))('no client writes %s', async path => {
  expect(
    await findAllowedUserIds(client => client.setDocument(path, {})),
  ).toEqual([]);
});
