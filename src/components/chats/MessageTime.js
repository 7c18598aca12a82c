import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {formatClockTime} from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const STATUSES = {
  pending: {icon: 'clock-outline', label: 'Pending'},
  failed: {icon: 'alert-circle-outline', label: 'Not sent'},
  sent: {icon: 'check', label: 'Sent'},
  delivered: {icon: 'check-all', label: 'Delivered'},
  read: {icon: 'check-all', label: 'Read'},
};

const ACTIONS = [{name: 'activate', label: 'Message options'}];

/**
 * The time and delivery state of a message. A screen reader opens the options
 * here, since the bubble must leave its links and controls reachable.
 */
const MessageTime = ({
  message,
  status,
  prefix,
  isOnFill = Boolean(status),
  onSelect,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const {icon, label = 'Received'} = STATUSES[status] ?? {};
  const time = formatClockTime(message.sentAt);
  const isRead = status === 'read';
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${time}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onSelect}
      style={[styles.row, style]}>
      <AppText
        variant="caption"
        color={isOnFill ? 'onFill' : 'secondaryText'}
        style={styles.text}>
        {prefix ? `${prefix} · ${time}` : time}
      </AppText>
      {icon && (
        <View style={[styles.status, isRead && styles.readStatus]}>
          <Icon
            name={icon}
            size={isRead ? 12 : 14}
            color={isRead ? 'primary' : 'onFill'}
          />
        </View>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    text: {flexShrink: 1, fontWeight: '400'},
    status: {
      width: 16,
      height: 16,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    readStatus: {backgroundColor: colors.onFill},
  });

export default MessageTime;
