import {seedClips} from '../../dev/seed/clips.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {DAY_MS} from '../../functions/shared/time.js';
import {createChannel} from '../support/channels.js';
import {restartWithoutCache} from '../support/heldRequests.js';
import {
  openChannel,
  startTalking,
  startTalkingTo,
  stopTalking,
  waitForLiveListeners,
} from '../support/radio.js';
import {
  captureLoadingAndError,
  captureScreen,
  test,
} from '../support/screenshots.js';

const LONG_NAME = 'North Parking and Shuttle Coordination 2';

const createUsers = (backend, names) =>
  Promise.all(
    names.map(name =>
      backend.createUser({displayName: DEMO_USERS[name].displayName}),
    ),
  );

test('a busy channel', async ({backend, openPhone}) => {
  backend.clock.setTime(Date.now() - DAY_MS);
  const [owner, ...members] = await createUsers(backend, [
    'alex',
    'maya',
    'jonas',
    'priya',
    'layla',
    'max',
  ]);
  const {channelId} = await createChannel(owner, {
    name: 'Stage Crew',
    type: 'workplace',
    videoEnabled: true,
    members,
  });
  for (const name of ['Family', 'Trail Riders', LONG_NAME]) {
    await createChannel(owner, {name});
  }
  await seedClips(backend.context, {
    channelId,
    speakers: members.slice(1),
    clipCount: 14,
    unreadCount: 2,
  });
  const alex = await openPhone(owner);
  await openChannel(alex, channelId);
  await alex.getText(/1 online$/).waitFor();
  const maya = await openPhone(members[0]);
  await openChannel(maya, channelId);
  await Promise.all([alex, maya].map(phone => waitForLiveListeners(phone)));
  for (const member of members.slice(1, 3)) {
    await member.call('updatePresence', {channelIds: [channelId]});
  }
  await alex.getText(/4 online$/).waitFor();
  await captureScreen(alex, 'radio/unread');

  await alex.getButton('See all 14').click();
  await captureScreen(alex, 'radio/clips');
  await alex.getButton('Mark all as heard').click();
  await alex.getButton('Back').click();
  await captureScreen(alex, 'radio/idle');

  await alex.getButton('Replay').click();
  await captureScreen(alex, 'radio/playing');

  await startTalking(alex);
  await captureScreen(alex, 'radio/on-air');
  await stopTalking(alex);

  await startTalkingTo(maya, alex);
  await captureScreen(alex, 'radio/busy');
  await stopTalking(maya);

  for (const phone of [alex, maya]) {
    await phone.getByRole('switch', 'Camera').click();
  }
  await startTalking(maya);
  await alex.getByRole('img', 'The speaker’s camera').waitFor();
  await captureScreen(alex, 'radio/video');

  await alex.getButton('Back').click();
  await captureScreen(alex, 'radio/bar');
});

test('an empty channel and each obstacle', async ({backend, openPhone}) => {
  const [owner] = await createUsers(backend, ['max']);
  const {channelId} = await createChannel(owner, {name: LONG_NAME});
  await createChannel(owner, {name: 'فريق البوابة'});
  const phone = await openPhone(owner, {
    uploadMode: 'failing',
    availableRoutes: ['speaker', 'earpiece', 'bluetooth'],
  });
  await openChannel(phone, channelId);
  await phone.getText('No clips yet').waitFor();
  await captureScreen(phone, 'radio/empty');

  await phone.getByRole('switch', 'Mute').click();
  await captureScreen(phone, 'radio/muted');
  await phone.getByRole('switch', 'Mute').click();

  await startTalking(phone);
  await stopTalking(phone);
  await phone.getButton('Your clip, Not sent yet').waitFor();
  await phone.getButton('See all').click();
  await phone.getButton('Your clip, Not sent yet').click();
  await captureScreen(phone, 'radio/unsent-clip');

  await phone.confirmDialog('Try now');
  await phone.getButton('Back').click();
  await phone.setDevice({isOnline: false});
  await captureScreen(phone, 'radio/offline');

  await phone.setDevice({isOnline: true, isAudioInterrupted: true});
  await captureScreen(phone, 'radio/paused');

  await phone.setDevice({
    isAudioInterrupted: false,
    deniedPermissions: ['microphone'],
  });
  await phone.restartApp();
  await openChannel(phone, channelId);
  await captureScreen(phone, 'radio/no-microphone');

  await phone.getButton('More').click();
  await captureScreen(phone, 'radio/menu');

  await phone.confirmDialog('Turn radio off');
  await captureScreen(phone, 'radio/off');

  await phone.getButton('Volume').click();
  await captureScreen(phone, 'radio/sound');
});

test('a slow server', async ({backend, openPhone}) => {
  const [owner] = await createUsers(backend, ['layla']);
  const {channelId} = await createChannel(owner, {name: 'فريق البوابة'});
  const phone = await openPhone(owner, {settings: {talkMode: 'tap'}});
  await captureLoadingAndError(phone, 'radio/recent', {
    pattern: /voiceClips/,
    openScreen: () => openChannel(phone, channelId),
  });

  await phone.page.route('**/earshot-updateFloor', () => {});
  await phone.getButton('Tap to talk').click();
  await phone.getButton('Wait…').waitFor();
  await captureScreen(phone, 'radio/requesting');

  await captureLoadingAndError(phone, 'radio/channel', {
    pattern: /channel/i,
    openScreen: async () => {
      await restartWithoutCache(phone);
      await phone.getByRole('heading', 'Channels').waitFor();
      await phone.openLink(`channels/${channelId}`);
      await phone.getByRole('heading', 'Channel').waitFor();
    },
  });

  await phone.openLink('channels/other');
  await phone.getText('You’re not in this channel').waitFor();
  await captureScreen(phone, 'radio/not-a-member');
});
