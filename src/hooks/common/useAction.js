import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {callOperation} from '../../store/common/requestEndpoints';
import {useToast} from './useToast';

/**
 * Returns `[runAction, isPending]` for a thunk that the user starts. A second
 * call during the first is ignored. A failure shows a toast with a retry, unless
 * onError(error) returns true. onSuccess(result, argument) runs only while the
 * component is mounted, and after a render with isPending, so that
 * DiscardChangesDialog lets it navigate. onFulfilled(result, argument) runs
 * before it, also after the component has unmounted.
 */
export const useAction = (
  createThunk,
  {onFulfilled, onSuccess, onError} = {},
) => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [pendingRun, setPendingRun] = useState(null);
  const isRunningRef = useRef(false);
  const callbacksRef = useRef({createThunk, onFulfilled, onSuccess, onError});

  useEffect(() => {
    callbacksRef.current = {createThunk, onFulfilled, onSuccess, onError};
    return () => {
      callbacksRef.current = {createThunk, onFulfilled};
    };
  });

  useEffect(() => {
    pendingRun?.onRender();
  }, [pendingRun]);

  const runAction = useCallback(
    async argument => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      const pendingRender = new Promise(onRender => setPendingRun({onRender}));
      try {
        const thunk = callbacksRef.current.createThunk(argument);
        const result = await dispatch(thunk);
        callbacksRef.current.onFulfilled?.(result, argument);
        await pendingRender;
        callbacksRef.current.onSuccess?.(result, argument);
      } catch (error) {
        if (!callbacksRef.current.onError?.(error)) {
          showError(error, () => runAction(argument));
        }
      } finally {
        isRunningRef.current = false;
        setPendingRun(null);
      }
    },
    [dispatch, showError],
  );

  return [runAction, pendingRun !== null];
};

/** Like useAction, for the server operation operationName. */
export const useOperation = (operationName, callbacks) =>
  useAction(input => callOperation(operationName, input), callbacks);
