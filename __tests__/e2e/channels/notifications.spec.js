import {createUniqueId} from '../../support/backend.js';
import {getNotificationBodies} from '../../support/notifications.js';
import {expect, test} from '../../support/phones.js';
import {openProfileItem, signOutPhone} from '../../support/profile.js';

const createRecipient = async backend => {
  const user = await backend.createUser();
  const sendNotification = (body, fields) =>
    backend.context.push.send(user.userId, {
      id: createUniqueId(),
      category: 'channels',
      title: 'Crew',
      link: 'invitations',
      body,
      ...fields,
    });
  return {user, sendNotification};
};

const expectNotifications = (phone, bodies) =>
  expect.poll(() => getNotificationBodies(phone)).toEqual(bodies);

test('displays a waiting notification at launch, unless it has expired', async ({
  backend,
  openPhone,
}) => {
  const {user, sendNotification} = await createRecipient(backend);
  await sendNotification('Expired', {timeToLiveMs: -60000});
  await sendNotification('Current');

  const phone = await openPhone(user);

  await expectNotifications(phone, ['Current']);
});

test('does not repeat a notification after a restart', async ({
  backend,
  openPhone,
}) => {
  const {user, sendNotification} = await createRecipient(backend);
  const phone = await openPhone(user);
  await sendNotification('Before');
  await expectNotifications(phone, ['Before']);

  await phone.restartApp();
  await sendNotification('After');

  await expectNotifications(phone, ['After']);
});

test('keeps a category off after a restart', async ({backend, openPhone}) => {
  const {user, sendNotification} = await createRecipient(backend);
  const phone = await openPhone(user);
  await openProfileItem(phone, /^Notifications/);
  await phone.getByRole('switch', /^Channels/).click();

  await phone.restartApp();
  await sendNotification('Invitation');
  await sendNotification('Alert', {category: 'sos'});

  await expectNotifications(phone, ['Alert']);
});

test('shows the next account nothing that was sent to the previous one', async ({
  backend,
  openPhone,
}) => {
  const previous = await createRecipient(backend);
  const next = await createRecipient(backend);
  const phone = await openPhone(previous.user);
  await signOutPhone(phone);

  await previous.sendNotification('Previous');
  await phone.setDevice({login: next.user.handle});
  await phone.getButton('Continue with Google').click();
  await next.sendNotification('Next');

  await expectNotifications(phone, ['Next']);
  expect(await phone.getEvents('allNotificationsCancelled')).toHaveLength(1);
});
