import {getPost} from '../../store/feed/postEndpoints';
import {useListener} from '../common/useListener';
import {useMediaConcealment} from './useMediaConcealment';

const getFreshness = ({data, isLoading, error}) => {
  if (isLoading) {
    return 'loading';
  }
  return error && !data ? 'unavailable' : 'current';
};

/**
 * Like useMediaConcealment, plus the media of postId. That is cachedMedia until
 * the server answers, and always if there is no postId.
 */
export const usePostMedia = ({postId, cachedMedia, ...options}) => {
  const listener = useListener(getPost, postId, {skip: !postId});
  return {
    ...useMediaConcealment({...options, freshness: getFreshness(listener)}),
    media: listener.data?.media ?? cachedMedia,
    isDeleted: listener.data === null,
  };
};
