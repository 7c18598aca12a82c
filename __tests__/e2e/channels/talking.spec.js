import {sendDemoClip} from '../../../dev/seed/clips.js';
import {expect, test} from '../../support/phones.js';
import {
  expectFloorFree,
  expectMicrophoneClosed,
  getEventCount,
  getPlayedUrls,
  openChannel,
  openRadioPair,
  startTalking,
  startTalkingTo,
  stopTalking,
  talkForOneSecond,
  waitForClipPlayed,
  waitForClips,
  waitForEvent,
  waitForLiveListeners,
  waitForOneSecondOnAir,
} from '../../support/radio.js';

/** Restarts the app with every Firestore snapshot arriving delayMs late. */
const delaySnapshots = async (phone, delayMs) => {
  await phone.page.addInitScript(timeoutMs => {
    const {fetch} = window;
    const waitForDelay = () =>
      new Promise(resolve => setTimeout(resolve, timeoutMs));
    const transformer = {
      transform: (chunk, controller) => {
        // The SDK can cancel the stream during the delay.
        waitForDelay()
          .then(() => controller.enqueue(chunk))
          .catch(() => {});
      },
      flush: waitForDelay,
    };
    window.fetch = async (...args) => {
      const response = await fetch(...args);
      return /Listen\/channel.*RID=rpc/.test(response.url)
        ? new Response(
            response.body.pipeThrough(new TransformStream(transformer)),
            response,
          )
        : response;
    };
  }, delayMs);
  await phone.restartApp();
};

const measureAudibleMs = (phone, url) =>
  phone.page.evaluate(async audioUrl => {
    const bytes = await (await fetch(audioUrl)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(
      bytes,
    );
    const audibleFrames = new Set();
    audio.getChannelData(0).forEach((sample, index) => {
      if (Math.abs(sample) > 0.01) {
        audibleFrames.add(Math.floor(index / 80));
      }
    });
    return audibleFrames.size * 10;
  }, url);

test(
  'plays the speaker to a listener, who sees their ring and gets "Busy"',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const {alex, maya} = await openRadioPair({backend, openPhone});

    await startTalking(alex);

    await expect(maya.getByRole('img', 'Alex, talking')).toBeVisible();
    await waitForEvent(maya, 'liveAudioStarted', {volume: 1});
    await maya.getButton('Busy').click();
    await waitForEvent(maya, 'haptic', {kind: 'error'});
    await waitForEvent(maya, 'tonePlayed', {name: 'busy'});
    expect(await getEventCount(maya, 'microphoneOpened')).toBe(0);
  },
);

test(
  'ends a transmission that is held past 60 s and frees the floor',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    test.slow();
    const {alex, maya, channelId} = await openRadioPair({backend, openPhone});

    await startTalkingTo(alex, maya);

    await expect
      .poll(() => getEventCount(alex, 'microphoneClosed'), {timeout: 80000})
      .toBeGreaterThan(0);
    await expect(alex.getButton('Hold to talk')).toBeVisible();
    await expectMicrophoneClosed(alex);
    await expectFloorFree(backend, channelId);
    const [clip] = await waitForClips(backend, channelId, 1);
    expect(clip.durationMs).toBeGreaterThan(55000);
    const tones = await alex.getEvents('tonePlayed');
    expect(tones.map(({name}) => name)).toEqual([
      'granted',
      'warning',
      'ended',
    ]);
    // The tones are the evidence, because the clip's duration is capped at 60 s.
    expect(tones[2].timeMs - tones[0].timeMs).toBeLessThan(65000);
    await startTalkingTo(maya, alex);
  },
);

test('delivers speech whole, live and in the clip, when the floor is 150 ms late', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await delaySnapshots(maya, 150);
  await openChannel(maya, channelId);
  await Promise.all([alex, maya].map(phone => waitForLiveListeners(phone)));
  await alex.page.evaluate(() =>
    addEventListener('pointerup', () => window.device.emitEvent('released')),
  );

  const permitTone = await startTalking(alex);
  await waitForOneSecondOnAir(alex);
  await stopTalking(alex);

  const spokenMs =
    (await waitForEvent(alex, 'released')).timeMs - permitTone.timeMs;
  await expect
    .poll(async () =>
      (await maya.getEvents('liveAudioEnded')).reduce(
        (sum, {audibleMs}) => sum + audibleMs,
        0,
      ),
    )
    .toBeGreaterThanOrEqual(spokenMs);
  const [clip] = await waitForClips(backend, channelId, 1);
  expect(await measureAudibleMs(maya, clip.audioUrl)).toBeGreaterThanOrEqual(
    spokenMs,
  );
});

test('does not play the clip of speech that was heard live', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, owner, channelId} = await openRadioPair({
    backend,
    openPhone,
  });
  await startTalkingTo(alex, maya);
  await stopTalking(alex);
  await waitForClips(backend, channelId, 1);

  const laterClip = await sendDemoClip(backend.context, owner, {
    channelId,
    durationMs: 200,
  });

  await waitForClipPlayed(maya, laterClip);
  expect(await getPlayedUrls(maya)).toEqual([laterClip.audioUrl]);
});

test('plays every transmission exactly once when WebRTC is blocked', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair(
    {backend, openPhone},
    {deviceState: {isWebRtcBlocked: true}},
  );
  await maya.getText('Not live. You hear each other as clips.').waitFor();

  for (let index = 0; index < 2; index += 1) {
    await talkForOneSecond(alex);
  }

  const clips = await waitForClips(backend, channelId, 2);
  await waitForClipPlayed(maya, clips.at(-1));
  expect(await getPlayedUrls(maya)).toEqual(clips.map(clip => clip.audioUrl));
  expect(await maya.getEvents('liveAudioStarted')).toEqual([]);
  expect(await getPlayedUrls(alex)).toEqual([]);
});

test('sends a clip whose upload failed, also after a restart', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair(
    {backend, openPhone},
    {deviceState: {isWebRtcBlocked: true, uploadMode: 'failing'}},
  );
  await talkForOneSecond(alex);
  await alex.getButton('Your clip, Not sent yet').waitFor();

  await alex.restartApp();
  await alex.setDevice({uploadMode: 'normal'});

  const [clip] = await waitForClips(backend, channelId, 1);
  await waitForClipPlayed(maya, clip);
});

test('starts and finishes with a tap in tap-to-talk mode', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair(
    {backend, openPhone},
    {deviceState: {settings: {talkMode: 'tap'}}},
  );

  await alex.getButton('Tap to talk').click();
  await waitForEvent(maya, 'liveAudioStarted');
  await alex.getButton('Tap to finish').click();

  await expectFloorFree(backend, channelId);
  await expectMicrophoneClosed(alex);
});

test('shows the speaker’s camera only while they talk', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya} = await openRadioPair(
    {backend, openPhone},
    {videoEnabled: true},
  );
  const video = maya.getByRole('img', 'The speaker’s camera').locator('video');
  await alex.getByRole('switch', 'Camera').click();
  await alex.getButton('Use back camera').click();

  await startTalkingTo(alex, maya);
  await expect
    .poll(() => video.evaluate(({videoWidth}) => videoWidth))
    .toBeGreaterThan(0);
  await stopTalking(alex);

  await expect(video).toBeHidden();
  await waitForEvent(alex, 'cameraClosed');
  expect(await getEventCount(alex, 'cameraOpened')).toBe(1);
});
