import {getErrorMessage} from './errorMessages';

const getEndedStatus = ({call, error}, userId) => {
  if (error) {
    return 'failed';
  }
  if (call.answeredAt || call.callerId !== userId) {
    return 'ended';
  }
  return call.isBusy ? 'busy' : call.state;
};

const getJoinedStatus = (call, remotes) => {
  if (call.state === 'ringing') {
    return 'ringing';
  }
  if (remotes.some(({isConnected}) => isConnected)) {
    return 'active';
  }
  return remotes.some(({hasConnected}) => hasConnected)
    ? 'reconnecting'
    : 'connecting';
};

/**
 * Returns `incoming`, `dialing`, `ringing`, `connecting`, `active`,
 * `reconnecting`, `ended`, `missed`, `declined`, `busy` or `failed`.
 */
export const getCallStatus = (session, {userId, remotes, isOnline}) => {
  switch (session.phase) {
    case 'incoming':
      return 'incoming';
    case 'joining':
      return session.call ? 'connecting' : 'dialing';
    case 'joined':
      return isOnline ? getJoinedStatus(session.call, remotes) : 'reconnecting';
    default:
      return getEndedStatus(session, userId);
  }
};

const LABELS_BY_STATUS = {
  dialing: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
  missed: 'No answer',
  declined: 'Call declined',
  busy: 'On another call',
};

/** An active call has no label, because it shows its duration. */
export const getCallStatusLabel = ({status, kind, error}) => {
  if (status === 'incoming') {
    return `Incoming ${kind} call`;
  }
  return error ? getErrorMessage(error) : LABELS_BY_STATUS[status];
};
