import {useEffect, useState} from 'react';

/** Returns true from delayMs after the component has mounted. */
export const useHasElapsed = delayMs => {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return hasElapsed;
};
