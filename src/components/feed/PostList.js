import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useVisiblePosts} from '../../hooks/feed/useVisiblePosts';
import {spacing} from '../../theme/tokens';
import DataList from '../common/DataList';
import PostCard from './PostCard';
import QueuedPostCard from './QueuedPostCard';

/**
 * A DataList of live post cards below header. destination is `{scope,
 * communityId}`, and selects the user's queued posts that are shown first.
 */
const PostList = ({
  ref,
  source,
  header,
  emptyState,
  destination,
  getDetailText,
  isPostUnread,
  ...props
}) => {
  const defaultRef = useRef(null);
  const listRef = ref ?? defaultRef;
  const {posts, jobs, isLoading, removePost} = useVisiblePosts(
    source,
    destination,
  );

  const newestJobId = jobs[0]?.id;
  useEffect(() => {
    if (newestJobId) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [listRef, newestJobId]);

  const renderPost = ({item: post}) => (
    <PostCard
      post={post}
      detailText={getDetailText?.(post)}
      isUnread={isPostUnread?.(post)}
      onDeleted={removePost}
    />
  );

  return (
    <DataList
      ref={listRef}
      source={{...source, data: posts, isLoading}}
      cardHeight={160}
      initialNumToRender={5}
      renderItem={renderPost}
      emptyState={jobs.length > 0 ? null : emptyState}
      ListHeaderComponent={
        header || jobs.length > 0 ? (
          <View style={styles.header}>
            {header}
            {jobs.map(job => (
              <QueuedPostCard key={job.id} job={job} />
            ))}
          </View>
        ) : null
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({header: {gap: spacing.md}});

export default PostList;
