import {
  backend,
  createScenario,
  expectRefusal,
  push,
} from '../../support/channelScenario.js';

const createInvitation = async () => {
  const scenario = await createScenario(['member', 'outsider']);
  await scenario.callAs(scenario.member, 'inviteToChannel', scenario.outsider);
  return scenario;
};

test('grants no membership before the invitee accepts', async () => {
  const {outsider, readRole} = await createInvitation();

  expect(await readRole(outsider)).toBeNull();
});

test('notifies the invitee once of a repeated invitation', async () => {
  const {member, outsider, callAs} = await createInvitation();

  await callAs(member, 'inviteToChannel', outsider);

  expect(push.getSentPayloads(outsider.userId)).toMatchObject([
    {title: 'Crew', link: 'invitations', senderId: member.userId},
  ]);
});

test('adds the invitee once on a repeated acceptance', async () => {
  const {outsider, callAs, readChannel} = await createInvitation();

  await callAs(outsider, 'acceptChannelInvitation');
  await callAs(outsider, 'acceptChannelInvitation');

  expect((await readChannel()).memberCount).toBe(3);
});

test.each([
  ['it is declined', 'outsider', 'declineChannelInvitation', 'outsider'],
  ['its sender is removed', 'owner', 'removeChannelMember', 'member'],
  ['the invitee is banned', 'owner', 'banChannelMember', 'outsider'],
])(
  'refuses an invitation after %s',
  async (_, actorName, operationName, targetName) => {
    const {callAs, ...users} = await createInvitation();

    await callAs(users[actorName], operationName, users[targetName]);

    await expectRefusal(
      callAs(users.outsider, 'acceptChannelInvitation'),
      'channel-invitation-invalid',
    );
  },
);

test('replaces an invitation whose sender has left', async () => {
  const {owner, member, outsider, callAs, readRole} = await createInvitation();
  await callAs(member, 'leaveChannel');

  await callAs(owner, 'inviteToChannel', outsider);
  await callAs(outsider, 'acceptChannelInvitation');

  expect(await readRole(outsider)).toBe('member');
});

test('refuses an invitation from a workplace member who is no admin', async () => {
  const {member, outsider, callAs} = await createScenario(
    ['member', 'outsider'],
    {type: 'workplace'},
  );

  await expectRefusal(
    callAs(member, 'inviteToChannel', outsider),
    'not-allowed',
  );
});

test('refuses to invite a member', async () => {
  const {owner, member, callAs} = await createScenario(['member']);

  await expectRefusal(
    callAs(owner, 'inviteToChannel', member),
    'invitee-is-member',
  );
});

test('refuses to invite a user who has blocked the sender', async () => {
  const {owner, outsider, callAs} = await createScenario(['outsider']);
  await outsider.call('blockUser', {userId: owner.userId});

  await expectRefusal(
    callAs(owner, 'inviteToChannel', outsider),
    'user-unreachable',
  );
});

test('replaces an invitation whose sender the invitee has blocked', async () => {
  const {owner, member, outsider, channelId, callAs} = await createInvitation();
  await outsider.call('blockUser', {userId: member.userId});

  await callAs(owner, 'inviteToChannel', outsider);

  expect(
    await backend.readDocument(
      `channelInvitations/${channelId}_${outsider.userId}`,
    ),
  ).toMatchObject({inviterId: owner.userId});
});
