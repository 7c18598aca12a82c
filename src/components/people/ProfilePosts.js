import {useNavigation} from '@react-navigation/native';
import {useUserId} from '../../hooks/auth/useUser';
import {useUserPosts} from '../../hooks/feed/usePostLists';
import {ROUTES} from '../../navigation/routes';
import EmptyState from '../common/EmptyState';
import PostList from '../feed/PostList';
import ProfileSummary from './ProfileSummary';

const STATUS_DESTINATION = {scope: 'status'};

const ProfilePosts = ({user}) => {
  const navigation = useNavigation();
  const isOwnProfile = useUserId() === user.id;
  const handleCompose = () =>
    navigation.navigate(ROUTES.COMPOSE_POST, STATUS_DESTINATION);

  return (
    <PostList
      source={useUserPosts(user.id)}
      destination={isOwnProfile ? STATUS_DESTINATION : undefined}
      header={<ProfileSummary user={user} />}
      emptyState={
        <EmptyState
          icon="post-outline"
          message="No posts yet."
          actionLabel="Write a post"
          onAction={isOwnProfile ? handleCompose : undefined}
        />
      }
    />
  );
};

export default ProfilePosts;
