import {jest} from '@jest/globals';
import controller from '../../../functions/src/controllers/channels.js';
import {
  backend,
  createScenario,
  expectRefusal,
} from '../../support/channelScenario.js';

const COLLECTION_NAMES = [
  'channels',
  'channelBans',
  'channelCodes',
  'channelDeletions',
  'channelInvitations',
  'channelLists',
  'channelRequests',
  'members',
];

/** Returns the paths of the documents whose path or fields contain id. */
const findReferences = async id => {
  const snapshots = await Promise.all(
    COLLECTION_NAMES.map(name => backend.db.collectionGroup(name).get()),
  );
  return snapshots
    .flatMap(({docs}) => docs)
    .filter(doc => JSON.stringify([doc.ref.path, doc.data()]).includes(id))
    .map(doc => doc.ref.path);
};

const createPopulatedChannel = async () => {
  const scenario = await createScenario(
    ['member', 'invitee', 'requester', 'banned'],
    {type: 'workplace'},
  );
  const {owner, invitee, requester, banned, code, callAs} = scenario;
  await callAs(owner, 'inviteToChannel', invitee);
  await callAs(owner, 'banChannelMember', banned);
  await requester.call('joinChannel', {code});
  return scenario;
};

test('leaves no reference to a channel that is deleted twice', async () => {
  const {owner, channelId, callAs} = await createPopulatedChannel();

  await callAs(owner, 'deleteChannel');
  await callAs(owner, 'deleteChannel');

  expect(await findReferences(channelId)).toEqual([]);
});

describe('an interrupted deletion', () => {
  const interruptDeletion = async () => {
    const scenario = await createScenario(['outsider']);
    jest
      .spyOn(backend.db, 'recursiveDelete')
      .mockRejectedValueOnce({code: 'unavailable'});
    await expectRefusal(
      scenario.callAs(scenario.owner, 'deleteChannel'),
      'unavailable',
    );
    return scenario;
  };

  test('already refuses joins', async () => {
    const {outsider, code} = await interruptDeletion();

    await expectRefusal(
      outsider.call('joinChannel', {code}),
      'invite-code-unknown',
    );
  });

  test('is completed by two simultaneous runs of the schedule', async () => {
    const {channelId} = await interruptDeletion();
    const {handler} = controller.schedules.resumeChannelDeletions;

    await Promise.all([handler(backend.context), handler(backend.context)]);

    expect(await findReferences(channelId)).toEqual([]);
  });
});

test.each([
  ['admin', ['member', 'admin', 'admin2']],
  ['member', ['member', 'member2']],
])(
  'makes the oldest %s the owner when the owner leaves',
  async (successorName, userNames) => {
    const {callAs, readChannel, readRole, ...users} =
      await createScenario(userNames);

    await callAs(users.owner, 'leaveChannel');

    expect(await readRole(users[successorName])).toBe('owner');
    expect((await readChannel()).ownerId).toBe(users[successorName].userId);
  },
);

test('deletes a channel when its last member leaves', async () => {
  const {owner, channelId, callAs} = await createScenario([]);

  await callAs(owner, 'leaveChannel');

  expect(await findReferences(channelId)).toEqual([]);
  expect(
    await backend.db.doc(`channels/${channelId}`).listCollections(),
  ).toEqual([]);
});

describe('a repeated account deletion', () => {
  let scenario;

  beforeAll(async () => {
    scenario = await createPopulatedChannel();
  });

  test.each(['invitee', 'requester', 'banned', 'owner', 'member'])(
    'leaves no reference to the %s user',
    async userName => {
      const {userId} = scenario[userName];

      await controller.deleteUserData(backend.context, userId);
      await controller.deleteUserData(backend.context, userId);

      expect(await findReferences(userId)).toEqual([]);
    },
  );
});
