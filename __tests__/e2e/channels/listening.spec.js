import {sendDemoClip} from '../../../dev/seed/clips.js';
import {MINUTE_MS} from '../../../functions/shared/time.js';
import {
  createChannel,
  createChannelWithMember,
} from '../../support/channels.js';
import {expect, test} from '../../support/phones.js';
import {
  expectFloorFree,
  expectLiveAudioEnded,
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

test('hears and answers from another tab, through the radio bar', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await maya.getButton('Back').click();
  await maya.openTab('Profile');

  await startTalkingTo(alex, maya);
  await expect(maya.getButton('Radio on Crew. Alex is talking')).toBeVisible();
  await waitForEvent(maya, 'foregroundServiceShown', {
    title: 'Crew',
    body: 'Alex is talking',
  });
  await stopTalking(alex);
  await expectFloorFree(backend, channelId);

  await startTalkingTo(maya, alex, 'Hold to talk, Crew');
});

test('gives the active channel priority, and plays the other one afterwards', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, member} = await openRadioPair({backend, openPhone});
  const gateOwner = await backend.createUser({displayName: 'Jonas Reyes'});
  const gate = await createChannel(gateOwner, {
    name: 'Gate',
    members: [member],
  });
  const jonas = await openPhone(gateOwner);
  await openChannel(jonas, gate.channelId);
  await waitForLiveListeners(jonas);
  await startTalkingTo(jonas, maya);
  await waitForOneSecondOnAir(jonas);

  await startTalking(alex);
  await maya.getText(/^Live · /).waitFor();
  await stopTalking(jonas);
  const [gateClip] = await waitForClips(backend, gate.channelId, 1);
  const endTone = await stopTalking(alex);

  const playback = await waitForEvent(maya, 'playbackStarted');
  expect(playback.uri).toBe(gateClip.audioUrl);
  expect(playback.timeMs).toBeGreaterThanOrEqual(endTone.timeMs);
  await waitForEvent(maya, 'foregroundServiceShown', {
    body: 'Gate: Clip from Jonas',
  });
});

test('sends no audio to someone who shares only another channel', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, owner} = await openRadioPair({backend, openPhone});
  await createChannel(owner, {name: 'Leads'});
  await alex.getButton('Next channel, Leads').click();
  await alex.getByRole('heading', 'Leads').waitFor();

  await startTalking(alex);
  await waitForOneSecondOnAir(alex);

  const packetCounts = await maya.page.evaluate(() =>
    Promise.all(
      [...window.openConnections].map(async connection =>
        [...(await connection.getStats()).values()]
          .filter(({type}) => type === 'inbound-rtp')
          .reduce((sum, {packetsReceived}) => sum + packetsReceived, 0),
      ),
    ),
  );
  expect(packetCounts).toEqual([0]);
});

test('cuts live audio and the clip list when a member is removed', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, owner, member, channelId} = await openRadioPair({
    backend,
    openPhone,
  });
  await startTalkingTo(alex, maya);

  await owner.call('removeChannelMember', {channelId, memberId: member.userId});

  await expectLiveAudioEnded(maya);
  await expect(maya.getText('You’re not in this channel')).toBeVisible();
  await expect(alex.getText('Recording a clip')).toBeVisible();
  await expect
    .poll(() => alex.page.evaluate(() => window.openConnections.size))
    .toBe(0);
});

test('keeps the volume and the route after a restart', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await maya.getButton('Volume').click();
  await maya.getButton('Quieter').click();
  await maya.getByRole('radio', 'Earpiece').click();

  await maya.restartApp();

  await waitForEvent(maya, 'audioModeSet', {isActive: true, route: 'earpiece'});
  await openChannel(maya, channelId);
  await waitForLiveListeners(maya);
  expect(await startTalkingTo(alex, maya)).toMatchObject({volume: 0.8});
});

test('plays what was said during a phone call after it', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, channelId} = await openRadioPair({backend, openPhone});
  await maya.setDevice({isAudioInterrupted: true});
  await talkForOneSecond(alex);
  await maya.getButton('Play 1 new').waitFor();
  expect(await getPlayedUrls(maya)).toEqual([]);

  await maya.setDevice({isAudioInterrupted: false});

  const [clip] = await waitForClips(backend, channelId, 1);
  await waitForClipPlayed(maya, clip);
  expect(await maya.getEvents('liveAudioStarted')).toEqual([]);
});

test('catches up in order on clips missed offline, then replays the last', async ({
  backend,
  openPhone,
}) => {
  backend.clock.setTime(Date.now() - 30 * MINUTE_MS);
  const {channelId, owner, member} = await createChannelWithMember(backend);
  const maya = await openPhone(member);
  await openChannel(maya, channelId);
  await maya.setDevice({isOnline: false});
  const clips = [];
  for (const durationMs of [300, 400]) {
    backend.clock.advance(MINUTE_MS);
    clips.push(
      await sendDemoClip(backend.context, owner, {channelId, durationMs}),
    );
  }
  await maya.setDevice({isOnline: true});

  await maya.getButton('Playback speed 1×').click();
  await maya.getButton('Play 2 new').click();
  await waitForClipPlayed(maya, clips[1]);
  await maya.getButton('Replay').click();

  await waitForEvent(maya, 'playbackStarted', {count: 3, rate: 1.5});
  expect(await getPlayedUrls(maya)).toEqual(
    [...clips, clips[1]].map(clip => clip.audioUrl),
  );
  await expect(maya.getText('Recent')).toBeVisible();
});
