import {getSearchKeys} from '../../../functions/shared/search.js';
import {createChannel} from '../../support/channels.js';
import {
  backend,
  createScenario,
  expectRefusal,
  fillChannelList,
  readChannelIds,
} from '../../support/channelScenario.js';

test('creates a private channel with an owner and a code', async () => {
  const {owner, readChannel, readRole} = await createScenario([], {
    name: '  Crew ',
  });

  expect(await readChannel()).toMatchObject({
    name: 'Crew',
    org: null,
    ownerId: owner.userId,
    memberCount: 1,
    inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    searchKeys: expect.not.objectContaining(getSearchKeys(['Crew'])),
  });
  expect(await readRole(owner)).toBe('owner');
});

test('creates one channel for a request that is delivered twice', async () => {
  const user = await backend.createUser();

  const [first, second] = await Promise.all([
    createChannel(user, {requestId: 'request'}),
    createChannel(user, {requestId: 'request'}),
  ]);

  expect(second).toEqual(first);
  expect(await readChannelIds(user)).toEqual([first.channelId]);
});

test.each([{type: 'secret'}, {name: ''}, {type: 'workplace', org: ' '}])(
  'refuses the fields %j',
  async fields => {
    const user = await backend.createUser();

    await expectRefusal(createChannel(user, fields), 'invalid-input');
  },
);

test.each([
  ['free', 10, true],
  ['plus', 100, false],
])(
  'limits the %s plan to %i channels',
  async (plan, maxChannelCount, canUpgrade) => {
    const user = await backend.createUser({plan});
    await fillChannelList(user, maxChannelCount - 1);
    await createChannel(user);

    await expect(createChannel(user)).rejects.toMatchObject({
      code: 'channel-limit-reached',
      details: {maxChannelCount, canUpgrade},
    });
  },
);

test('keeps the plan limit under simultaneous creations and joins', async () => {
  const {outsider, code} = await createScenario(['outsider']);
  const {code: otherCode} = await createScenario([]);
  await fillChannelList(outsider, 9);

  const results = await Promise.allSettled([
    createChannel(outsider),
    createChannel(outsider),
    outsider.call('joinChannel', {code}),
    outsider.call('joinChannel', {code: otherCode}),
  ]);

  expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual(
    Array(3).fill('channel-limit-reached'),
  );
  expect(await readChannelIds(outsider)).toHaveLength(10);
});

test('indexes a public channel under its new name', async () => {
  const {owner, channelId, readChannel} = await createScenario([], {
    type: 'public',
  });

  await owner.call('updateChannel', {channelId, name: 'Trail Riders'});

  expect(await readChannel()).toMatchObject({
    name: 'Trail Riders',
    searchKeys: getSearchKeys(['Trail Riders']),
  });
});

test('switches video without changing the names', async () => {
  const {owner, channelId, readChannel} = await createScenario([], {
    type: 'workplace',
  });

  await owner.call('updateChannel', {channelId, videoEnabled: true});

  expect(await readChannel()).toMatchObject({
    name: 'Crew',
    org: 'Harbor Fest',
    videoEnabled: true,
  });
});
