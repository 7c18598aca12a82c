import {randomInt} from 'node:crypto';
import {normalizeDigits} from '../../../shared/phoneNumber.js';
import {MINUTE_MS} from '../../../shared/time.js';
import {compareAndSet} from './compareAndSet.js';
import {confirmContact} from './consent.js';
import {computeKeyedHash} from './links.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPT_COUNT = 5;

const hashCode = (context, contact, code) =>
  computeKeyedHash(context, 'code', contact.id, code);

/** Returns a new 6-digit code for contact. batch replaces the previous one. */
export const issueCode = (context, batch, contact) => {
  const {db, clock} = context;
  const code = String(randomInt(1e6)).padStart(6, '0');
  batch
    .update(db.doc(`sosPhones/${contact.id}`), {
      codeHash: hashCode(context, contact, code),
      attemptCount: 0,
    })
    .update(db.doc(`sosContacts/${contact.id}`), {
      codeExpiresAt: new Date(clock.now() + CODE_LIFETIME_MS),
    });
  return code;
};

export const expireCode = ({db}, contact) =>
  db.doc(`sosContacts/${contact.id}`).update({codeExpiresAt: null});

export const hasValidCode = ({clock}, contact) =>
  contact.state === 'pending' && contact.codeExpiresAt > clock.now();

/**
 * Confirms contact if input is its code. Returns `confirmed`, `malformed`,
 * `wrong` or `expired`. The attempt is counted before the comparison, so
 * parallel requests share the limit.
 */
export const submitCode = async (context, contact, input) => {
  const code = normalizeDigits(input).replace(/\D/g, '');
  if (!hasValidCode(context, contact)) {
    return 'expired';
  }
  if (code.length !== 6) {
    return 'malformed';
  }
  let attempt;
  const isCounted = await compareAndSet(
    context.db.doc(`sosPhones/${contact.id}`),
    ({attemptCount, codeHash}) => {
      attempt = {count: attemptCount + 1, codeHash};
      return attempt.count <= MAX_CODE_ATTEMPT_COUNT
        ? {attemptCount: attempt.count}
        : null;
    },
  );
  if (!isCounted) {
    return 'expired';
  }
  if (attempt.codeHash === hashCode(context, contact, code)) {
    await confirmContact(context, contact);
    return 'confirmed';
  }
  if (attempt.count === MAX_CODE_ATTEMPT_COUNT) {
    await expireCode(context, contact);
  }
  return 'wrong';
};
