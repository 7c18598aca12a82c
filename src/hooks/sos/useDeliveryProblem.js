import {useEffect, useState} from 'react';
import {useConnectivity} from '../common/useConnectivity';
import {useSosDeliveries, useSosRequestError} from './useSosAlert';
import {useSosRecipients} from './useSosContacts';

export const SLOW_REQUEST_MS = 5000;

const getUnsentProblem = ({isOnline, requestError, isSlow}) => {
  if (isOnline && requestError?.code === 'rate-limited') {
    return 'rateLimited';
  }
  if (!isOnline || requestError) {
    return 'noConnection';
  }
  return isSlow ? 'slowRequest' : null;
};

const getSentProblem = ({isOnline, deliveries, recipients}) => {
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
  return isOnline ? null : 'disconnected';
};

/** Returns the name of the problem that delays alert, or null. */
export const useDeliveryProblem = alert => {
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
    ? getSentProblem({isOnline, deliveries, recipients})
    : getUnsentProblem({isOnline, requestError, isSlow});
};
