import {sendDemoClip} from '../../../dev/seed/clips.js';
import {MEGABYTE} from '../../../functions/shared/plans.js';
import {
  CLIP_RETENTION_MS,
  deleteExpiredClips,
  deleteUserRadioData,
} from '../../../functions/src/domain/radio/cleanup.js';
import {updateFloor} from '../../../functions/src/domain/radio/floor.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createChannelWithMember} from '../../support/channels.js';

const backend = createIsolatedBackend();
const {context} = backend;

const readClips = channelId =>
  backend.readCollection(`channels/${channelId}/voiceClips`);

const sendClip = (user, channelId) =>
  sendDemoClip(context, user, {channelId, durationMs: 320});

/** Returns a channel whose member has spoken, with the input of their clip. */
const createChannelWithGrant = async ({
  sizeBytes = 5,
  contentType = 'audio/mp4',
} = {}) => {
  const channel = await createChannelWithMember(backend);
  const {channelId, member} = channel;
  const {transmissionId} = await updateFloor(context, member.userId, {
    action: 'request',
    channelId,
  });
  const audioUrl = await member.upload(Buffer.alloc(sizeBytes), contentType);
  const input = {
    channelId,
    transmissionId,
    audioUrl,
    durationMs: 900,
    waveform: [40],
  };
  return {...channel, input};
};

beforeEach(() => backend.clock.setTime(Date.now()));

test('dates a delayed clip by its grant', async () => {
  const {channelId, member, input} = await createChannelWithGrant();
  const startedAt = backend.clock.now();
  backend.clock.advance(90000);

  await member.call('createClip', input);

  expect(await readClips(channelId)).toMatchObject([
    {
      id: input.transmissionId,
      speakerId: member.userId,
      startedAt,
      createdAt: startedAt + 90000,
    },
  ]);
});

test('changes nothing when a clip is delivered twice', async () => {
  const {channelId, member, input} = await createChannelWithGrant();
  await member.call('createClip', input);
  const clips = await readClips(channelId);
  backend.clock.advance(1000);

  await member.call('createClip', input);

  expect(await readClips(channelId)).toEqual(clips);
});

test('refuses a clip for the transmission of another member', async () => {
  const {owner, input} = await createChannelWithGrant();
  const audioUrl = await owner.upload(Buffer.from('audio'), 'audio/mp4');

  const request = owner.call('createClip', {...input, audioUrl});

  await expect(request).rejects.toMatchObject({code: 'not-allowed'});
});

test('refuses the clip of a speaker who has left', async () => {
  const {channelId, member, input} = await createChannelWithGrant();
  await member.call('leaveChannel', {channelId});

  await expect(member.call('createClip', input)).rejects.toMatchObject({
    code: 'not-allowed',
  });
});

test.each([
  [{contentType: 'image/png'}, 'media-unavailable'],
  [{sizeBytes: 2 * MEGABYTE + 1}, 'invalid-input'],
])('refuses an upload with %j', async (upload, code) => {
  const {member, input} = await createChannelWithGrant(upload);

  await expect(member.call('createClip', input)).rejects.toMatchObject({code});
});

test('deletes a clip and its audio after 30 days', async () => {
  const {channelId, owner} = await createChannelWithMember(backend);
  const expiredClip = await sendClip(owner, channelId);
  backend.clock.advance(1);
  const retainedClip = await sendClip(owner, channelId);
  backend.clock.advance(CLIP_RETENTION_MS);

  await Promise.all([1, 2].map(() => deleteExpiredClips(context)));

  expect(await readClips(channelId)).toMatchObject([
    {id: retainedClip.transmissionId},
  ]);
  expect((await fetch(expiredClip.audioUrl)).status).toBe(404);
});

test('deletes only the clips of a deleted account, also when repeated', async () => {
  const {channelId, owner, member} = await createChannelWithMember(backend);
  await sendClip(owner, channelId);
  const {audioUrl} = await sendClip(member, channelId);

  await deleteUserRadioData(context, member.userId);
  await deleteUserRadioData(context, member.userId);

  expect(await readClips(channelId)).toMatchObject([{speakerId: owner.userId}]);
  expect((await fetch(audioUrl)).status).toBe(404);
});

test('deletes the audio of a deleted channel', async () => {
  const {channelId, owner} = await createChannelWithMember(backend);
  const {audioUrl} = await sendClip(owner, channelId);

  await owner.call('deleteChannel', {channelId});

  expect((await fetch(audioUrl)).status).toBe(404);
  expect(
    await backend.db.doc(`channels/${channelId}`).listCollections(),
  ).toEqual([]);
});
