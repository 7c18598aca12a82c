import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {createStreamUser, scheduleStream} from '../../support/live.js';
import {
  chooseStartTime,
  goLive,
  openLiveSection,
  openStreamForm,
  openWatchedStream,
} from '../../support/livePhones.js';
import {expect, test} from '../../support/phones.js';
import {
  expectMediaReleased,
  expectRemoteAudio,
  expectRemoteVideos,
} from '../../support/receivedMedia.js';

test(
  'shows an edited title and time, and removes the edit option once live',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const phone = await openPhone(
      await createStreamUser(backend, {plan: 'plus'}),
    );
    const newDate = addDays(new Date(), 3);
    await openStreamForm(phone, 'Rehearsal');
    await phone.getByRole('switch', 'Schedule for later').click();
    await phone.getButton('Schedule stream').click();

    await phone.getButton('Edit Rehearsal').click();
    await phone.getField('Title').fill('Opening night');
    await chooseStartTime(phone, format(newDate, "yyyy-MM-dd'T19:30'"));
    await phone.getButton('Save changes').click();

    const card = phone.getButton(/Opening night.*You$/);
    await expect(card).toContainText(
      `${format(newDate, 'EEE, MMM d')}, 7:30 PM`,
    );

    await card.click();
    await goLive(phone);
    await expect(phone.getButton(/^Edit/)).toHaveCount(0);
    await phone.restartApp();
    await openLiveSection(phone);

    await expect(card).toContainText('LIVE');
    await expect(phone.getButton(/^Edit/)).toHaveCount(0);
  },
);

test('streams to a viewer until the host ends it', async ({
  backend,
  openPhone,
}) => {
  const {hostPhone, viewerPhone, streamId} = await openWatchedStream({
    backend,
    openPhone,
  });
  await expectRemoteAudio(viewerPhone, 1);

  await test.step('chat reaches the host', async () => {
    await viewerPhone.getField('Chat message').fill('Sounds great');
    await viewerPhone.getButton('Send').click();
    await expect(hostPhone.getText('Sounds great')).toBeVisible();
  });

  await test.step('the viewer reconnects after losing the network', async () => {
    await viewerPhone.setDevice({isOnline: false});
    await expect(viewerPhone.getText('Reconnecting…')).toBeVisible();
    await viewerPhone.setDevice({isOnline: true});
    await expectRemoteVideos(viewerPhone, 1);
  });

  await test.step('the host resumes after a restart', async () => {
    await hostPhone.restartApp();
    await expect(viewerPhone.getText('Reconnecting…')).toBeVisible();
    await hostPhone.openLink(`live/${streamId}`);
    await hostPhone.getButton('Resume stream').click();
    await expectRemoteVideos(viewerPhone, 1);
  });

  await test.step('the end releases both phones’ media', async () => {
    await hostPhone.getButton('Back').click();
    await hostPhone.confirmDialog('End stream');
    await expect(viewerPhone.getText('This stream has ended')).toBeVisible();
    await Promise.all([hostPhone, viewerPhone].map(expectMediaReleased));
    await hostPhone.getButton('Done').click();
    await expect(hostPhone.page.getByRole('tab')).toHaveCount(5);
  });
});

test('disconnects a viewer whom the host removes', async ({
  backend,
  openPhone,
}) => {
  const {hostPhone, viewerPhone} = await openWatchedStream({
    backend,
    openPhone,
  });

  await hostPhone.getButton('1 watching').click();
  await hostPhone.confirmDialog('Remove');
  await hostPhone.confirmDialog('Remove viewer');

  await expect(viewerPhone.getText(/^The host removed you/)).toBeVisible();
  await expectMediaReleased(viewerPhone);
});

test('refuses the link of a followers stream until the user follows', async ({
  backend,
  openPhone,
}) => {
  const host = await createStreamUser(backend, {plan: 'plus'});
  const viewer = await backend.createUser();
  const title = 'For followers';
  const {streamId} = await scheduleStream(host, {title, audience: 'followers'});
  const phone = await openPhone(viewer);
  await openLiveSection(phone);

  await phone.openLink(`live/${streamId}`);
  await expect(phone.getText('You can’t watch this stream')).toBeVisible();
  await viewer.call('followUser', {userId: host.userId});
  await phone.getButton('Done').click();

  await expect(phone.getText(title)).toBeVisible();
});
