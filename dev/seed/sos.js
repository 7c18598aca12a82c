import {DAY_MS} from '../../functions/shared/time.js';
import {readDocument} from '../../functions/src/domain/common/documents.js';
import {confirmContact} from '../../functions/src/domain/sos/consent.js';

/** Returns the id of a contact of owner that user has accepted. */
export const addVerifiedUserContact = async (owner, user) => {
  const {contactId} = await owner.call('addSosUserContact', {
    userId: user.userId,
  });
  await user.call('acceptSosInvitation', {contactId});
  return contactId;
};

/** Returns the result of addSosPhoneContact. fields has name and phoneNumber. */
export const invitePhoneContact = (owner, fields) =>
  owner.call('addSosPhoneContact', {
    regionCode: 'US',
    smsConsent: true,
    ...fields,
  });

export const addVerifiedPhoneContact = async (context, owner, fields) => {
  const {contactId} = await invitePhoneContact(owner, fields);
  await confirmContact(
    context,
    await readDocument(context.db.doc(`sosContacts/${contactId}`)),
  );
  return contactId;
};

export const seedSos = async (context, {alex, maya, jonas, priya}) => {
  // Old enough that the notifications of this setup have expired.
  context.clock.setTime(Date.now() - 12 * DAY_MS);
  await addVerifiedUserContact(alex, maya);
  await addVerifiedUserContact(maya, alex);
  await addVerifiedPhoneContact(context, alex, {
    name: 'Lena Kim',
    phoneNumber: '206 555 0142',
  });
  await addVerifiedPhoneContact(context, maya, {
    name: 'Daniel Okafor',
    phoneNumber: '415 555 0178',
  });
  await addVerifiedUserContact(alex, jonas);
  await priya.call('addSosUserContact', {userId: maya.userId});
};
