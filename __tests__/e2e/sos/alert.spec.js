import {expect, test as phoneTest} from '../../support/phones.js';
import {createSender, MAP_URL, POSITION} from '../../support/sos.js';
import {declareSafe, openSmsLink, sendSosNow} from '../../support/sosPhones.js';

/** `openSenderPhone(deviceState)` starts the app of a user with one SMS contact. */
const test = phoneTest.extend({
  openSenderPhone: ({backend, openPhone}, provide) =>
    provide(async deviceState => {
      const sender = await createSender(backend);
      const handset = await sender.addPhone();
      return {handset, phone: await openPhone(sender, deviceState)};
    }),
});

const expectAlertTexts = (handset, fragments) =>
  expect
    .poll(handset.fetchAlertTexts)
    .toEqual(fragments.map(fragment => expect.stringContaining(fragment)));

test(
  'sends a map link to the verified contact after the countdown',
  {tag: '@acceptance'},
  async ({openSenderPhone}) => {
    const {phone, handset} = await openSenderPhone();

    await phone.getButton('SOS').click();

    await expect(phone.getText('Sent')).toBeVisible({timeout: 40000});
    await expectAlertTexts(handset, [`Location: ${MAP_URL}`]);
  },
);

test(
  'sends a "location unavailable" note when location is denied',
  {tag: '@acceptance'},
  async ({openSenderPhone}) => {
    const {phone, handset} = await openSenderPhone({
      deniedPermissions: ['location'],
    });

    await sendSosNow(phone);

    await expectAlertTexts(handset, ['location unavailable']);
    await expect(phone.getText('Location unavailable')).toBeVisible();
  },
);

test('does not wait for a hanging location provider, and sends the position after a restart', async ({
  openSenderPhone,
}) => {
  const {phone, handset} = await openSenderPhone({position: null});
  await sendSosNow(phone);
  await expect(phone.getText('Sent')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getText('Your SOS is active')).toBeVisible();
  await phone.setDevice({position: POSITION});

  await expectAlertTexts(handset, ['location unavailable', MAP_URL]);
});

test('sends an offline alert after a restart and a reconnection', async ({
  openSenderPhone,
}) => {
  const {phone, handset} = await openSenderPhone();
  await phone.getButton('SOS').waitFor();
  await phone.setDevice({isOnline: false});
  await sendSosNow(phone);

  await phone.restartApp();
  await expect(phone.getText('Not sent – no connection')).toBeVisible();
  await phone.setDevice({isOnline: true});

  await expect(phone.getText('Sent')).toBeVisible();
  await expectAlertTexts(handset, [MAP_URL]);
});

test('alerts no one twice when the response is lost', async ({
  openSenderPhone,
}) => {
  const {phone, handset} = await openSenderPhone();
  const isStartRequest = request =>
    Boolean(request.postData()?.includes('"startSos"'));
  let hasDroppedResponse = false;
  await phone.page.route('**/earshot-api', async route => {
    if (hasDroppedResponse || !isStartRequest(route.request())) {
      return route.continue();
    }
    await route.fetch();
    hasDroppedResponse = true;
    return route.abort();
  });
  const replay = phone.page.waitForResponse(
    response => isStartRequest(response.request()),
    {timeout: 0},
  );
  await sendSosNow(phone);
  await expect.poll(() => hasDroppedResponse).toBe(true);
  await expect(phone.getText('Sent')).toBeVisible();

  await phone.setDevice({networkType: 'cellular'});
  await replay;

  await expectAlertTexts(handset, [MAP_URL]);
});

test('interrupts a user contact, who follows the alert to its end', async ({
  backend,
  openPhone,
}) => {
  const sender = await createSender(backend);
  const contactPhone = await openPhone(await sender.addUser());
  const phone = await openPhone(sender);

  await sendSosNow(phone);
  await expect(contactPhone.getText('SOS from Alex Kim')).toBeVisible();
  await expect
    .poll(() => contactPhone.getEvents('notificationDisplayed'))
    .toContainEqual(
      expect.objectContaining({
        category: 'sos',
        body: expect.stringContaining(MAP_URL),
      }),
    );
  await expect(phone.getText('not seen yet')).toBeVisible();

  await contactPhone.getButton('Open in maps').click();
  await expect(phone.getText('Seen')).toBeVisible();
  expect(await contactPhone.getEvents('urlOpened')).toMatchObject([
    {url: MAP_URL},
  ]);

  await declareSafe(phone);
  await expect(phone.getText('Your SOS has ended')).toBeVisible();
  await expect(contactPhone.getText('This SOS has ended')).toBeVisible();
});

test('shows an alert that arrived while the app was closed, and follows its position', async ({
  backend,
  openPhone,
}) => {
  const sender = await createSender(backend);
  const contact = await sender.addUser();
  const eventId = await sender.startSos();

  const phone = await openPhone(contact);
  await expect(phone.getText(/accurate to 8\sm/)).toBeVisible();
  await sender.sendPosition(eventId, {lat: 48, lng: 11, accuracyM: 30});

  await expect(phone.getText(/accurate to 30\sm/)).toBeVisible();
});

test('keeps markup and line breaks in a name as text on the alert page', async ({
  backend,
  openPhone,
}) => {
  const name = '<b>Al</b> Bcc: x@sms.test "&amp;';
  const sender = await createSender(backend, name.replace(' ', '\r\n'));
  const handset = await sender.addPhone();
  const phone = await openPhone(sender);
  await sendSosNow(phone);
  await expectAlertTexts(handset, [`${name} sent an SOS`]);

  const page = await openSmsLink(phone, handset);
  await expect(page.getByRole('heading')).toHaveText(`${name} needs help`);
  await page.getByRole('button', {name: 'I’ve seen this'}).click();

  await expect(phone.getText('Seen')).toBeVisible();
});
