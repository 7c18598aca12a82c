import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import OfflineBanner from './OfflineBanner';
import ToastAnchor from './ToastAnchor';

/** Keeps header, children and footer clear of system bars and the keyboard. */
const Screen = ({
  header,
  footer,
  hasBottomInset = true,
  hasOfflineBanner = true,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  return (
    // An edge-to-edge Android window is not resized, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View
        style={[
          styles.fill,
          {paddingTop: insets.top, paddingBottom: bottomInset},
        ]}>
        <ToastAnchor>{header}</ToastAnchor>
        {hasOfflineBanner && <OfflineBanner />}
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });

export default Screen;
