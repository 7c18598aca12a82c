import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import {formatRelativeTime} from '../../utils/format';
import AppText from '../common/AppText';
import SpringPressable from '../common/SpringPressable';
import UserAvatar from '../common/UserAvatar';

export const AUTHOR_AVATAR_SIZE = 40;

/** The author and age of a post, comment or story. detailText replaces the handle. */
const AuthorLink = ({content, detailText, isOnMedia = false}) => {
  const {authorId: userId, createdAt, editedAt} = content;
  const {displayName, handle} = useUser(userId);
  const openProfile = useOpenProfile(userId);
  const age = formatRelativeTime(createdAt, useServerTime());
  const prefix = detailText ?? (handle && `@${handle}`);
  const color = isOnMedia ? 'onFill' : 'secondaryText';

  return (
    <SpringPressable pressedScale={1} onPress={openProfile} style={styles.link}>
      <UserAvatar userId={userId} size={AUTHOR_AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isOnMedia ? 'onFill' : 'text'}
          numberOfLines={1}>
          {displayName}
        </AppText>
        <View style={[styles.details, detailText && styles.wrappedDetails]}>
          {prefix ? (
            <>
              <AppText
                variant="metadata"
                color={color}
                numberOfLines={1}
                style={styles.prefix}>
                {prefix}
              </AppText>
              <AppText
                variant="metadata"
                color={color}
                style={styles.separator}>
                ·
              </AppText>
            </>
          ) : null}
          <AppText variant="metadata" color={color} style={styles.age}>
            {editedAt ? `${age} · Edited` : age}
          </AppText>
        </View>
      </View>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  details: {flexDirection: 'row'},
  wrappedDetails: {flexWrap: 'wrap'},
  prefix: {flexShrink: 1},
  separator: {flexShrink: 0, paddingHorizontal: spacing.xs},
  age: {flexShrink: 0, maxWidth: '100%'},
});

export default AuthorLink;
