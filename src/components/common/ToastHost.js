import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useCurrentToast} from '../../hooks/common/useToast';
import Toast from './Toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;

/**
 * Mounts the notifier only while there is a toast. An idle notifier keeps its
 * button above the screen, where a screen reader still reaches it.
 */
const ToastHost = () => {
  const {toast, clearToast} = useCurrentToast();
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      Notifier.showNotification({
        componentProps: toast,
        onPress: toast.onAction,
        duration: toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      });
    }
  }, [toast]);

  return (
    toast && (
      <NotifierRoot
        key={toast.id}
        Component={Toast}
        animationDuration={isReducedMotion ? 0 : 200}
        onHidden={clearToast}
      />
    )
  );
};

export default ToastHost;
