import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useCommunity} from '../../hooks/communities/useCommunities';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import UserAvatar from '../common/UserAvatar';

const AUDIENCES = {
  status: {
    title: 'Status',
    note: 'Public, and sent to your followers.',
  },
  community: {
    title: 'Community',
    note: 'Anyone who opens this community can see it.',
  },
  neighborhood: {
    title: 'Neighborhood',
    note: 'Shown with your location, rounded to about 100 m.',
  },
};

const PostAudience = ({scope, communityId}) => {
  const {data: community} = useCommunity(communityId);
  const {title, note} = AUDIENCES[scope];
  return (
    <View style={styles.row}>
      <UserAvatar userId={useUserId()} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {community?.name ?? title}
        </AppText>
        <AppText variant="metadata" color="secondaryText">
          {note}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

export default PostAudience;
