import {expect, test} from '../../support/phones.js';
import {
  expectFloorFree,
  expectLiveAudioEnded,
  openRadioPair,
  startTalkingTo,
  stopTalking,
  waitForClipPlayed,
  waitForClips,
  waitForLiveListeners,
  waitForNextEvent,
  waitForOneSecondOnAir,
} from '../../support/radio.js';

test('restores live audio after each network change of either phone', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya} = await openRadioPair({backend, openPhone});
  const changes = [
    {phones: [alex], networkType: 'cellular'},
    {phones: [maya], networkType: 'cellular'},
    {phones: [alex, maya], networkType: 'wifi'},
  ];

  for (const {phones, networkType} of changes) {
    await Promise.all(phones.map(phone => phone.setDevice({networkType})));
    await startTalkingTo(alex, maya);
    await stopTalking(alex);
    await expectLiveAudioEnded(maya);
  }

  expect(await maya.page.evaluate(() => window.openConnections.size)).toBe(1);
});

test('resumes a transmission that was cut, then plays it whole from its clip', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await startTalkingTo(alex, maya);

  await maya.setDevice({isOnline: false});
  await expectLiveAudioEnded(maya);
  await waitForNextEvent(maya, 'liveAudioStarted', {}, () =>
    maya.setDevice({isOnline: true}),
  );
  await stopTalking(alex);

  const [clip] = await waitForClips(backend, channelId, 1);
  await waitForClipPlayed(maya, clip);
});

test('frees the floor of a speaker who vanishes', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await startTalkingTo(alex, maya);
  await waitForOneSecondOnAir(alex);

  await alex.setDevice({isOnline: false});

  await expectFloorFree(backend, channelId);
  await expect(maya.getButton('Hold to talk')).toBeVisible();
  await alex.setDevice({isOnline: true});
  const [clip] = await waitForClips(backend, channelId, 1);
  await waitForClipPlayed(maya, clip);
  await waitForLiveListeners(maya);
});
