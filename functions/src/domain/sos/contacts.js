import {DomainError} from '../../../shared/errors.js';
import {normalizePhoneNumber} from '../../../shared/phoneNumber.js';
import {MAX_SOS_CONTACT_COUNT} from '../../../shared/sos.js';
import {readDocument, requireDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {compareAndSet} from './compareAndSet.js';
import {authorizeInvitation, sendInvitation} from './invitations.js';
import {computeKeyedHash} from './links.js';
import {assertOwner} from './ownership.js';
import {alertNewRecipients, readContacts} from './recipients.js';
import {deleteContact} from './removal.js';
import {hasValidCode} from './verification.js';

const requireOwnContact = async ({db}, ownerId, contactId) =>
  assertOwner(
    await requireDocument(db.doc(`sosContacts/${contactId}`)),
    ownerId,
  );

/** Returns false, and writes nothing, if the contact already exists. */
const createContact = (context, {id, invitedAt, ...fields}, phoneNumber) =>
  context.db.runTransaction(async transaction => {
    const contacts = await readContacts(context, fields.ownerId, transaction);
    if (contacts.some(contact => contact.id === id)) {
      return false;
    }
    if (contacts.length >= MAX_SOS_CONTACT_COUNT) {
      throw new DomainError(
        'sos-contact-limit',
        `ownerId "${fields.ownerId}" has ${contacts.length} contacts`,
      );
    }
    transaction.create(context.db.doc(`sosContacts/${id}`), {
      ...fields,
      smsConsent: phoneNumber !== null,
      state: 'pending',
      isIncluded: true,
      codeExpiresAt: null,
      invitedAt: new Date(invitedAt),
      createdAt: new Date(invitedAt),
    });
    if (phoneNumber) {
      transaction.set(context.db.doc(`sosPhones/${id}`), {phone: phoneNumber});
    }
    return true;
  });

/** Returns `{contactId, outcome}`: `exists`, or a result of sendInvitation. */
export const reinviteContact = async (context, ownerId, {contactId}) => {
  const {db, clock} = context;
  const contact = await requireOwnContact(context, ownerId, contactId);
  const secrets = await readDocument(db.doc(`sosPhones/${contactId}`));
  await authorizeInvitation(context, contact, secrets?.phone);
  const invitedAt = clock.now();
  const isPending = await compareAndSet(
    db.doc(`sosContacts/${contactId}`),
    ({state}) =>
      state === 'verified'
        ? null
        : {state: 'pending', invitedAt: new Date(invitedAt)},
  );
  const outcome = isPending
    ? await sendInvitation(context, {...contact, invitedAt}, secrets?.phone)
    : 'exists';
  return {contactId, outcome};
};

const needsInvitation = (context, contact) =>
  contact.state === 'revoked' ||
  (contact.state === 'pending' &&
    !contact.contactUserId &&
    !hasValidCode(context, contact));

const addContact = async (context, fields, phoneNumber = null) => {
  const {id: contactId, ownerId, name} = fields;
  const reference = context.db.doc(`sosContacts/${contactId}`);
  const existingContact = await readDocument(reference);
  if (existingContact) {
    // A retry after a lost response can carry a name that was edited since.
    if (existingContact.state !== 'verified' && existingContact.name !== name) {
      await reference.update({name});
    }
    return needsInvitation(context, existingContact)
      ? reinviteContact(context, ownerId, {contactId})
      : {contactId, outcome: 'exists'};
  }
  const contact = {...fields, invitedAt: context.clock.now()};
  await requireUser(context, ownerId);
  await authorizeInvitation(context, contact, phoneNumber);
  const outcome = (await createContact(context, contact, phoneNumber))
    ? await sendInvitation(context, contact, phoneNumber)
    : 'exists';
  return {contactId, outcome};
};

export const addUserContact = async (context, ownerId, {userId}) => {
  if (userId === ownerId) {
    throw new DomainError('invalid-input', 'userId equals ownerId');
  }
  await requireUser(context, userId);
  return addContact(context, {
    id: `${ownerId}_${userId}`,
    ownerId,
    contactUserId: userId,
    name: null,
  });
};

/** The id derives from the E.164 number, so all its spellings are one contact. */
export const addPhoneContact = (context, ownerId, input) => {
  const phoneNumber = normalizePhoneNumber(input.phoneNumber, input.regionCode);
  const hash = computeKeyedHash(context, 'contact', ownerId, phoneNumber);
  return addContact(
    context,
    {id: `${ownerId}_${hash}`, ownerId, contactUserId: null, name: input.name},
    phoneNumber,
  );
};

export const setContactInclusion = async (
  context,
  ownerId,
  {contactId, isIncluded},
) => {
  await requireOwnContact(context, ownerId, contactId);
  await context.db.doc(`sosContacts/${contactId}`).update({isIncluded});
  await alertNewRecipients(context, ownerId);
};

export const removeContact = async (context, ownerId, {contactId}) => {
  const contact = await readDocument(
    context.db.doc(`sosContacts/${contactId}`),
  );
  if (contact) {
    await deleteContact(context, assertOwner(contact, ownerId));
  }
};
