import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import {ToastAnchorContext} from '../../context/ToastAnchorContext';
import {useCurrentToast} from '../../hooks/common/useToast';
import {HEADER_HEIGHT} from '../../theme/tokens';
import Toast from './Toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;

/**
 * Shows toasts over children, sliding out from under the focused screen's header.
 * It mounts the notifier only while there is a toast. An idle notifier keeps its
 * button above the screen, where a screen reader still reaches it.
 */
const ToastHost = ({children}) => {
  const {toast, clearToast} = useCurrentToast();
  const isReducedMotion = useReducedMotion();
  const {top} = useSafeAreaInsets();
  const [anchorHeight, setAnchorHeight] = useState(0);
  // A screen without a header can have a floating Back button in its position.
  const translateY = top + Math.max(anchorHeight, HEADER_HEIGHT);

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
    <ToastAnchorContext value={setAnchorHeight}>
      {children}
      {toast && (
        <View
          testID="toast-layer"
          style={[styles.layer, {transform: [{translateY}]}]}>
          <NotifierRoot
            key={toast.id}
            Component={Toast}
            animationDuration={isReducedMotion ? 0 : 200}
            onHidden={clearToast}
          />
        </View>
      )}
    </ToastAnchorContext>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});

export default ToastHost;
