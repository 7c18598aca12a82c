import {embedName} from '../../../shared/bidi.js';
import {DomainError} from '../../../shared/errors.js';
import {readDocument, requireDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {compareAndSet} from './compareAndSet.js';
import {assertOwner} from './ownership.js';
import {alertNewRecipients} from './recipients.js';
import {deleteContact, disableContact} from './removal.js';

const NOTICES_BY_STATE = {
  verified: {title: 'SOS contact confirmed', text: 'will get your SOS alerts.'},
  revoked: {title: 'SOS contact opted out', text: 'won’t get your SOS alerts.'},
};

const notifyOwner = async (context, contact, state) => {
  const {contactUserId} = contact;
  const name = contactUserId
    ? (await requireUser(context, contactUserId)).displayName
    : contact.name;
  await context.push.send(contact.ownerId, {
    id: `sos-${state}-${contact.id}-${contact.invitedAt}`,
    category: 'sosUpdates',
    senderId: contactUserId,
    title: NOTICES_BY_STATE[state].title,
    body: `${embedName(name)} ${NOTICES_BY_STATE[state].text}`,
    link: 'sos/setup',
  });
};

export const confirmContact = async (context, contact) => {
  const isConfirmed = await compareAndSet(
    context.db.doc(`sosContacts/${contact.id}`),
    ({state}) =>
      state === 'revoked' ? null : {state: 'verified', codeExpiresAt: null},
  );
  if (!isConfirmed) {
    throw new DomainError(
      'not-found',
      `contactId "${contact.id}" has no open invitation`,
    );
  }
  await alertNewRecipients(context, contact.ownerId);
  await notifyOwner(context, contact, 'verified');
};

/** Declines an invitation, or withdraws an earlier consent. */
export const revokeContact = async (context, contact) => {
  await disableContact(context, contact);
  await notifyOwner(context, contact, 'revoked');
};

const requireInvitation = async ({db}, userId, contactId) =>
  assertOwner(
    await requireDocument(db.doc(`sosContacts/${contactId}`)),
    userId,
    'contactUserId',
  );

export const acceptInvitation = async (context, userId, {contactId}) =>
  confirmContact(context, await requireInvitation(context, userId, contactId));

export const revokeConsent = async (context, userId, {contactId}) =>
  revokeContact(context, await requireInvitation(context, userId, contactId));

/** Ends the SOS contacts between two users, in both directions. */
export const endSosContactsOnBlock = async (context, blockerId, blockedId) => {
  const [ownContact, invitation] = await Promise.all(
    [`${blockerId}_${blockedId}`, `${blockedId}_${blockerId}`].map(id =>
      readDocument(context.db.doc(`sosContacts/${id}`)),
    ),
  );
  await Promise.all([
    ownContact && deleteContact(context, ownContact),
    invitation && revokeContact(context, invitation),
  ]);
};
