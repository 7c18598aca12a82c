import {useEffect, useMemo, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {getComments, refetchComments} from '../../store/feed/postEndpoints';
import {usePagedList} from '../common/useRequest';
import {useIsHidden} from '../moderation/useIsHidden';

/** Returns the latest comments of post, oldest first. loadMore adds earlier ones. */
export const useComments = ({id: postId, commentCount}) => {
  const dispatch = useDispatch();
  const isHidden = useIsHidden();
  const source = usePagedList(getComments, postId, {
    refetchOnMountOrArgChange: true,
  });
  const fetchedCountRef = useRef(commentCount);

  useEffect(() => {
    if (fetchedCountRef.current !== commentCount) {
      fetchedCountRef.current = commentCount;
      dispatch(refetchComments(postId));
    }
  }, [commentCount, dispatch, postId]);

  const data = useMemo(
    () =>
      source.data
        ?.filter(
          ({id, authorId}) =>
            !isHidden({targetType: 'comment', targetId: id, authorId}),
        )
        .reverse(),
    [isHidden, source.data],
  );

  return {...source, data};
};
