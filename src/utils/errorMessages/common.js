import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {formatFileSize} from '../format';

export default {
  unknown: 'Something went wrong. Please try again.',
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  unavailable: 'Earshot can’t be reached right now. Please try again.',
  unauthenticated: 'We couldn’t confirm that you’re signed in. Try again.',
  'invalid-input': 'Some of those details aren’t valid. Check them and retry.',
  'not-allowed': 'You don’t have access to this.',
  'not-found': 'This is no longer available.',
  'rate-limited': ({retryAfterMs}) =>
    `Too many attempts. Try again in ${formatDistanceStrict(0, retryAfterMs, {roundingMethod: 'ceil'})}.`,
  'sign-in-failed': 'Sign-in didn’t finish. Please try again.',
  'session-revoked': 'You were signed out. Sign in again to continue.',
  'account-disabled': 'This account is suspended or being deleted.',
  'account-deleted': 'This account was deleted. Sign in again to start anew.',
  'handle-taken': 'That handle is taken. Try another one.',
  'user-not-found': 'We couldn’t find that person. Check the handle.',
  'user-unreachable': 'You can’t contact this person.',
  'permission-denied': ({permission}) =>
    `Allow ${permission} access in Settings to use this.`,
  'capture-failed':
    'The microphone or camera didn’t start. Another app may be using it.',
  'playback-failed': 'This audio couldn’t be played. Check your connection.',
  'transfer-failed': 'The file didn’t transfer. Please try again.',
  'media-unavailable': 'That file is no longer available. Attach it again.',
  'file-empty': 'This file is empty.',
  'file-unreadable': 'This file couldn’t be opened. Try another one.',
  'file-too-large': ({sizeBytes, maxSizeBytes, plan}) =>
    `This file is ${formatFileSize(sizeBytes)}. The ${plan === 'plus' ? 'Plus' : 'free'} plan allows files up to ${formatFileSize(maxSizeBytes)}.`,
};
