import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectActivity} from '../../store/radio/activitySlice';

const TICK_INTERVAL_MS = 250;

/** Returns how long the user has been on air. */
export const useTransmissionDurationMs = () => {
  const [nowMs, setNowMs] = useState(Date.now);
  const startedAt = useSelector(
    state => selectActivity(state).transmission?.startedAt,
  );

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, nowMs - (startedAt ?? nowMs));
};
