import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useUserCounts} from '../../hooks/people/usePeople';
import {ROUTES} from '../../navigation/routes';
import Card from '../common/Card';
import ProfileCount from './ProfileCount';

const ProfileCounts = ({userId}) => {
  const navigation = useNavigation();
  const {postCount, followerCount, followingCount} =
    useUserCounts(userId).data ?? {};
  const openList = kind =>
    navigation.navigate(ROUTES.FOLLOW_LIST, {userId, kind});

  return (
    <Card isPadded={false} style={styles.card}>
      <ProfileCount
        count={postCount}
        label={postCount === 1 ? 'Post' : 'Posts'}
      />
      <ProfileCount
        count={followerCount}
        label={followerCount === 1 ? 'Follower' : 'Followers'}
        onPress={() => openList('followers')}
      />
      <ProfileCount
        count={followingCount}
        label="Following"
        onPress={() => openList('following')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {flexDirection: 'row'}});

export default ProfileCounts;
