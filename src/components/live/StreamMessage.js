import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import UserAvatar from '../common/UserAvatar';

const StreamMessage = ({message: {authorId, text}}) => {
  const styles = useThemedStyles(createStyles);
  const {displayName} = useUser(authorId);
  return (
    <View style={styles.row}>
      <UserAvatar userId={authorId} size={28} />
      <View style={styles.bubble}>
        <AppText variant="caption" color="onFill" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText color="onFill">{text}</AppText>
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
    },
    bubble: {
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.media,
      backgroundColor: colors.scrim,
    },
  });

export default memo(StreamMessage);
