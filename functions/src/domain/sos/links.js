import {createHmac} from 'node:crypto';
import {readDocument} from '../common/documents.js';

/** Returns 128 bits, in hexadecimal, that only a holder of hashKey can compute. */
export const computeKeyedHash = ({sosConfig}, ...values) =>
  createHmac('sha256', sosConfig.hashKey)
    .update(JSON.stringify(values))
    .digest('hex')
    .slice(0, 32);

const getLinkReference = (context, token) =>
  context.db.doc(`sosLinks/${computeKeyedHash(context, 'link', token)}`);

/**
 * Adds to batch the link to a phone contact's page for eventId, or to their
 * invitation page if eventId is null. Returns its URL, which is always the same.
 */
export const addPageLink = (
  context,
  batch,
  {contactId, eventId = null, expiresAt = null},
) => {
  const token = computeKeyedHash(context, 'token', contactId, eventId);
  batch.set(getLinkReference(context, token), {
    contactId,
    eventId,
    expiresAt: expiresAt && new Date(expiresAt),
  });
  return `${context.sosConfig.pageUrl}/${token}`;
};

export const readPageLink = (context, token) =>
  readDocument(getLinkReference(context, token));
