import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {removeJob, retryJob} from '../../store/common/outboxSlice';
import {selectPublicationJobs} from '../../store/feed/publishing';

// A story has no scope, and is listed with the status posts.
const isForDestination = ({scope = 'status', communityId}, destination) =>
  scope === destination?.scope && communityId === destination.communityId;

/** Returns the queued and failed jobs for `{scope, communityId}`, newest first. */
export const usePublicationJobs = destination =>
  useSelector(
    state =>
      selectPublicationJobs(state)
        .filter(({payload}) => isForDestination(payload.input, destination))
        .reverse(),
    shallowEqual,
  );

export const usePublicationJobActions = jobId => {
  const dispatch = useDispatch();
  return {
    retryPublication: () => dispatch(retryJob(jobId)),
    discardPublication: () => dispatch(removeJob(jobId)),
  };
};
