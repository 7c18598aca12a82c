import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {RING_TIMEOUT_MS} from '../../functions/shared/calls.js';
import {connectCall, openCallPhones} from '../support/callPhones.js';
import {createCallChat, dialChat} from '../support/calls.js';
import {expectRemoteVideos} from '../support/receivedMedia.js';
import {captureScreen, test} from '../support/screenshots.js';

const {alex, max, layla, maya} = DEMO_USERS;

const getChatOptions = users => ({
  displayNames: users.map(({displayName}) => displayName),
});

const captureStatus = async (phone, text, name) => {
  await phone.getText(text).waitFor();
  await captureScreen(phone, `calls/${name}`);
};

test('direct call', async ({backend, openPhone}) => {
  const {caller, callee} = await openCallPhones(
    {backend, openPhone},
    getChatOptions([max, maya]),
  );
  await caller.getButton('Audio call').click();
  await captureStatus(caller, 'Ringing…', 'ringing');
  await captureStatus(callee, max.displayName, 'incoming');

  await callee.getButton('Answer').click();
  await caller.getByRole('switch', 'Mute').click();
  await captureStatus(callee, /is muted$/, 'audio');

  await caller.getButton('Minimize').click();
  await captureScreen(caller, 'calls/minimized');

  await caller.getButton('Return to call').click();
  await callee.getByRole('switch', 'Camera').click();
  await expectRemoteVideos(caller, 1);
  await captureScreen(caller, 'calls/video');

  await caller.setDevice({isOnline: false});
  await captureStatus(caller, 'Reconnecting…', 'reconnecting');

  await caller.getButton('Hang up').click();
  await caller.getButton('Audio call').click();
  await captureStatus(caller, /Check your connection/, 'offline');
});

test('unanswered calls', async ({backend, openPhone}) => {
  const {chatId, users} = await createCallChat(
    backend,
    getChatOptions([alex, layla]),
  );
  const phone = await openPhone(users[0]);
  const respondAsCallee = async (operationName, input) => {
    await phone.getText('Ringing…').waitFor();
    const {callId} = await backend.readDocument(`callLocks/${chatId}`);
    await users[1].call(operationName, {callId, ...input});
  };
  await phone.openLink(`chats/${chatId}`);

  await phone.getButton('Video call').click();
  await captureStatus(phone, 'Ringing…', 'ringing-video');
  await respondAsCallee('declineCall', {isBusy: false});
  await captureStatus(phone, 'Call declined', 'declined');

  await phone.getButton('Call again').click();
  await respondAsCallee('declineCall', {isBusy: true});
  await captureStatus(phone, 'On another call', 'busy');

  await phone.getButton('Call again').click();
  await phone.getText('Ringing…').waitFor();
  backend.clock.advance(RING_TIMEOUT_MS);
  await respondAsCallee('refreshCall');
  await captureStatus(phone, 'No answer', 'missed');
});

test('incoming group call', async ({backend, openPhone}) => {
  const {chatId, users} = await createCallChat(
    backend,
    getChatOptions([max, alex, maya]),
  );
  const phone = await openPhone(users[1], {deniedPermissions: ['microphone']});
  await dialChat(users[0], chatId, 'video');
  await captureStatus(phone, `From ${max.displayName}`, 'incoming-group');

  await phone.getButton('Answer').click();
  await captureStatus(phone, /^Allow microphone/, 'microphone-denied');
});

test('group call', async ({backend, openPhone}) => {
  const {chatId, users} = await createCallChat(
    backend,
    getChatOptions([alex, max, maya, layla]),
  );
  const phones = [await openPhone(users[0]), await openPhone(users[1])];
  await phones[0].openLink(`chats/${chatId}`);
  await connectCall(phones, 'Video call');
  await phones[1].getByRole('switch', 'Mute').click();
  await expectRemoteVideos(phones[0], 1);

  await dialChat(users[2], chatId);
  await captureStatus(phones[0], 'Maya', 'group-of-three');
  await dialChat(users[3], chatId);
  await captureStatus(phones[0], /ليلى/, 'group');
});
