import {DAY_MS} from '../../shared/time.js';
import {createIfAbsent} from '../domain/common/documents.js';

/**
 * The server half of PushService. `send` writes the recipient's inbox, to which
 * the app listens. A payload has:
 * - id: makes a repeated send a no-op
 * - category: `channels`, `chats`, `calls`, `sos`, `sosUpdates`, `feed` or `live`
 * - title, body: the text to display
 * - link: the deep link path that a tap opens, such as `chats/abc`
 * - timeToLiveMs: how long the notification stays relevant
 */
export const createPushGateway = ({db, clock}) => ({
  send: (userId, {id, timeToLiveMs = 7 * DAY_MS, ...notification}) =>
    createIfAbsent(db.doc(`users/${userId}/notifications/${id}`), {
      ...notification,
      isDelivered: false,
      createdAt: new Date(clock.now()),
      expiresAt: new Date(clock.now() + timeToLiveMs),
    }),

  /** Deletes a sent notification, so that its text can no longer be read. */
  retract: (userId, id) =>
    db.doc(`users/${userId}/notifications/${id}`).delete(),
});
