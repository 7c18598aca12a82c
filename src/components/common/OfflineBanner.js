import {StyleSheet, View} from 'react-native';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import Footnote from './Footnote';

const OfflineBanner = ({style}) => {
  const styles = useThemedStyles(createStyles);
  const {isOnline, isConnected} = useConnectivity();
  return isConnected ? null : (
    <View aria-live="polite" style={[styles.banner, style]}>
      <Footnote icon="cloud-off-outline" color="warning">
        {isOnline ? 'Can’t reach Earshot. Reconnecting…' : 'You’re offline'}
      </Footnote>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    banner: {
      marginBottom: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 6,
      backgroundColor: colors.warningContainer,
    },
  });

export default OfflineBanner;
