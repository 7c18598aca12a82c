import {createChannelWithMember} from './channels.js';
import {expect} from './phones.js';

export const getEventCount = async (phone, type, fields = {}) =>
  (await phone.getEvents(type)).filter(event =>
    Object.entries(fields).every(([name, value]) => event[name] === value),
  ).length;

/** Resolves with the count-th event of type that has the values of fields. */
export const waitForEvent = async (
  phone,
  type,
  {count = 1, ...fields} = {},
) => {
  const handle = await phone.page.waitForFunction(
    ([eventType, entries, index]) =>
      window.device
        .getEvents(eventType)
        .filter(event =>
          entries.every(([name, value]) => event[name] === value),
        )[index],
    [type, Object.entries(fields), count - 1],
    {polling: 20},
  );
  return handle.jsonValue().finally(() => handle.dispose());
};

/** Runs performAction, and resolves with the next matching event. */
export const waitForNextEvent = async (phone, type, fields, performAction) => {
  const count = (await getEventCount(phone, type, fields)) + 1;
  await performAction();
  return waitForEvent(phone, type, {...fields, count});
};

export const openChannel = async (phone, channelId) => {
  await phone.openLink(`channels/${channelId}`);
  await phone.getButton('Invite people').waitFor();
};

export const waitForLiveListeners = (phone, count = 1) =>
  phone.getText(new RegExp(`^${count} \\w+ will hear you live`)).waitFor();

/**
 * Opens a new channel on two phones, and waits until they hear each other live
 * unless deviceState blocks that. Returns `{alex, maya, owner, member, channelId}`.
 */
export const openRadioPair = async (
  {backend, openPhone},
  {deviceState, ...channelFields} = {},
) => {
  const channel = await createChannelWithMember(backend, channelFields);
  // In turn, because the emulator can deliver simultaneous writes out of order.
  const phones = [];
  for (const user of [channel.owner, channel.member]) {
    const phone = await openPhone(user, deviceState);
    phones.push(phone);
    await openChannel(phone, channel.channelId);
    await phone.getText(new RegExp(`${phones.length} online$`)).waitFor();
  }
  if (!deviceState?.isWebRtcBlocked) {
    await Promise.all(phones.map(phone => waitForLiveListeners(phone)));
  }
  return {...channel, alex: phones[0], maya: phones[1]};
};

/** Holds a talk button, and resolves with the event of the permit tone. */
export const startTalking = async (phone, buttonName = 'Hold to talk') => {
  await phone.getButton(buttonName).hover();
  return waitForNextEvent(phone, 'tonePlayed', {name: 'granted'}, () =>
    phone.page.mouse.down(),
  );
};

/** Releases the talk button, and resolves with the event of the end tone. */
export const stopTalking = phone =>
  waitForNextEvent(phone, 'tonePlayed', {name: 'ended'}, () =>
    phone.page.mouse.up(),
  );

/** Holds the talk button of speaker until listener plays the live audio. */
export const startTalkingTo = (speaker, listener, buttonName) =>
  waitForNextEvent(listener, 'liveAudioStarted', {}, () =>
    startTalking(speaker, buttonName),
  );

export const waitForOneSecondOnAir = phone =>
  expect(phone.getButton('Release to finish')).toContainText(/0:(?!00)\d\d/);

/** A slow machine can leave a shorter recording without audio. */
export const talkForOneSecond = async phone => {
  await startTalking(phone);
  await waitForOneSecondOnAir(phone);
  await stopTalking(phone);
};

const expectEqualEventCounts = (phone, startType, endType) =>
  expect
    .poll(
      async () =>
        (await getEventCount(phone, startType)) -
        (await getEventCount(phone, endType)),
    )
    .toBe(0);

export const expectMicrophoneClosed = phone =>
  expectEqualEventCounts(phone, 'microphoneOpened', 'microphoneClosed');

export const expectLiveAudioEnded = phone =>
  expectEqualEventCounts(phone, 'liveAudioStarted', 'liveAudioEnded');

export const expectFloorFree = async (backend, channelId) => {
  for (const path of ['locks/floor', 'state/floor']) {
    await expect
      .poll(() => backend.readDocument(`channels/${channelId}/${path}`))
      .toBeNull();
  }
};

/** Resolves with the channel's clips, oldest first, once there are count. */
export const waitForClips = async (backend, channelId, count) => {
  const readClips = () =>
    backend.readCollection(`channels/${channelId}/voiceClips`);
  await expect.poll(readClips).toHaveLength(count);
  return (await readClips()).sort((a, b) => a.startedAt - b.startedAt);
};

export const waitForClipPlayed = (phone, {audioUrl}) =>
  waitForEvent(phone, 'playbackFinished', {uri: audioUrl, outcome: 'ended'});

export const getPlayedUrls = async phone =>
  (await phone.getEvents('playbackStarted')).map(({uri}) => uri);
