import {dialChat} from '../../support/calls.js';
import {expect, test} from '../../support/phones.js';
import {
  openRadioPair,
  startTalking,
  stopTalking,
  waitForClipPlayed,
  waitForClips,
  waitForOneSecondOnAir,
} from '../../support/radio.js';
import {expectRemoteAudio} from '../../support/receivedMedia.js';
import {createSender} from '../../support/sos.js';
import {sendSosNow} from '../../support/sosPhones.js';

test('calls the sender of an SOS without an accepted chat', async ({
  backend,
  openPhone,
}) => {
  const sender = await createSender(backend);
  const contact = await sender.addUser();
  const [senderPhone, contactPhone] = await Promise.all(
    [sender, contact].map(user => openPhone(user)),
  );
  await sendSosNow(senderPhone);

  await contactPhone.getButton('Call').click();
  await senderPhone.getButton('Answer').click();

  await expectRemoteAudio(contactPhone, 1);
  await expectRemoteAudio(senderPhone, 1);
});

test('pauses channel audio during a call and plays it afterwards', async ({
  backend,
  openPhone,
}) => {
  const {alex, maya, member, channelId} = await openRadioPair({
    backend,
    openPhone,
  });
  const caller = await backend.createUser();
  const {chatId} = await caller.call('openDirectChat', {userId: member.userId});
  await member.call('acceptChat', {chatId});
  await dialChat(caller, chatId);
  await maya.getButton('Answer').click();

  await startTalking(alex);
  await waitForOneSecondOnAir(alex);
  await stopTalking(alex);
  const [clip] = await waitForClips(backend, channelId, 1);
  expect(await maya.getEvents('liveAudioStarted')).toEqual([]);
  expect(await maya.getEvents('playbackStarted')).toEqual([]);
  await maya.getButton('Hang up').click();

  await waitForClipPlayed(maya, clip);
});
