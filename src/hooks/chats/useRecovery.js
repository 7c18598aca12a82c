import {useEffect, useState} from 'react';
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
  readRecoveryCode,
  resetIdentity,
  restoreIdentity,
} from '../../store/chats/identityThunks';
import {getPublishedIdentity} from '../../store/chats/keyEndpoints';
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
  const {error, retry} = useListener(getPublishedIdentity);
  const [recoveryCode, setRecoveryCode] = useState(null);

  useEffect(() => {
    if (identityKey) {
      dispatch(readRecoveryCode()).then(setRecoveryCode);
    }
  }, [dispatch, identityKey]);

  return {
    recoveryCode,
    error,
    retry,
    confirmSaved: () => dispatch(recoveryCodeSaved()),
  };
};

export const useRestoreIdentity = callbacks =>
  useAction(restoreIdentity, callbacks);

export const useResetIdentity = callbacks =>
  useAction(resetIdentity, callbacks);
