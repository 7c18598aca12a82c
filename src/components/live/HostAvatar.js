import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import Badge from '../common/Badge';
import UserAvatar from '../common/UserAvatar';

const HostAvatar = ({stream, size}) => {
  const styles = useThemedStyles(createStyles);
  const isLive = stream.state === 'live';
  return (
    <View style={[styles.ring, isLive && styles.liveRing]}>
      <UserAvatar userId={stream.hostId} size={size} />
      {isLive && <Badge text="LIVE" fill="danger" style={styles.badge} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    ring: {
      alignItems: 'center',
      padding: 3,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    liveRing: {borderColor: colors.danger, marginBottom: spacing.xs},
    badge: {position: 'absolute', bottom: -spacing.sm},
  });

export default HostAvatar;
