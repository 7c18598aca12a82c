import {useCallback, useInsertionEffect, useRef} from 'react';

/**
 * Replaces React's useEffectEvent, which in 19.2 keeps the callback of the first
 * render in a memo or forwardRef component. The name keeps its lint rules.
 */
export const useEffectEvent = callback => {
  const callbackRef = useRef(callback);

  useInsertionEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...args) => callbackRef.current(...args), []);
};
