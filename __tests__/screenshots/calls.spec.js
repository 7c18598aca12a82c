import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {connectCall, openCallPhones} from '../support/callPhones.js';
import {expectRemoteVideos} from '../support/receivedMedia.js';
import {captureScreen, test} from '../support/screenshots.js';

const {alex, max, layla, maya} = DEMO_USERS;

const openPhonesOf = (fixtures, users) =>
  openCallPhones(fixtures, {
    displayNames: users.map(({displayName}) => displayName),
  });

test('direct call', async ({backend, openPhone}) => {
  const {caller, callee} = await openPhonesOf({backend, openPhone}, [
    max,
    maya,
  ]);
  await caller.getButton('Audio call').click();
  await callee.getText(max.displayName).waitFor();
  await captureScreen(caller, 'calls/ringing');
  await captureScreen(callee, 'calls/incoming');

  await callee.getButton('Decline').click();
  await caller.getText('Call declined').waitFor();
  await captureScreen(caller, 'calls/declined');

  await connectCall([caller, callee], 'Call again');
  await caller.getByRole('switch', 'Mute').click();
  await captureScreen(callee, 'calls/audio');

  await caller.getButton('Minimize').click();
  await captureScreen(caller, 'calls/minimized');

  await caller.getButton('Return to call').click();
  await callee.getByRole('switch', 'Camera').click();
  await expectRemoteVideos(caller, 1);
  await captureScreen(caller, 'calls/video');

  await callee.getByRole('switch', 'Camera').click();
  await caller.setDevice({isOnline: false});
  await captureScreen(caller, 'calls/reconnecting');

  await caller.getButton('Hang up').click();
  await caller.getButton('Audio call').click();
  await caller.getButton('Call again').waitFor();
  await captureScreen(caller, 'calls/offline');
});

test('group call', async ({backend, openPhone}) => {
  const {phones, caller, callee} = await openPhonesOf({backend, openPhone}, [
    alex,
    maya,
    max,
    layla,
  ]);
  await connectCall(phones, 'Audio call');
  await callee.getByRole('switch', 'Camera').click();
  await phones[2].getByRole('switch', 'Mute').click();
  await expectRemoteVideos(caller, 1);
  await captureScreen(caller, 'calls/group');
});
