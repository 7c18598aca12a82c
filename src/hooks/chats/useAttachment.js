import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  loadAttachmentUri,
  shareAttachment,
} from '../../store/chats/attachmentThunks';
import {selectNetworkChangeCount} from '../../store/common/shellSlice';
import {useAction} from '../common/useAction';
import {useEffectEvent} from '../common/useEffectEvent';

/** Returns a function that resolves with the URI of the decrypted attachment. */
export const useAttachmentLoader = attachment => {
  const dispatch = useDispatch();
  return () => dispatch(loadAttachmentUri(attachment));
};

/** Loads attachment while isEnabled. Returns `{uri, progress, error, retry}`. */
export const useAttachmentUri = (attachment, isEnabled = true) => {
  const [result, setResult] = useState({});
  const networkChangeCount = useSelector(selectNetworkChangeCount);
  const [loadUri, isLoading] = useAction(
    () => loadAttachmentUri(attachment, progress => setResult({progress})),
    {
      onSuccess: uri => setResult({uri}),
      onError: error => {
        setResult({error});
        return true;
      },
    },
  );

  const loadMissingUri = useEffectEvent(() => !result.uri && loadUri());
  useEffect(() => {
    if (isEnabled) {
      loadMissingUri();
    }
  }, [isEnabled, networkChangeCount]);

  return {...result, error: isLoading ? null : result.error, retry: loadUri};
};

/** Returns `{shareFile, isLoading, progress}`. */
export const useAttachmentSharing = attachment => {
  const [progress, setProgress] = useState(0);
  const [shareFile, isLoading] = useAction(() =>
    shareAttachment(attachment, setProgress),
  );
  return {shareFile, isLoading, progress};
};
