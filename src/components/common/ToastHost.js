import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useCurrentToast} from '../../hooks/common/useToast';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import Toast from './Toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;
const BACK_BUTTON_MAX_X = MIN_TOUCH_SIZE + spacing.md;

/**
 * The toast covers the header's Back button. A press that starts at a pageX of
 * at most BACK_BUTTON_MAX_X dismisses the toast without calling onAction.
 */
const createPressOptions = onAction => {
  let isOverBackButton = false;
  return {
    containerProps: {
      onStartShouldSetResponderCapture: ({nativeEvent}) => {
        isOverBackButton = nativeEvent.pageX <= BACK_BUTTON_MAX_X;
        return false;
      },
    },
    onPress: () => {
      if (!isOverBackButton) {
        onAction?.();
      }
    },
  };
};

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
        ...createPressOptions(toast.onAction),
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
