import {useUserId} from '../../hooks/auth/useUser';
import {useUserPosts} from '../../hooks/feed/usePostLists';
import EmptyState from '../common/EmptyState';
import PostList from '../feed/PostList';
import ProfileSummary from './ProfileSummary';

const STATUS_DESTINATION = {scope: 'status'};

const ProfilePosts = ({user}) => {
  const isOwnProfile = useUserId() === user.id;
  return (
    <PostList
      source={useUserPosts(user.id)}
      destination={isOwnProfile ? STATUS_DESTINATION : undefined}
      header={<ProfileSummary user={user} />}
      emptyState={<EmptyState icon="post-outline" message="No posts yet." />}
    />
  );
};

export default ProfilePosts;
