import {MINUTE_MS} from '../../functions/shared/time.js';
import {updateFloor} from '../../functions/src/domain/radio/floor.js';
import {createDemoAudio} from './audio.js';

const CLIP_INTERVAL_MS = 3 * MINUTE_MS;
const DURATIONS_MS = [6000, 3000, 9000, 4000, 2000];

/** Makes speaker transmit without live audio, and returns the clip's fields. */
export const sendDemoClip = async (context, speaker, {channelId, ...audio}) => {
  const {body, contentType, ...measurements} = createDemoAudio(audio);
  const sendAction = input =>
    updateFloor(context, speaker.userId, {channelId, ...input});
  const {transmissionId} = await sendAction({action: 'request'});
  await sendAction({action: 'release', transmissionId});
  const audioUrl = await speaker.upload(body, contentType);
  const clip = {channelId, transmissionId, audioUrl, ...measurements};
  await speaker.call('createClip', clip);
  return clip;
};

/** Adds past clips, of which every member has heard all but unreadCount. */
export const seedClips = async (
  context,
  {channelId, speakers, clipCount, unreadCount = 0},
) => {
  const {db, clock} = context;
  const nowMs = Date.now();
  const getClipTimeMs = index => nowMs - (index + 0.5) * CLIP_INTERVAL_MS;

  for (let index = clipCount - 1; index >= 0; index -= 1) {
    clock.setTime(getClipTimeMs(index));
    await sendDemoClip(context, speakers[index % speakers.length], {
      channelId,
      durationMs: DURATIONS_MS[index % DURATIONS_MS.length],
      seed: index + 1,
    });
  }
  clock.reset();

  const members = await db.collection(`channels/${channelId}/members`).get();
  const heardThroughAt = new Date(getClipTimeMs(unreadCount));
  await Promise.all(
    members.docs.map(({id}) =>
      db.doc(`channels/${channelId}/cursors/${id}`).set({heardThroughAt}),
    ),
  );
};
