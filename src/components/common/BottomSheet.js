import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import ModalLayer from './ModalLayer';

/**
 * A sheet for short choices. Text input and long lists belong on a screen. footer
 * stays in view while children scroll.
 */
const BottomSheet = ({isVisible, title, footer, onDismiss, children}) => {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      position="bottom"
      footer={
        footer && <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      }
      onDismiss={onDismiss}
      style={styles.sheet}>
      <View style={!footer && {paddingBottom}}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  sheet: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  title: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

export default BottomSheet;
