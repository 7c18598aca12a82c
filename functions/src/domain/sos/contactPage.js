import {getEventPosition} from '../../../shared/sos.js';
import {DAY_MS} from '../../../shared/time.js';
import {readDocument} from '../common/documents.js';
import {revokeContact} from './consent.js';
import {checkIsSuperseded} from './deliveries.js';
import {markDeliverySeen} from './events.js';
import {readPageLink} from './links.js';
import {getDeliveryReference} from './recipients.js';
import {hasValidCode, submitCode} from './verification.js';

export const ENDED_LINK_LIFETIME_MS = DAY_MS;

/** The last position of an active SOS matters most once its phone is silent. */
const getLinkExpiry = ({state, updatedAt, expiresAt}) =>
  state === 'active' ? expiresAt : updatedAt + ENDED_LINK_LIFETIME_MS;

const getInvitationView = (context, contact) => {
  if (contact.state === 'verified') {
    return {name: 'confirmed'};
  }
  return {name: hasValidCode(context, contact) ? 'invitation' : 'codeExpired'};
};

const readAlertView = async (context, {eventId, contactId}) => {
  const {db, clock} = context;
  const [event, delivery] = await Promise.all([
    readDocument(db.doc(`sosEvents/${eventId}`)),
    readDocument(getDeliveryReference(context, eventId, contactId)),
  ]);
  const nowMs = clock.now();
  if (
    !event ||
    !delivery ||
    delivery.isRevoked ||
    nowMs >= getLinkExpiry(event)
  ) {
    return {name: 'linkExpired'};
  }
  const {startedAt, timeZone} = event;
  const details = {startedAt, timeZone, isSeen: delivery.state === 'seen'};
  if (event.state === 'active') {
    return {
      ...details,
      name: 'alert',
      position: getEventPosition(event),
      nowMs,
    };
  }
  if (await checkIsSuperseded(context, event)) {
    return {name: 'superseded'};
  }
  return {...details, name: event.isTest ? 'test' : 'ended'};
};

const readLinkedContact = async (context, token) => {
  const link = await readPageLink(context, token);
  const contact =
    link &&
    (await readDocument(context.db.doc(`sosContacts/${link.contactId}`)));
  return {link, contact};
};

/** Returns `{name, …}`, which describes the page of token. Writes nothing. */
export const readPageView = async (context, token) => {
  const {link, contact} = await readLinkedContact(context, token);
  const owner =
    contact && (await readDocument(context.db.doc(`users/${contact.ownerId}`)));
  if (!owner) {
    return {name: 'notFound'};
  }
  const {displayName} = owner;
  if (contact.state === 'revoked') {
    return {name: 'revoked', displayName};
  }
  const view = link.eventId
    ? await readAlertView(context, link)
    : getInvitationView(context, contact);
  return {...view, displayName};
};

/** Applies a submitted form. Returns the result of submitCode for `confirm`. */
export const submitPageForm = async (context, token, {action, code}) => {
  const {link, contact} = await readLinkedContact(context, token);
  if (!contact) {
    return null;
  }
  if (action === 'confirm') {
    return submitCode(context, contact, code);
  }
  await (action === 'revoke'
    ? revokeContact(context, contact)
    : markDeliverySeen(context, link.eventId, contact.id));
  return null;
};
