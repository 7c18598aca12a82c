import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePublicationJobs} from '../../hooks/feed/usePublicationJobs';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';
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
  const isHidden = useIsHidden();
  const jobs = usePublicationJobs(destination).filter(
    job => !source.data?.some(post => post.id === job.id),
  );
  const [deletedIds, setDeletedIds] = useState([]);

  const posts = useMemo(
    () =>
      source.data?.filter(
        ({id, authorId}) =>
          !deletedIds.includes(id) &&
          !isHidden({targetType: 'post', targetId: id, authorId}),
      ),
    [deletedIds, isHidden, source.data],
  );

  // A page without visible posts does not make the list reach its end again.
  const {loadMore} = source;
  const needsNextPage = posts?.length === 0 && source.hasMore && !source.error;
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [loadMore, needsNextPage]);

  const newestJobId = jobs[0]?.id;
  useEffect(() => {
    if (newestJobId) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [listRef, newestJobId]);

  const handleDeleted = useCallback(
    postId => setDeletedIds(postIds => [...postIds, postId]),
    [],
  );

  const renderPost = ({item: post}) => (
    <PostCard
      post={post}
      detailText={getDetailText?.(post)}
      isUnread={isPostUnread?.(post)}
      onDeleted={handleDeleted}
    />
  );

  return (
    <DataList
      ref={listRef}
      source={{...source, data: posts}}
      cardHeight={160}
      initialNumToRender={5}
      renderItem={renderPost}
      emptyState={jobs.length > 0 || needsNextPage ? null : emptyState}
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
