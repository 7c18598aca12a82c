import {createCommunity} from '../../dev/seed/communities.js';
import {DEMO_USERS} from '../../dev/seed/demoUsers.js';
import {MAX_VIEWER_COUNT} from '../../functions/shared/live.js';
import {deleteMatches} from '../../functions/src/domain/common/documents.js';
import {createUniqueId} from '../support/backend.js';
import {
  addViewers,
  createStreamUser,
  scheduleStream,
  startStream,
} from '../support/live.js';
import {
  chooseStartTime,
  openBroadcast,
  openLiveSection,
  openStreamForm,
} from '../support/livePhones.js';
import {expectRemoteVideos} from '../support/receivedMedia.js';
import {
  captureLoadingAndError,
  captureScreen,
  test,
} from '../support/screenshots.js';

const LONG_TITLE =
  'Walking the whole Harbor Fest site before the gates open, with the stage crew';

const createDemoUser = (backend, name) =>
  createStreamUser(backend, {
    displayName: DEMO_USERS[name].displayName,
    plan: 'plus',
  });

const captureText = async (phone, text, name) => {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, `live/${name}`);
};

const closeSheet = phone =>
  phone.getButton('Close').click({position: {x: 10, y: 10}});

test('stream list', async ({backend, openPhone}) => {
  const [alex, max, layla] = await Promise.all(
    ['alex', 'max', 'layla'].map(name => createDemoUser(backend, name)),
  );
  await deleteMatches(backend.db.collection('liveStreams'));
  const phone = await openPhone(alex);
  await captureLoadingAndError(phone, 'live/list', {
    pattern: /Streams/,
    openScreen: () => openLiveSection(phone),
  });
  await captureText(phone, 'Start a stream', 'empty');

  const fullStreamId = await startStream(layla, {title: 'جولة في سوق الميناء'});
  await addViewers(backend, fullStreamId, MAX_VIEWER_COUNT);
  await phone.getText('Full').click();
  await captureText(phone, 'This stream is full', 'full');
  await phone.getButton('Back').click();

  await startStream(max, {
    title: LONG_TITLE,
    location: {lat: 47.61, lng: -122.34},
  });
  await scheduleStream(alex, {title: 'Sunset set from the pier'});
  await captureText(phone, 'Sunset set from the pier', 'list');

  await phone.getText(LONG_TITLE).click();
  await captureText(phone, '1 watching', 'connecting');

  await phone.getButton('Back').click();
  await phone.setDevice({isOnline: false});
  await captureScreen(phone, 'live/list-offline');
});

test('scheduled streams', async ({backend, openPhone}) => {
  const [alex, max] = await Promise.all(
    ['alex', 'max'].map(name => createDemoUser(backend, name)),
  );
  const phone = await openPhone(alex);
  const openStream = async (host, fields) => {
    const {streamId} = await scheduleStream(host, fields);
    await phone.openLink(`live/${streamId}`);
  };

  await captureLoadingAndError(phone, 'live/stream', {
    pattern: /liveStreams/,
    openScreen: () => openStream(max, {title: LONG_TITLE}),
  });
  await captureText(phone, max.displayName, 'scheduled-viewer');

  await openStream(max, {audience: 'followers'});
  await captureText(phone, 'You can’t watch this stream', 'outside-audience');

  await openStream(alex, {title: 'Sunset set from the pier'});
  await captureText(phone, 'Edit stream', 'scheduled-host');

  await phone.getText('Edit stream').click();
  await captureText(phone, 'Save changes', 'edit');

  await phone.getButton('Back').click();
  await phone.getText('Cancel stream').click();
  await captureText(phone, 'Cancel this stream?', 'cancel-dialog');
});

test('stream form and preview', async ({backend, openPhone}) => {
  const alex = await createDemoUser(backend, 'alex');
  const phone = await openPhone(alex, {deniedPermissions: ['microphone']});
  await openStreamForm(phone, '');
  await phone.getButton('Preview camera').click();
  await captureText(phone, 'Give your stream a title.', 'form-errors');

  await phone.getField('Title').fill('Main stage sound check');
  await phone.getByRole('radio', /^Community/).click();
  await captureText(phone, /^Join a community/, 'form-no-community');
  await createCommunity(alex, {name: 'Event Crew Exchange'});
  await captureText(phone, 'Event Crew Exchange', 'form-community');
  await phone.getByRole('radio', 'Event Crew Exchange').click();

  await phone.getButton('Preview camera').click();
  await phone.getByRole('switch', 'Nearby').click();
  await captureText(phone, /^Your audience gets/, 'preview');

  await phone.getButton('Back').click();
  await phone.getByRole('switch', 'Schedule for later').click();
  await chooseStartTime(phone, '2020-01-31T19:30');
  await phone.getButton('Schedule stream').click();
  await captureText(phone, /^That time has passed/, 'form-past-time');
});

test('broadcast and player', async ({backend, openPhone}) => {
  const {hostPhone, streamId} = await openBroadcast(
    {backend, openPhone},
    LONG_TITLE,
  );
  const phone = await openPhone(await createDemoUser(backend, 'maya'));
  await phone.openLink(`live/${streamId}`);
  await expectRemoteVideos(phone, 1);
  for (const [name, text] of [
    ['max', 'Can you show the east gate? We still need two cable ramps there.'],
    ['layla', 'الصوت واضح جدًا'],
  ]) {
    const viewer = await createDemoUser(backend, name);
    const messageId = createUniqueId();
    await viewer.call('joinStream', {streamId});
    await viewer.call('sendStreamMessage', {streamId, messageId, text});
    await phone.getText(viewer.displayName).waitFor();
  }
  await captureScreen(phone, 'live/player');
  await captureScreen(hostPhone, 'live/broadcast');

  await hostPhone.getByRole('switch', 'Camera').click();
  await hostPhone.getByRole('switch', 'Mute').click();
  await hostPhone.getButton(/watching$/).click();
  await captureScreen(hostPhone, 'live/viewers');
  await closeSheet(hostPhone);
  await phone.getField('Chat message').fill('Encore! '.repeat(30));
  await captureText(phone, 'The host has paused', 'paused-and-long-message');

  await hostPhone.getButton('Settings').click();
  await hostPhone.getByRole('switch', 'Chat').click();
  await phone.getText('Chat is off').waitFor();
  await captureScreen(hostPhone, 'live/settings');
  await closeSheet(hostPhone);

  await hostPhone.setDevice({isOnline: false});
  await captureText(hostPhone, 'Reconnecting…', 'broadcast-offline');
  await captureText(phone, 'Reconnecting…', 'reconnecting');
  await hostPhone.setDevice({isOnline: true});

  await hostPhone.getButton(/watching$/).click();
  await hostPhone.getButton('Remove').first().click();
  await captureText(hostPhone, 'Remove viewer', 'remove-dialog');
  await hostPhone.confirmDialog('Remove viewer');
  await captureText(phone, /^The host removed you/, 'removed');

  await hostPhone.getButton('End').click();
  await captureScreen(hostPhone, 'live/end-dialog');
  await hostPhone.confirmDialog('End stream');
  await captureScreen(hostPhone, 'live/ended');
});
