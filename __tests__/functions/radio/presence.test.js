import {jest} from '@jest/globals';
import {PRESENCE_TIMEOUT_MS} from '../../../functions/shared/radio.js';
import {
  deleteStaleSignals,
  deleteUserRadioData,
  SIGNAL_RETENTION_MS,
} from '../../../functions/src/domain/radio/cleanup.js';
import {
  deleteStalePresence,
  updatePresence,
} from '../../../functions/src/domain/radio/presence.js';
import {runPendingRecountJobs} from '../../../functions/src/domain/radio/presenceSummary.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {
  createChannel,
  createChannelWithMember,
} from '../../support/channels.js';

const backend = createIsolatedBackend();

const setChannels = (user, channelIds) =>
  user.call('updatePresence', {channelIds});

const readSummary = channelId =>
  backend.readDocument(`channels/${channelId}/state/presence`);

const createOnlineChannel = async () => {
  const channel = await createChannelWithMember(backend);
  for (const user of [channel.member, channel.owner]) {
    backend.clock.advance(1000);
    await setChannels(user, [channel.channelId]);
  }
  return channel;
};

const expectOnline = async (channelId, users) =>
  expect(await readSummary(channelId)).toMatchObject({
    onlineCount: users.length,
    liveMemberIds: users.map(({userId}) => userId),
  });

test('lists members in the order in which they came online', async () => {
  const {channelId, owner, member} = await createOnlineChannel();

  await expectOnline(channelId, [member, owner]);
});

test('leaves the summary untouched when nobody comes or goes', async () => {
  const {channelId, member} = await createOnlineChannel();
  const summary = await readSummary(channelId);

  await setChannels(member, [channelId]);

  expect(await readSummary(channelId)).toEqual(summary);
});

test('ignores a channel that the user is not a member of', async () => {
  const {channelId, owner, member} = await createOnlineChannel();

  await setChannels(await backend.createUser(), [channelId]);

  await expectOnline(channelId, [member, owner]);
});

test('ignores a member who is removed while they come online', async () => {
  const {channelId, owner, member} = await createChannelWithMember(backend);
  const batch = backend.db.batch();
  jest.spyOn(backend.db, 'batch').mockReturnValueOnce(batch);
  jest.spyOn(batch, 'commit').mockImplementationOnce(async () => {
    await owner.call('removeChannelMember', {
      channelId,
      memberId: member.userId,
    });
    return batch.commit();
  });

  await updatePresence(backend.context, member.userId, {
    channelIds: [channelId],
  });

  expect(
    await backend.readCollection(`channels/${channelId}/listeners`),
  ).toEqual([]);
});

test('counts 27 simultaneous arrivals, of whom 25 are live', async () => {
  const users = await Promise.all(
    Array.from({length: 27}, () => backend.createUser()),
  );
  const {channelId} = await createChannel(users[0], {members: users.slice(1)});

  await Promise.all(users.map(user => setChannels(user, [channelId])));

  const {onlineCount, liveMemberIds} = await readSummary(channelId);
  expect([onlineCount, liveMemberIds.length]).toEqual([27, 25]);
});

test.each([
  ['stops listening', ({member}) => setChannels(member, [])],
  ['leaves', ({member, channelId}) => member.call('leaveChannel', {channelId})],
  [
    'is deleted',
    ({member}) => deleteUserRadioData(backend.context, member.userId),
  ],
])('removes a member who %s', async (_, removeMember) => {
  const channel = await createOnlineChannel();

  await removeMember(channel);

  await expectOnline(channel.channelId, [channel.owner]);
});

test('removes only the members whose heartbeat has timed out', async () => {
  const {channelId, owner, member} = await createOnlineChannel();
  backend.clock.advance(PRESENCE_TIMEOUT_MS);

  await Promise.all([1, 2].map(() => deleteStalePresence(backend.context)));

  await expectOnline(channelId, [owner]);
  expect(await backend.readDocument(`presence/${member.userId}`)).toBeNull();
});

test('completes a recount that failed after a member went offline', async () => {
  const {channelId, owner, member} = await createOnlineChannel();
  const [presenceBatch, summaryBatch] = [1, 2].map(() => backend.db.batch());
  jest
    .spyOn(summaryBatch, 'commit')
    .mockRejectedValue(new Error('Unavailable'));
  jest
    .spyOn(backend.db, 'batch')
    .mockReturnValueOnce(presenceBatch)
    .mockReturnValueOnce(summaryBatch);
  await expect(
    updatePresence(backend.context, member.userId, {channelIds: []}),
  ).rejects.toThrow('Unavailable');

  await runPendingRecountJobs(backend.context);

  await expectOnline(channelId, [owner]);
});

test('leaves no job after a successful recount', async () => {
  await createOnlineChannel();

  expect(await backend.readCollection('recountJobs')).toEqual([]);
});

test('deletes only stale signals', async () => {
  for (const id of ['stale', 'recent']) {
    backend.clock.advance(1);
    await backend.db
      .doc(`users/sam/signals/${id}`)
      .set({updatedAt: new Date(backend.clock.now())});
  }
  backend.clock.advance(SIGNAL_RETENTION_MS);

  await Promise.all([1, 2].map(() => deleteStaleSignals(backend.context)));

  expect(await backend.readCollection('users/sam/signals')).toMatchObject([
    {id: 'recent'},
  ]);
});
