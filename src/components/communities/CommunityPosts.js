import {useCommunityPosts} from '../../hooks/feed/usePostLists';
import EmptyState from '../common/EmptyState';
import PostList from '../feed/PostList';
import CommunitySummary from './CommunitySummary';

const CommunityPosts = ({community}) => (
  <PostList
    source={useCommunityPosts(community.id)}
    destination={{scope: 'community', communityId: community.id}}
    header={<CommunitySummary community={community} />}
    emptyState={
      <EmptyState
        icon="forum-outline"
        message="No posts yet. Any member can start the conversation."
      />
    }
  />
);

export default CommunityPosts;
