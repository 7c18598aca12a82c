import {useEffect, useMemo, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {getNewCommentRange} from '../../store/feed/comments';
import {
  getComments,
  getNewComments,
  MAX_NEW_COMMENT_COUNT,
  refetchComments,
} from '../../store/feed/postEndpoints';
import {removeDuplicateIds} from '../../utils/collections';
import {useListener} from '../common/useListener';
import {usePagedList} from '../common/useRequest';
import {useIsHidden} from '../moderation/useIsHidden';

/**
 * Returns the latest comments of post, oldest first. loadMore adds earlier ones,
 * and a listener adds later ones. The pages are fetched again only after a
 * deletion, or when that listener reaches its limit.
 */
export const useComments = ({id: postId, commentCount}) => {
  const dispatch = useDispatch();
  const isHidden = useIsHidden();
  const source = usePagedList(getComments, postId, {
    refetchOnMountOrArgChange: true,
  });
  const {data: newComments} = useListener(
    getNewComments,
    getNewCommentRange(postId, source.data),
    {skip: !source.data},
  );
  const isAtLimit = newComments?.length === MAX_NEW_COMMENT_COUNT;
  const previousCountRef = useRef(commentCount);

  useEffect(() => {
    if (isAtLimit || commentCount < previousCountRef.current) {
      dispatch(refetchComments(postId));
    }
    previousCountRef.current = commentCount;
  }, [commentCount, dispatch, isAtLimit, postId]);

  const data = useMemo(
    () =>
      source.data &&
      removeDuplicateIds([...(newComments ?? []), ...source.data])
        .filter(
          ({id, authorId}) =>
            !isHidden({targetType: 'comment', targetId: id, authorId}),
        )
        .reverse(),
    [isHidden, newComments, source.data],
  );

  return {...source, data};
};
