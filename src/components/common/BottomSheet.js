import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../../theme/tokens';
import AppText from './AppText';
import ModalLayer from './ModalLayer';

/** A sheet for short choices. Text input and long lists belong on a screen. */
const BottomSheet = ({isVisible, title, onDismiss, children}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      position="bottom"
      onDismiss={onDismiss}
      style={styles.sheet}>
      <View style={{paddingBottom: bottom + spacing.md}}>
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
});

export default BottomSheet;
