import {useEffect, useState} from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useEffectEvent} from '../../hooks/common/useEffectEvent';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';

/** A scrolling panel over a backdrop. position is `center` or `bottom`. */
const ModalPanel = ({label, position, footer, onDismiss, style, children}) => {
  const styles = useThemedStyles(createStyles);
  const {top} = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isReducedMotion ? 1 : 0),
  );

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, {
      toValue: 1,
      duration: 160,
      useNativeDriver: true,
    }).start();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.xxl, 0],
  });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[
        styles.layer,
        styles[position],
        {opacity: progress, paddingTop: top + spacing.lg},
      ]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.panel, {transform: [{translateY}]}, style]}>
        <ScrollView alwaysBounceVertical={false}>
          <View>{children}</View>
        </ScrollView>
        {footer}
      </Animated.View>
    </Animated.View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    layer: {flex: 1, backgroundColor: colors.scrim},
    center: {justifyContent: 'center'},
    bottom: {justifyContent: 'flex-end'},
    panel: {flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface},
  });

export default ModalPanel;
