import {RING_TIMEOUT_MS} from '../../../functions/shared/calls.js';
import {connectCall, openCallPhones} from '../../support/callPhones.js';
import {createCallChat, dialChat} from '../../support/calls.js';
import {expect, test} from '../../support/phones.js';
import {waitForNextEvent} from '../../support/radio.js';
import {
  expectMediaReleased,
  expectRemoteAudio,
  expectRemoteVideos,
} from '../../support/receivedMedia.js';

test('carries an audio call through a network loss', async ({
  backend,
  openPhone,
}) => {
  const {phones, caller, callee} = await openCallPhones({backend, openPhone});
  await connectCall(phones, 'Audio call');

  await test.step('both phones play audio', () =>
    Promise.all(phones.map(phone => expectRemoteAudio(phone, 1))));

  await test.step('the call reconnects', async () => {
    await callee.setDevice({isOnline: false});
    await expect(callee.getText('Reconnecting…')).toBeVisible();
    await callee.setDevice({isOnline: true});
    await expectRemoteAudio(callee, 1);
    await expect(callee.page.getByRole('timer')).toBeVisible();
  });

  await test.step('the hang-up adds the call to the thread', async () => {
    await callee.getButton('Hang up').click();
    await expect(caller.getText(/^Audio call · \d:\d\d/)).toBeVisible();
    await Promise.all(phones.map(expectMediaReleased));
  });
});

test('controls a video call', async ({backend, openPhone}) => {
  const {phones, caller, callee} = await openCallPhones({backend, openPhone});
  const pressSwitch = name => caller.getByRole('switch', name).click();
  await connectCall(phones, 'Video call');

  await test.step('both phones decode frames and play audio', async () => {
    await Promise.all(phones.map(phone => expectRemoteVideos(phone, 1)));
    await Promise.all(phones.map(phone => expectRemoteAudio(phone, 1)));
  });

  await test.step('mute silences the caller until it is switched off', async () => {
    const pressMute = () => pressSwitch('Mute');
    await waitForNextEvent(callee, 'liveAudioEnded', {}, pressMute);
    await expect(callee.getByRole('img', 'Alex, muted')).toBeVisible();
    await waitForNextEvent(callee, 'liveAudioStarted', {}, pressMute);
  });

  await test.step('speaker changes the audio route', () =>
    waitForNextEvent(caller, 'audioModeSet', {route: 'earpiece'}, () =>
      pressSwitch('Speaker'),
    ));

  await test.step('flip opens the other camera', () =>
    waitForNextEvent(caller, 'cameraOpened', {}, () =>
      caller.getButton('Flip').click(),
    ));

  await test.step('the call continues behind other screens', async () => {
    await callee.getButton('Minimize').click();
    await callee.getButton('Return to call').click();
    await expectRemoteVideos(callee, 1);
  });

  await test.step('camera off removes the video', async () => {
    await pressSwitch('Camera');
    await expectRemoteVideos(callee, 0);
  });
});

test('gives everyone in a group the audio and video of the others', async ({
  backend,
  openPhone,
}) => {
  const {phones} = await openCallPhones({backend, openPhone}, {userCount: 3});

  await connectCall(phones, 'Video call');

  await Promise.all(phones.map(phone => expectRemoteVideos(phone, 2)));
  await Promise.all(phones.map(phone => expectRemoteAudio(phone, 2)));
});

test('stops ringing after the timeout and notifies of the missed call', async ({
  backend,
  openPhone,
}) => {
  const {chatId, users} = await createCallChat(backend);
  const callee = await openPhone(users[1]);
  const {id: callId} = await dialChat(users[0], chatId);
  await expect(callee.getText('Incoming audio call')).toBeVisible();
  backend.clock.advance(RING_TIMEOUT_MS);

  await users[0].call('refreshCall', {callId});

  await expect(callee.page.getByRole('tab')).toHaveCount(5);
  await expect
    .poll(() => callee.getEvents('notificationDisplayed'))
    .toMatchObject([{title: 'Alex Kim', body: 'Missed audio call'}]);
});

test('does not ring for a call that ended while the phone was offline', async ({
  backend,
  openPhone,
}) => {
  const {chatId, users} = await createCallChat(backend);
  const callee = await openPhone(users[1]);
  await callee.setDevice({isOnline: false});
  const {id: callId} = await dialChat(users[0], chatId);
  await users[0].call('leaveCall', {callId});

  await waitForNextEvent(callee, 'notificationDisplayed', {}, () =>
    callee.setDevice({isOnline: true}),
  );

  expect(await callee.getEvents('tonePlayed')).toEqual([]);
});
