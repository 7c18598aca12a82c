import {useEffect, useState} from 'react';
import {useConnectivity} from '../common/useConnectivity';
import {useServerTime} from '../common/useServerTime';
import {useSosDeliveries, useSosRequestError} from './useSosAlert';
import {useSosRecipients} from './useSosContacts';

export const SLOW_REQUEST_MS = 5000;
export const UNSEEN_WARNING_DELAY_MS = 60000;

const getUnsentProblem = ({isOnline, requestError, isSlow}) => {
  if (isOnline && requestError?.code === 'rate-limited') {
    return 'rateLimited';
  }
  if (!isOnline || requestError) {
    return 'noConnection';
  }
  return isSlow ? 'slowRequest' : null;
};

const getSentProblem = ({isOnline, deliveries, recipients, ageMs}) => {
  const states = deliveries
    ?.filter(({isRevoked}) => !isRevoked)
    .map(({state}) => state);
  if (states?.length === 0 && recipients?.length === 0) {
    return 'noRecipients';
  }
  if (states?.includes('failed')) {
    return states.includes('sent') || states.includes('seen')
      ? 'someFailed'
      : 'noneSent';
  }
  if (!isOnline) {
    return 'disconnected';
  }
  if (states?.includes('seen')) {
    return null;
  }
  // An in-app alert counts as sent although the contact's app can be closed.
  if (states?.includes('sent')) {
    return ageMs >= UNSEEN_WARNING_DELAY_MS ? 'unseen' : null;
  }
  return states && ageMs >= SLOW_REQUEST_MS ? 'slowRequest' : null;
};

/** Returns the name of the problem that delays alert, or null. event can be null. */
export const useDeliveryProblem = (alert, event) => {
  const nowMs = useServerTime(SLOW_REQUEST_MS);
  const ageMs = event ? nowMs - event.createdAt : 0;
  const {isOnline} = useConnectivity();
  const requestError = useSosRequestError();
  const deliveries = useSosDeliveries(alert.id);
  const recipients = useSosRecipients();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return alert.phase === 'active'
    ? getSentProblem({isOnline, deliveries, recipients, ageMs})
    : getUnsentProblem({isOnline, requestError, isSlow});
};
