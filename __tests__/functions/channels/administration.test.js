import {
  backend,
  createScenario,
  expectRefusal,
  readChannelIds,
} from '../../support/channelScenario.js';

describe('authorization', () => {
  let scenario;

  beforeAll(async () => {
    scenario = await createScenario([
      'admin',
      'admin2',
      'member',
      'member2',
      'outsider',
    ]);
  });

  test.each([
    ['outsider', 'inviteToChannel', 'outsider'],
    ['outsider', 'updateChannel', 'member'],
    ['outsider', 'removeChannelMember', 'member'],
    ['outsider', 'deleteChannel', 'member'],
    ['member', 'updateChannel', 'member2'],
    ['member', 'rotateInviteCode', 'member2'],
    ['member', 'approveJoinRequest', 'outsider'],
    ['member', 'declineJoinRequest', 'outsider'],
    ['member', 'removeChannelMember', 'member2'],
    ['member', 'banChannelMember', 'outsider'],
    ['member', 'unbanChannelMember', 'outsider'],
    ['member', 'setChannelRole', 'member'],
    ['admin', 'removeChannelMember', 'admin2'],
    ['admin', 'banChannelMember', 'owner'],
    ['admin', 'setChannelRole', 'member'],
    ['admin', 'transferChannel', 'admin'],
    ['admin', 'deleteChannel', 'member'],
    ['owner', 'setChannelRole', 'owner'],
    ['owner', 'banChannelMember', 'owner'],
  ])('refuses %s calling %s on %s', async (actor, operationName, target) => {
    const call = scenario.callAs(
      scenario[actor],
      operationName,
      scenario[target],
      {role: 'admin'},
    );

    await expectRefusal(call, 'not-allowed');
  });
});

test('demotes an admin', async () => {
  const {owner, admin, callAs, readRole} = await createScenario(['admin']);

  await callAs(owner, 'setChannelRole', admin, {role: 'member'});

  expect(await readRole(admin)).toBe('member');
});

test.each([
  ['leaveChannel', 'member'],
  ['removeChannelMember', 'admin'],
  ['banChannelMember', 'admin'],
])('ends a membership once when %s is repeated', async (name, actorName) => {
  const {callAs, readChannel, readRole, ...users} = await createScenario([
    'admin',
    'member',
  ]);

  await callAs(users[actorName], name, users.member);
  await callAs(users[actorName], name, users.member);

  expect(await readRole(users.member)).toBeNull();
  expect(await readChannelIds(users.member)).toEqual([]);
  expect((await readChannel()).memberCount).toBe(2);
});

test('refuses a banned user until the ban is lifted', async () => {
  const {owner, member, code, callAs} = await createScenario(['member']);
  await callAs(owner, 'banChannelMember', member);
  await expectRefusal(
    member.call('joinChannel', {code}),
    'banned-from-channel',
  );
  await expectRefusal(
    callAs(owner, 'inviteToChannel', member),
    'invitee-banned',
  );

  await callAs(owner, 'unbanChannelMember', member);

  expect((await member.call('joinChannel', {code})).status).toBe('joined');
});

test('leaves no membership when a ban and a join are simultaneous', async () => {
  const {owner, outsider, code, callAs, readRole} = await createScenario([
    'outsider',
  ]);

  await Promise.allSettled([
    outsider.call('joinChannel', {code}),
    callAs(owner, 'banChannelMember', outsider),
  ]);

  expect(await readRole(outsider)).toBeNull();
});

test('makes the previous owner an admin on a repeated transfer', async () => {
  const {owner, member, callAs, readChannel, readRole} = await createScenario([
    'member',
  ]);

  await callAs(owner, 'transferChannel', member);
  await callAs(owner, 'transferChannel', member);

  expect(await readRole(owner)).toBe('admin');
  expect(await readRole(member)).toBe('owner');
  expect((await readChannel()).ownerId).toBe(member.userId);
});

test('has one owner after simultaneous transfers', async () => {
  const {owner, member, member2, channelId, callAs, readChannel} =
    await createScenario(['member', 'member2']);

  await Promise.allSettled([
    callAs(owner, 'transferChannel', member),
    callAs(owner, 'transferChannel', member2),
  ]);

  const members = await backend.readCollection(`channels/${channelId}/members`);
  expect(members.filter(({role}) => role === 'owner')).toMatchObject([
    {userId: (await readChannel()).ownerId},
  ]);
});
