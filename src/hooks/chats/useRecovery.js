import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  recoveryCodeSaved,
  recoveryPromptDismissed,
  selectIdentityKey,
  selectIsCodeUnsaved,
  selectIsLocked,
  selectIsPromptDismissed,
} from '../../store/chats/identitySlice';
import {
  loadIdentity,
  readRecoveryCode,
  resetIdentity,
  restoreIdentity,
} from '../../store/chats/identityThunks';
import {getPublishedIdentity} from '../../store/chats/keyEndpoints';
import {serializeError} from '../../utils/errors';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';

export const useIsRecoveryCodeUnsaved = () => useSelector(selectIsCodeUnsaved);

/** True on a phone that needs the recovery code, or new keys, to use chats. */
export const useAreChatsLocked = () => useSelector(selectIsLocked);

export const useRecoveryPrompt = () => {
  const dispatch = useDispatch();
  const isDismissed = useSelector(selectIsPromptDismissed);
  return {
    isVisible: useIsRecoveryCodeUnsaved() && !isDismissed,
    dismissPrompt: () => dispatch(recoveryPromptDismissed()),
  };
};

/** recoveryCode is null until the phone has an identity. */
export const useRecoveryCode = () => {
  const dispatch = useDispatch();
  const identityKey = useSelector(selectIdentityKey);
  const listener = useListener(getPublishedIdentity);
  const [{recoveryCode = null, error}, setResult] = useState({});

  const loadCode = useCallback(async () => {
    try {
      const hasIdentity = Boolean(await dispatch(loadIdentity()));
      setResult(
        hasIdentity ? {recoveryCode: await dispatch(readRecoveryCode())} : {},
      );
    } catch (keychainError) {
      setResult({error: serializeError({message: keychainError.message})});
    }
  }, [dispatch]);

  useEffect(() => {
    loadCode();
  }, [identityKey, loadCode]);

  return {
    recoveryCode,
    error: error ?? listener.error,
    retry: error ? loadCode : listener.retry,
    confirmSaved: () => dispatch(recoveryCodeSaved()),
  };
};

export const useRestoreIdentity = callbacks =>
  useAction(restoreIdentity, callbacks);

export const useResetIdentity = callbacks =>
  useAction(resetIdentity, callbacks);
