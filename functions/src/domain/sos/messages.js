import {getEventPosition, getSosNotificationId} from '../../../shared/sos.js';
import {
  formatAlertText,
  formatLocationUpdate,
  formatSenderName,
  formatSosTime,
  isPositionFresh,
} from '../../../shared/sosMessage.js';
import {computeKeyedHash} from './links.js';

/**
 * Returns what every contact must have been told about event. `alert` has no
 * position from the time of the SOS yet, and `located` has one.
 */
export const getStage = event => {
  if (event.isTest) {
    return 'test';
  }
  if (event.state !== 'active') {
    return 'ended';
  }
  const position = getEventPosition(event);
  return position && isPositionFresh(position, event.startedAt)
    ? 'located'
    : 'alert';
};

const composeMessage = ({clock}, {event, delivery, owner: {displayName}}) => {
  const nowMs = clock.now();
  const {startedAt: startedAtMs, timeZone} = event;
  const name = formatSenderName(displayName);
  const time = formatSosTime(startedAtMs, timeZone);
  const position = getEventPosition(event);
  const stage = getStage(event);
  if (stage === 'test') {
    return {
      title: `Test alert from ${name}`,
      body: `TEST, no emergency: ${name} tested their SOS alerts at ${time}.`,
      linkLabel: 'Confirm that you got this',
    };
  }
  if (stage === 'ended') {
    return {
      title: `${name} is safe`,
      body: `${name} is safe and ended the SOS sent at ${time}.`,
    };
  }
  const formatBody = delivery.sentStage
    ? formatLocationUpdate
    : formatAlertText;
  return {
    title: `SOS from ${name}`,
    body: formatBody({displayName, startedAtMs, timeZone, position, nowMs}),
    linkLabel: 'Live updates',
  };
};

/** Returns how often the SMS of the current stage was sent without a reply. */
export const getUnconfirmedCount = ({event, delivery}) =>
  delivery.unconfirmedCounts?.[getStage(event)] ?? 0;

const sendPush = (context, {event, delivery}, {title, body}) =>
  context.push.send(delivery.contactUserId, {
    id: getSosNotificationId(event.id, getStage(event)),
    // Only the first notice of an alert takes the full screen and the alarm sound.
    category:
      delivery.sentStage || getStage(event) === 'ended' ? 'sosUpdates' : 'sos',
    senderId: event.ownerId,
    title,
    body,
    link: `sos/alerts/${event.id}`,
  });

/** A repetition keeps its message id, so that a gateway can discard it. */
const sendSms = (context, claim, {body, linkLabel}) => {
  const {event, delivery, contact, phoneNumber, pageUrl} = claim;
  const lines = [
    body,
    getUnconfirmedCount(claim) > 0 && 'You may have had this text already.',
    linkLabel && `${linkLabel}: ${pageUrl}`,
  ];
  const messageKey = [delivery.id, contact.invitedAt, getStage(event)];
  return context.sms.send(
    phoneNumber,
    lines.filter(Boolean).join('\n'),
    computeKeyedHash(context, 'message', messageKey),
  );
};

/** Tells the contact of a claimed delivery the current stage of its event. */
export const sendStageMessage = (context, claim) => {
  const sendMessage = claim.delivery.channel === 'push' ? sendPush : sendSms;
  return sendMessage(context, claim, composeMessage(context, claim));
};
