import {StyleSheet} from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import CommentThread from '../../components/feed/CommentThread';
import {useCommunity} from '../../hooks/communities/useCommunities';
import {usePost} from '../../hooks/feed/usePost';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';
import {useSuppressNotifications} from '../../hooks/notifications/useSuppressNotifications';
import {spacing} from '../../theme/tokens';

const PostScreen = ({navigation, route}) => {
  const {postId, cachedPost} = route.params;
  const {data: post, error, retry} = usePost(postId, cachedPost);
  const {data: community} = useCommunity(post?.communityId);
  const isHidden = useIsHidden();
  useSuppressNotifications(`posts/${postId}`);

  const renderContent = () => {
    const authorId = post?.authorId;
    if (
      post === null ||
      isHidden({targetType: 'post', targetId: postId, authorId})
    ) {
      return (
        <EmptyState
          icon="eye-off-outline"
          message={
            post === null ? 'This post was deleted.' : 'This post is hidden.'
          }
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    if (post) {
      return <CommentThread post={post} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <Skeleton rowCount={1} cardHeight={240} style={styles.skeleton} />
    );
  };

  return (
    <Screen header={<ScreenHeader title="Post" subtitle={community?.name} />}>
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
});

export default PostScreen;
