import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {retryListeners} from '../../store/common/listenerEndpoint';
import {selectIsOnline} from '../../store/common/shellSlice';

const OFFLINE_ERROR = {code: 'offline'};

/**
 * Returns `{data, isLoading, error, retry}` of a listener endpoint. data is
 * undefined until it is known, and stays available during a transient error.
 */
export const useListener = (endpoint, argument, {skip = false} = {}) => {
  const dispatch = useDispatch();
  const {currentData: entry} = endpoint.useQuery(argument, {skip});
  const isUnknown = !skip && entry?.value === undefined;
  const isUnreachable = useSelector(
    state => isUnknown && !selectIsOnline(state),
  );
  const error = isUnreachable ? OFFLINE_ERROR : (entry?.error ?? null);
  return {
    data: entry?.value,
    isLoading: isUnknown && !error,
    error,
    retry: useCallback(() => dispatch(retryListeners()), [dispatch]),
  };
};
