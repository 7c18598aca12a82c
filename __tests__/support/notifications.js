import {expect} from '@playwright/test';

export const getNotificationBodies = async phone =>
  (await phone.getEvents('notificationDisplayed')).map(({body}) => body);

/** Waits for the notification with the text body, and presses it. */
export const pressNotification = async (phone, body) => {
  await expect.poll(() => getNotificationBodies(phone)).toContain(body);
  const notifications = await phone.getEvents('notificationDisplayed');
  await phone.openLink(notifications.find(event => event.body === body).link);
};
