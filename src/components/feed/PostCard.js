import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {usePost} from '../../hooks/feed/usePost';
import {spacing} from '../../theme/tokens';
import Card from '../common/Card';
import PostActions from './PostActions';
import PostHeader from './PostHeader';
import PostMedia from './PostMedia';
import PostText from './PostText';

/** Shows post and follows its changes. isDetail is for the post's own screen. */
const PostCard = ({
  post: cachedPost,
  detailText,
  isUnread = false,
  isDetail = false,
  onCommentPress,
  onDeleted,
}) => {
  const styles = useThemedStyles(createStyles);
  const userId = useUserId();
  const {data: post} = usePost(cachedPost.id, cachedPost);

  useEffect(() => {
    if (!post) {
      onDeleted?.(cachedPost.id);
    }
  }, [cachedPost.id, onDeleted, post]);

  return (
    post && (
      <Card role="article" isPadded={false}>
        {isUnread && (
          <View accessible role="img" aria-label="New" style={styles.edge} />
        )}
        <PostHeader post={post} detailText={detailText} />
        <View style={styles.body}>
          {post.text ? (
            <PostText text={post.text} isCollapsible={!isDetail} />
          ) : null}
          {post.media.length > 0 && (
            <PostMedia
              postId={post.id}
              media={post.media}
              isOwn={post.authorId === userId}
            />
          )}
        </View>
        <PostActions post={post} onCommentPress={onCommentPress} />
      </Card>
    )
  );
};

const createStyles = colors =>
  StyleSheet.create({
    body: {gap: spacing.md, paddingHorizontal: spacing.md},
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 3,
      backgroundColor: colors.selection,
    },
  });

export default memo(PostCard);
