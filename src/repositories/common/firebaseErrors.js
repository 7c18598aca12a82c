import {DomainError} from '../../../functions/shared/errors';
import {applyTimeout} from '../../utils/promises';

const ERROR_CODES_BY_FIREBASE_CODE = {
  'permission-denied': 'not-allowed',
  'not-found': 'not-found',
  unavailable: 'unavailable',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  // A callable reports a network failure as `internal`.
  'functions/internal': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'account-disabled',
  'auth/credential-already-in-use': 'credential-in-use',
  'auth/email-already-in-use': 'credential-in-use',
  'auth/user-mismatch': 'credential-mismatch',
};

export const convertFirebaseError = error => {
  if (error instanceof DomainError) {
    return error;
  }
  const refusal = error.details;
  return new DomainError(
    refusal?.code ?? ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown',
    error.message,
    refusal?.details,
  );
};

/**
 * Gives a Firebase request the 15 s timeout and a DomainError on failure. A
 * Firestore write that timed out can still be applied later.
 */
export const awaitRequest = async request => {
  try {
    return await applyTimeout(request);
  } catch (error) {
    throw convertFirebaseError(error);
  }
};
