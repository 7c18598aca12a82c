import {useCallback, useEffect, useMemo, useState} from 'react';
import {removeDuplicateIds} from '../../utils/collections';
import {useIsHidden} from '../moderation/useIsHidden';
import {usePublicationJobs, usePublishedPosts} from './usePublicationJobs';

/**
 * Returns the posts of source that are neither hidden nor deleted, after those
 * just published to destination, and the jobs that are not among them yet.
 */
export const useVisiblePosts = (source, destination) => {
  const {data, loadMore} = source;
  const isHidden = useIsHidden();
  const publishedPosts = usePublishedPosts(destination, data);
  const [deletedIds, setDeletedIds] = useState([]);

  const posts = useMemo(
    () =>
      removeDuplicateIds([...publishedPosts, ...(data ?? [])]).filter(
        ({id, authorId}) =>
          !deletedIds.includes(id) &&
          !isHidden({targetType: 'post', targetId: id, authorId}),
      ),
    [data, deletedIds, isHidden, publishedPosts],
  );

  // A page without visible posts does not make the list reach its end again.
  const needsNextPage = posts.length === 0 && source.hasMore && !source.error;
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [loadMore, needsNextPage]);

  return {
    posts,
    isLoading: source.isLoading || needsNextPage,
    jobs: usePublicationJobs(destination).filter(
      job => !posts.some(post => post.id === job.id),
    ),
    removePost: useCallback(
      postId => setDeletedIds(postIds => [...postIds, postId]),
      [],
    ),
  };
};
