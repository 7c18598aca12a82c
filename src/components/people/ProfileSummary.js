import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useIsFollowing} from '../../hooks/people/usePeople';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import UserAvatar from '../common/UserAvatar';
import FollowButton from './FollowButton';
import ProfileCounts from './ProfileCounts';

const ProfileSummary = ({user: {id: userId, displayName}}) => {
  const navigation = useNavigation();
  const currentUserId = useUserId();
  const isFollower = useIsFollowing(userId, currentUserId);

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <UserAvatar userId={userId} size={64} />
        <View style={styles.names}>
          <AppText variant="heading">{displayName}</AppText>
          {isFollower && (
            <Badge
              text="Follows you"
              fill="primaryContainer"
              color="accent"
              style={styles.badge}
            />
          )}
        </View>
      </View>
      <ProfileCounts userId={userId} />
      {userId === currentUserId ? (
        <Button
          label="Edit profile"
          icon="pencil-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
        />
      ) : (
        <View style={styles.row}>
          <FollowButton userId={userId} style={styles.button} />
          <Button
            label="Message"
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate(ROUTES.CHAT, {userId})}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1, gap: 2, paddingLeft: spacing.xs},
  badge: {alignSelf: 'flex-start'},
  button: {flex: 1},
});

export default ProfileSummary;
