import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {getServerTime} from '../../store/common/serverTime';

/** Returns the estimated server time, updated every intervalMs. */
export const useServerTime = (intervalMs = 30000) => {
  const dispatch = useDispatch();
  const [nowMs, setNowMs] = useState(() => dispatch(getServerTime()));

  useEffect(() => {
    const timer = setInterval(
      () => setNowMs(dispatch(getServerTime())),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [dispatch, intervalMs]);

  return nowMs;
};
