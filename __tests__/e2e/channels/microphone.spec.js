import {createChannel} from '../../support/channels.js';
import {expect, test} from '../../support/phones.js';
import {
  expectFloorFree,
  expectMicrophoneClosed,
  getEventCount,
  openChannel,
  startTalking,
  waitForEvent,
} from '../../support/radio.js';

const openFirstOfTwoChannels = async ({backend, openPhone}) => {
  const user = await backend.createUser();
  const {channelId} = await createChannel(user);
  await createChannel(user, {name: 'Family'});
  const phone = await openPhone(user);
  await openChannel(phone, channelId);
  return {phone, channelId};
};

// dispatchEvent acts as a second finger, since the mouse holds the talk button.
const INTERRUPTIONS = {
  'leaving the screen': phone => phone.getButton('Back').dispatchEvent('click'),
  'switching channel': phone =>
    phone.getButton('Next channel, Family').dispatchEvent('click'),
  'going offline': phone => phone.setDevice({isOnline: false}),
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`closes the microphone on ${name}`, async ({backend, openPhone}) => {
    const {phone} = await openFirstOfTwoChannels({backend, openPhone});
    await startTalking(phone);

    await interrupt(phone);

    await expectMicrophoneClosed(phone);
  });
}

test('closes the microphone on a cancelled touch', async ({
  backend,
  openPhone,
}) => {
  const {phone, channelId} = await openFirstOfTwoChannels({backend, openPhone});
  const session = await phone.page.context().newCDPSession(phone.page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await phone.getButton('Hold to talk').hover();
  const {x, y, width, height} = await phone
    .getButton('Hold to talk')
    .boundingBox();
  await sendTouch('touchStart', [{x: x + width / 2, y: y + height / 2}]);
  await waitForEvent(phone, 'tonePlayed', {name: 'granted'});

  await sendTouch('touchCancel', []);

  await expectMicrophoneClosed(phone);
  await expectFloorFree(backend, channelId);
});

test('frees a floor that is granted after the release', async ({
  backend,
  openPhone,
}) => {
  const {phone, channelId} = await openFirstOfTwoChannels({backend, openPhone});
  await phone.page.route('**/earshot-updateFloor', async route => {
    await waitForEvent(phone, 'microphoneClosed');
    await route.continue();
  });

  await phone.getButton('Hold to talk').click();

  await expect
    .poll(() => backend.readCollection(`channels/${channelId}/grants`))
    .toHaveLength(1);
  await expectFloorFree(backend, channelId);
  await expectMicrophoneClosed(phone);
  expect(await getEventCount(phone, 'tonePlayed')).toBe(0);
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
});

test('switches to the adjacent channel on a swipe, without talking', async ({
  backend,
  openPhone,
}) => {
  const {phone} = await openFirstOfTwoChannels({backend, openPhone});
  await phone.getText('Channel is clear').hover();
  const {y} = await phone.getText('Channel is clear').boundingBox();

  await phone.page.mouse.down();
  await phone.page.mouse.move(20, y, {steps: 10});
  await phone.page.mouse.up();

  await expect(phone.getByRole('heading', 'Family')).toBeVisible();
  expect(await getEventCount(phone, 'microphoneOpened')).toBe(0);
});
