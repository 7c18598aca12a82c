import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {getPostLike} from '../../store/feed/postEndpoints';
import {useOperation} from '../common/useAction';
import {useListener} from '../common/useListener';

/** Shows a requested like at once, until the server confirms or refuses it. */
export const usePostLike = post => {
  const {haptics} = useServices();
  const isStored = Boolean(useListener(getPostLike, post.id).data);
  const [optimisticState, setOptimisticState] = useState(null);
  const [setPostLike, isPending] = useOperation('setPostLike', {
    onError: () => setOptimisticState(null),
  });
  if (optimisticState?.isLiked === isStored && !isPending) {
    setOptimisticState(null);
  }
  const {isLiked, likeCount} = optimisticState ?? {
    isLiked: isStored,
    likeCount: post.likeCount,
  };

  const toggleLike = () => {
    if (!isPending) {
      haptics.triggerFeedback('light');
      setOptimisticState({
        isLiked: !isLiked,
        likeCount: likeCount + (isLiked ? -1 : 1),
      });
      setPostLike({postId: post.id, isLiked: !isLiked});
    }
  };

  return {isLiked, likeCount, toggleLike};
};
