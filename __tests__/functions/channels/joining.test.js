import {CODE_LOOKUP_LIMIT} from '../../../functions/src/domain/channels/joining.js';
import {suspendUser} from '../../../functions/src/domain/moderation/accounts.js';
import {
  backend,
  createScenario,
  expectRefusal,
  fillChannelList,
  push,
  readChannelIds,
} from '../../support/channelScenario.js';

afterEach(() => backend.clock.reset());

test('counts a member once when a join is delivered twice', async () => {
  const {outsider, channelId, code, readChannel} = await createScenario([
    'outsider',
  ]);

  await Promise.all([
    outsider.call('joinChannel', {code}),
    outsider.call('joinChannel', {code: code.toLowerCase()}),
  ]);

  expect((await readChannel()).memberCount).toBe(2);
  expect(await readChannelIds(outsider)).toEqual([channelId]);
});

test('joins a public channel by its id', async () => {
  const {outsider, callAs, readRole} = await createScenario(['outsider'], {
    type: 'public',
  });

  await callAs(outsider, 'joinChannel');

  expect(await readRole(outsider)).toBe('member');
});

test.each(['private', 'workplace'])(
  'refuses to join a %s channel by its id',
  async type => {
    const {outsider, callAs} = await createScenario(['outsider'], {type});

    await expectRefusal(callAs(outsider, 'joinChannel'), 'not-found');
  },
);

test('previews a channel without joining it', async () => {
  const {outsider, channelId, code} = await createScenario(['outsider']);

  const preview = await outsider.call('previewChannel', {code});

  expect(preview).toEqual({
    id: channelId,
    name: 'Crew',
    type: 'private',
    org: null,
    memberCount: 1,
  });
  expect(await readChannelIds(outsider)).toEqual([]);
});

test('refuses even a correct code until the guess limit resets', async () => {
  const {outsider, code} = await createScenario(['outsider']);
  backend.clock.setTime(Date.now());
  for (let count = 0; count < CODE_LOOKUP_LIMIT.maxCount; count += 1) {
    await expectRefusal(
      outsider.call('previewChannel', {code: '22222222'}),
      'invite-code-unknown',
    );
  }

  await expectRefusal(outsider.call('joinChannel', {code}), 'rate-limited');
  backend.clock.advance(CODE_LOOKUP_LIMIT.windowMs);
  expect((await outsider.call('joinChannel', {code})).status).toBe('joined');
});

test('accepts only the new code after a rotation', async () => {
  const {owner, outsider, code, callAs} = await createScenario(['outsider']);

  const {inviteCode} = await callAs(owner, 'rotateInviteCode');

  await expectRefusal(
    outsider.call('joinChannel', {code}),
    'invite-code-unknown',
  );
  expect(await outsider.call('joinChannel', {code: inviteCode})).toMatchObject({
    status: 'joined',
  });
});

describe('a request to join a workplace channel', () => {
  const createRequest = async (userNames = []) => {
    const scenario = await createScenario(['outsider', ...userNames], {
      type: 'workplace',
    });
    await scenario.outsider.call('joinChannel', {code: scenario.code});
    return scenario;
  };

  const countRequestNotifications = ({userId}) =>
    push.getSentPayloads(userId).filter(({link}) => link.endsWith('/requests'))
      .length;

  test('grants no membership by itself', async () => {
    const {outsider, readRole} = await createRequest();

    expect(await readRole(outsider)).toBeNull();
  });

  test('notifies the owner and the admins once', async () => {
    const {owner, admin, member, outsider, code} = await createRequest([
      'admin',
      'member',
    ]);

    await outsider.call('joinChannel', {code});

    expect([owner, admin, member].map(countRequestNotifications)).toEqual([
      1, 1, 0,
    ]);
  });

  test('does not notify an admin who has blocked the requester', async () => {
    const {owner, admin, outsider, code} = await createScenario(
      ['admin', 'outsider'],
      {type: 'workplace'},
    );
    await admin.call('blockUser', {userId: outsider.userId});

    await outsider.call('joinChannel', {code});

    expect([owner, admin].map(countRequestNotifications)).toEqual([1, 0]);
  });

  test('cannot be approved for a suspended requester', async () => {
    const {owner, outsider, callAs} = await createRequest();
    await suspendUser(backend.context, outsider.userId);

    const approval = callAs(owner, 'approveJoinRequest', outsider);

    await expectRefusal(approval, 'requester-suspended');
  });

  test('adds and notifies the requester once on a repeated approval', async () => {
    const {owner, outsider, channelId, callAs, readRole} =
      await createRequest();

    await callAs(owner, 'approveJoinRequest', outsider);
    await callAs(owner, 'approveJoinRequest', outsider);

    expect(await readRole(outsider)).toBe('member');
    expect(push.getSentPayloads(outsider.userId)).toMatchObject([
      {link: `channels/${channelId}`},
    ]);
  });

  test.each([
    ['cancelJoinRequest', 'outsider'],
    ['declineJoinRequest', 'owner'],
    ['banChannelMember', 'owner'],
  ])('cannot be approved after %s', async (operationName, actorName) => {
    const scenario = await createRequest();
    const {owner, outsider, callAs} = scenario;

    await callAs(scenario[actorName], operationName, outsider);

    await expectRefusal(
      callAs(owner, 'approveJoinRequest', outsider),
      'not-found',
    );
  });

  test('cannot be approved beyond the requester’s plan', async () => {
    const {owner, outsider, callAs} = await createRequest();
    await fillChannelList(outsider, 10);

    const approval = callAs(owner, 'approveJoinRequest', outsider);

    await expectRefusal(approval, 'requester-at-channel-limit');
  });
});
