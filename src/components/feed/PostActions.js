import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useShareLink} from '../../hooks/common/useShareLink';
import {usePostLike} from '../../hooks/feed/usePostLike';
import {ROUTES} from '../../navigation/routes';
import {formatCount} from '../../utils/format';
import PostActionButton from './PostActionButton';

const PostActions = ({post, onCommentPress}) => {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const {isLiked, likeCount, toggleLike} = usePostLike(post);

  const handleOpen = () =>
    navigation.navigate(ROUTES.POST, {postId: post.id, cachedPost: post});

  const handleShare = () =>
    shareLink(post.text || 'A post on Earshot', `posts/${post.id}`);

  return (
    <View style={styles.row}>
      <PostActionButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'dangerText' : 'secondaryText'}
        label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        count={likeCount}
        onPress={toggleLike}
      />
      <PostActionButton
        icon="comment-outline"
        label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
        count={post.commentCount}
        onPress={onCommentPress ?? handleOpen}
      />
      <PostActionButton
        icon="share-variant-outline"
        label="Share post"
        onPress={handleShare}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});

export default PostActions;
