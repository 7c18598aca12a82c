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

describe('a form that is edited after a lost response', () => {
  const ORIGINAL = {requestId: 'request', submittedAtMs: 1, type: 'public'};
  const EDITS = {name: 'Gate', type: 'workplace', videoEnabled: true};
  const EDITED = {...ORIGINAL, ...EDITS, submittedAtMs: 2};

  test.each([
    ['in order', ORIGINAL, EDITED],
    ['out of order', EDITED, ORIGINAL],
  ])('yields one edited channel from requests %s', async (_, first, second) => {
    const {owner, channelId, code, readChannel} = await createScenario(
      [],
      first,
    );

    const response = await createChannel(owner, second);

    expect(response).toEqual({channelId, inviteCode: code});
    expect(await readChannelIds(owner)).toEqual([channelId]);
    expect(await readChannel()).toMatchObject({...EDITS, org: 'Harbor Fest'});
  });

  test('removes the search keys of a channel that is no longer public', async () => {
    const {owner, readChannel} = await createScenario([], ORIGINAL);

    await createChannel(owner, EDITED);

    expect((await readChannel()).searchKeys).toEqual({});
  });

  test('cannot change the type after another user has joined', async () => {
    const {owner} = await createScenario(['member'], ORIGINAL);

    await expectRefusal(createChannel(owner, EDITED), 'channel-type-locked');
  });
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
