import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {selectNotice} from '../../store/common/shellSlice';
import {createEmitter} from '../../utils/emitter';
import {getErrorMessage} from '../../utils/errorMessages';
import {isTransientError} from '../../utils/errors';
import {createId} from '../../utils/ids';
import {useOpenLink} from './useOpenLink';

const toasts = createEmitter();
const retryDismissals = createEmitter();

/** toast is `{message, tone: 'info'|'success'|'error', actionLabel, onAction}`. */
const showToast = toast => toasts.emit({...toast, id: createId()});

/** Retry repeats the failed input, so an edit of that input must call this. */
export const dismissRetryToast = () => retryDismissals.emit();

/** Returns `{showToast(toast), showError(error, onRetry)}`. */
export const useToast = () => {
  const {permissions} = useServices();
  const openLink = useOpenLink();

  return useMemo(() => {
    const getAction = (error, onRetry) => {
      if (error.details?.canUpgrade) {
        return {actionLabel: 'See Plus', onAction: () => openLink('plan')};
      }
      if (error.code === 'permission-denied') {
        return {actionLabel: 'Settings', onAction: permissions.openSettings};
      }
      return onRetry && isTransientError(error)
        ? {actionLabel: 'Retry', onAction: onRetry, isRetry: true}
        : {};
    };
    const showError = (error, onRetry) =>
      showToast({
        message: getErrorMessage(error),
        tone: 'error',
        ...getAction(error, onRetry),
      });
    return {showToast, showError};
  }, [openLink, permissions]);
};

/** Returns the latest toast, from showToast or from the store's notice. */
export const useCurrentToast = () => {
  const [toast, setToast] = useState(null);
  const notice = useSelector(selectNotice);
  const {showError} = useToast();
  const openLink = useOpenLink();

  useEffect(() => toasts.subscribe(setToast), []);

  useEffect(() => {
    if (toast?.isRetry) {
      return retryDismissals.subscribe(() => setToast(null));
    }
  }, [toast]);

  useEffect(() => {
    if (notice?.error) {
      showError(notice.error);
    } else if (notice) {
      const {link, ...fields} = notice.toast;
      showToast({...fields, onAction: link && (() => openLink(link))});
    }
  }, [notice, openLink, showError]);

  return {toast, clearToast: () => setToast(null)};
};
