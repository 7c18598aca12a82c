import {StyleSheet, View} from 'react-native';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useColors} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {formatClockTime, formatRelativeTime} from '../../utils/format';
import AppText from '../common/AppText';
import UserAvatar from '../common/UserAvatar';

const SenderSummary = ({event: {ownerId, startedAt}, name}) => {
  const colors = useColors();
  const nowMs = useServerTime(5000);
  return (
    <View style={[styles.card, {backgroundColor: colors.danger}]}>
      <View style={[styles.avatar, {borderColor: colors.onFill}]}>
        <UserAvatar userId={ownerId} size={48} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          color="onFill"
          numberOfLines={2}>
          SOS from {name}
        </AppText>
        <AppText variant="metadata" color="onFill">
          Sent at {formatClockTime(startedAt)} ·{' '}
          {formatRelativeTime(startedAt, nowMs)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  avatar: {borderWidth: 2, borderRadius: radii.full},
  text: {flex: 1},
});

export default SenderSummary;
