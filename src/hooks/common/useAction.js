import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {callOperation} from '../../store/common/requestEndpoints';
import {useToast} from './useToast';

/**
 * Returns `[runAction, isPending]` for a thunk that the user starts. A second
 * call during the first is ignored. A failure shows a toast with a retry, unless
 * onError(error) returns true. onSuccess(result, argument) runs only while the
 * component is mounted.
 */
export const useAction = (createThunk, {onSuccess, onError} = {}) => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);
  const callbacksRef = useRef({createThunk, onSuccess, onError});

  useEffect(() => {
    callbacksRef.current = {createThunk, onSuccess, onError};
    return () => {
      callbacksRef.current = {createThunk};
    };
  });

  const runAction = useCallback(
    async argument => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsPending(true);
      try {
        const thunk = callbacksRef.current.createThunk(argument);
        const result = await dispatch(thunk);
        callbacksRef.current.onSuccess?.(result, argument);
      } catch (error) {
        if (!callbacksRef.current.onError?.(error)) {
          showError(error, () => runAction(argument));
        }
      } finally {
        isRunningRef.current = false;
        setIsPending(false);
      }
    },
    [dispatch, showError],
  );

  return [runAction, isPending];
};

/** Like useAction, for the server operation operationName. */
export const useOperation = (operationName, callbacks) =>
  useAction(input => callOperation(operationName, input), callbacks);
