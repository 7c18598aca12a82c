import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import UserAvatar from '../common/UserAvatar';

const MemberChip = ({userId, onRemove}) => {
  const styles = useThemedStyles(createStyles);
  const {displayName} = useUser(userId);
  return (
    <SpringPressable
      aria-label={`Remove ${displayName}`}
      onPress={onRemove}
      style={styles.chip}>
      <UserAvatar userId={userId} size={32} />
      <AppText variant="label">{getFirstName(displayName)}</AppText>
      <Icon name="close" size={18} color="secondaryText" />
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.primaryContainer,
    },
  });

export default MemberChip;
