import {useEffect, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {retryJob} from '../../store/common/outboxSlice';
import {
  discardPublication,
  selectCreationJobs,
  subscribeToPublishedPosts,
} from '../../store/feed/publicationJobs';
import {useEffectEvent} from '../common/useEffectEvent';

// A story has no scope, and is listed with the status posts.
const isForDestination = ({scope = 'status', communityId}, destination) =>
  scope === destination?.scope &&
  (!communityId || communityId === destination.communityId);

/** Returns the queued and failed jobs for `{scope, communityId}`, newest first. */
export const usePublicationJobs = destination =>
  useSelector(
    state =>
      selectCreationJobs(state)
        .filter(({payload}) => isForDestination(payload.input, destination))
        .reverse(),
    shallowEqual,
  );

/**
 * Returns the posts that this phone has published to destination, newest first,
 * until listedPosts includes them or a newer post.
 */
export const usePublishedPosts = (destination, listedPosts) => {
  const dispatch = useDispatch();
  const [posts, setPosts] = useState([]);
  const isListed = ({createdAt}) => listedPosts?.[0]?.createdAt >= createdAt;
  if (posts.some(isListed)) {
    setPosts(posts.filter(post => !isListed(post)));
  }

  const handlePost = useEffectEvent(post => {
    if (isForDestination(post, destination)) {
      setPosts(previousPosts => [post, ...previousPosts]);
    }
  });
  useEffect(
    () => dispatch(subscribeToPublishedPosts(post => handlePost(post))),
    [dispatch],
  );

  return posts;
};

export const usePublicationJobActions = jobId => {
  const dispatch = useDispatch();
  return {
    retryPublication: () => dispatch(retryJob(jobId)),
    discardPublication: () => dispatch(discardPublication(jobId)),
  };
};
