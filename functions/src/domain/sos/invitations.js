import * as logger from 'firebase-functions/logger';
import {formatSenderName} from '../../../shared/sosMessage.js';
import {DAY_MS} from '../../../shared/time.js';
import {consumeRateLimit} from '../common/rateLimits.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {addPageLink, computeKeyedHash} from './links.js';
import {expireCode, issueCode} from './verification.js';

export const SENDER_INVITATION_LIMIT = {maxCount: 20, windowMs: DAY_MS};
export const RECIPIENT_INVITATION_LIMIT = {maxCount: 6, windowMs: DAY_MS};

/**
 * Throws unless ownerId may invite contactUserId or phoneNumber now. The limit
 * of a number counts the invitations of all senders.
 */
export const authorizeInvitation = async (
  context,
  {ownerId, contactUserId},
  phoneNumber,
) => {
  await requireActiveUser(context, ownerId);
  if (contactUserId) {
    await assertNotBlocked(context, ownerId, contactUserId);
  }
  await consumeRateLimit(
    context,
    `${ownerId}_sosInvitation`,
    SENDER_INVITATION_LIMIT,
  );
  await consumeRateLimit(
    context,
    computeKeyedHash(context, 'limit', phoneNumber ?? [ownerId, contactUserId]),
    RECIPIENT_INVITATION_LIMIT,
  );
};

const sendSmsInvitation = async (context, {contact, owner, phoneNumber}) => {
  const batch = context.db.batch();
  const code = issueCode(context, batch, contact);
  const pageUrl = addPageLink(context, batch, {contactId: contact.id});
  await batch.commit();
  try {
    await context.sms.send(
      phoneNumber,
      `${formatSenderName(owner.displayName)} asks you to be their SOS contact on Earshot. ` +
        `Code: ${code} (valid for 10 minutes). Accept or decline: ${pageUrl}`,
    );
    return 'invited';
  } catch (error) {
    logger.warn(`Invitation of contactId "${contact.id}": ${error.message}`);
    // The SMS can still arrive, so its code stays valid.
    if (error.isUnconfirmed) {
      return 'sms-unconfirmed';
    }
    await expireCode(context, contact);
    return 'sms-failed';
  }
};

/** Returns `invited`, `sms-unconfirmed` or `sms-failed`. */
export const sendInvitation = async (context, contact, phoneNumber) => {
  const owner = await requireUser(context, contact.ownerId);
  if (phoneNumber) {
    return sendSmsInvitation(context, {contact, owner, phoneNumber});
  }
  await context.push.send(contact.contactUserId, {
    id: `sos-invited-${contact.id}-${contact.invitedAt}`,
    category: 'sosUpdates',
    senderId: owner.id,
    title: 'SOS contact request',
    body: `${formatSenderName(owner.displayName)} asks you to be their SOS contact.`,
    link: 'sos/setup',
  });
  return 'invited';
};
