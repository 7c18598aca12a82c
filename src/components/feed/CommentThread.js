import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCommunityMember} from '../../hooks/communities/useCommunities';
import {useComments} from '../../hooks/feed/useComments';
import {useCanManagePost} from '../../hooks/feed/usePost';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import Banner from '../common/Banner';
import Button from '../common/Button';
import DataList from '../common/DataList';
import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';
import CommentsPlaceholder from './CommentsPlaceholder';
import PostCard from './PostCard';

/** A post above its comments, and the field that adds one. */
const CommentThread = ({post}) => {
  const navigation = useNavigation();
  const {communityId} = post;
  const comments = useComments(post);
  const canManagePost = useCanManagePost(post);
  const isMember = useIsCommunityMember(communityId);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  // True from sending a comment, which loads later, until the user scrolls.
  const isPinnedToEndRef = useRef(false);

  const handleContentSizeChange = () =>
    isPinnedToEndRef.current && listRef.current.scrollToEnd({animated: false});

  const handleSent = () => {
    isPinnedToEndRef.current = true;
    handleContentSizeChange();
  };

  const unpinFromEnd = () => {
    isPinnedToEndRef.current = false;
  };

  const handleLoadEarlier = () => {
    unpinFromEnd();
    comments.loadMore();
  };

  return (
    <>
      <DataList
        ref={listRef}
        source={comments}
        renderItem={({item}) => (
          <CommentRow comment={item} canDelete={canManagePost} />
        )}
        onEndReached={null}
        onContentSizeChange={handleContentSizeChange}
        onScrollBeginDrag={unpinFromEnd}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostCard
              post={post}
              isDetail
              onCommentPress={() => inputRef.current?.focus()}
            />
            {comments.hasMore && (
              <Button
                label="Show earlier comments"
                variant="text"
                isCompact
                isLoading={comments.isLoadingMore}
                onPress={handleLoadEarlier}
              />
            )}
          </View>
        }
        ListEmptyComponent={<CommentsPlaceholder comments={comments} />}
      />
      {communityId && isMember === false ? (
        <Banner
          message="Join this community to comment."
          actionLabel="Open"
          onAction={() => navigation.navigate(ROUTES.COMMUNITY, {communityId})}
          style={styles.banner}
        />
      ) : (
        <CommentComposer
          postId={post.id}
          inputRef={inputRef}
          onSent={handleSent}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default CommentThread;
