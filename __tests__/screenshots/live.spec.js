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
import {captureScreen, test} from '../support/screenshots.js';

const LONG_TITLE =
  'Walking the whole Harbor Fest site before the gates open, with the stage crew';

const createDemoUser = (backend, name) =>
  createStreamUser(backend, {
    displayName: DEMO_USERS[name].displayName,
    plan: 'plus',
  });

test('stream list and details', async ({backend, openPhone}) => {
  const [alex, max, layla] = await Promise.all(
    ['alex', 'max', 'layla'].map(name => createDemoUser(backend, name)),
  );
  await deleteMatches(backend.db.collection('liveStreams'));
  const phone = await openPhone(alex);
  await openLiveSection(phone);
  await phone.getButton('Start a stream').waitFor();
  await captureScreen(phone, 'live/empty');

  const fullStreamId = await startStream(layla, {title: 'جولة في سوق الميناء'});
  await addViewers(backend, fullStreamId, MAX_VIEWER_COUNT);
  await phone.getText('Full').click();
  await phone.getText('This stream is full').waitFor();
  await captureScreen(phone, 'live/full');
  await phone.getButton('Back').click();

  await startStream(max, {
    title: LONG_TITLE,
    location: {lat: 47.61, lng: -122.34},
  });
  await scheduleStream(alex, {title: 'Sunset set from the pier'});
  const {streamId} = await scheduleStream(max, {title: LONG_TITLE});
  await phone.getText(LONG_TITLE).nth(1).waitFor();
  await captureScreen(phone, 'live/list');

  await phone.getText('Sunset set from the pier').click();
  await captureScreen(phone, 'live/scheduled-host');
  await phone.openLink(`live/${streamId}`);
  await phone.getButton('Report').waitFor();
  await captureScreen(phone, 'live/scheduled-viewer');
});

test('stream form and preview', async ({backend, openPhone}) => {
  const alex = await createDemoUser(backend, 'alex');
  await createCommunity(alex, {name: 'Event Crew Exchange'});
  const phone = await openPhone(alex, {deniedPermissions: ['microphone']});
  await openStreamForm(phone, 'Main stage sound check');
  await captureScreen(phone, 'live/form');

  await phone.getByRole('radio', /^Community/).click();
  await phone.getByRole('radio', 'Event Crew Exchange').waitFor();
  await captureScreen(phone, 'live/form-community');
  await phone.getByRole('radio', 'Event Crew Exchange').click();

  await phone.getButton('Preview camera').click();
  await phone.getByRole('switch', 'Nearby').click();
  await captureScreen(phone, 'live/preview');

  await phone.getButton('Back').click();
  await phone.getByRole('switch', 'Schedule for later').click();
  await chooseStartTime(phone, '2020-01-31T19:30');
  await phone.getButton('Schedule stream').click();
  await phone.getToast().waitFor();
  await captureScreen(phone, 'live/form-past-time');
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

  await hostPhone.getButton(/watching$/).click();
  await captureScreen(hostPhone, 'live/viewers');
  await hostPhone.getButton('Close').click({position: {x: 10, y: 10}});
  await hostPhone.getButton('Settings').click();
  await hostPhone.getByRole('switch', 'Chat').click();
  await phone.getText('Chat is off').waitFor();
  await captureScreen(hostPhone, 'live/settings');

  await phone.setDevice({isOnline: false});
  await captureScreen(phone, 'live/reconnecting');

  await hostPhone.getButton('Close').click({position: {x: 10, y: 10}});
  await hostPhone.getButton('End').click();
  await hostPhone.confirmDialog('End stream');
  await captureScreen(hostPhone, 'live/ended');
});
