import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getNearbyAreaCells} from '../../../functions/shared/liveAreas';
import {prefetchIceConfiguration} from '../../store/calls/mediaSessions';
import {selectIsForeground} from '../../store/common/shellSlice';
import {
  getFollowedStreamIds,
  getNearbyStreams,
  getOwnStreams,
  getPublicStreams,
  getStreams,
} from '../../store/live/liveEndpoints';
import {createStreamRows} from '../../utils/streamList';
import {useBlockerIds} from '../auth/useBlockerIds';
import {useListener} from '../common/useListener';
import {useIsHidden} from '../moderation/useIsHidden';
import {useCoarseLocation} from '../neighborhood/useCoarseLocation';

export const FOLLOWED_POLL_INTERVAL_MS = 20000;

/**
 * Listens only while the list is focused, since each viewer who comes or goes is
 * a read. The previous streams stay until the next ones have loaded.
 */
const useStreamSource = (endpoint, argument, {skip = false} = {}) => {
  const isFocused = useIsFocused();
  const listener = useListener(endpoint, argument, {skip: skip || !isFocused});
  const [data, setData] = useState(listener.data);
  if (listener.data && listener.data !== data) {
    setData(listener.data);
  }
  return {...listener, data, isLoading: !data && !listener.error};
};

const useFollowedStreams = () => {
  const isForeground = useSelector(selectIsForeground);
  const request = getFollowedStreamIds.useQuery(undefined, {
    skip: !useIsFocused() || !isForeground,
    pollingInterval: FOLLOWED_POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const source = useStreamSource(getStreams, request.data, {
    skip: !request.data,
  });
  return {
    data: source.data,
    isLoading: source.isLoading && !request.error,
    error: request.error ?? source.error,
    retry: request.refetch,
  };
};

/** Returns a DataList source whose data is the result of createStreamRows. */
export const useStreamList = () => {
  const dispatch = useDispatch();
  const isHidden = useIsHidden();
  const blockerIds = useBlockerIds();
  const {coordinates} = useCoarseLocation();
  const areaCells = useMemo(
    () => coordinates && getNearbyAreaCells(coordinates),
    [coordinates],
  );
  const ownStreams = useStreamSource(getOwnStreams);
  const followedStreams = useFollowedStreams();
  const nearbyStreams = useStreamSource(getNearbyStreams, areaCells, {
    skip: !areaCells,
  });
  const sources = [
    ownStreams,
    followedStreams,
    ...(areaCells ? [nearbyStreams] : []),
    useStreamSource(getPublicStreams, 'live'),
    useStreamSource(getPublicStreams, 'scheduled'),
  ];
  useEffect(() => dispatch(prefetchIceConfiguration()), [dispatch]);

  const streams = sources
    .flatMap(({data}) => data ?? [])
    .filter(
      ({id, hostId}) =>
        !blockerIds.has(hostId) &&
        !isHidden({targetType: 'stream', targetId: id, authorId: hostId}),
    );

  return {
    data: createStreamRows(streams, coordinates),
    isLoading: sources.some(({isLoading}) => isLoading),
    error: sources.find(({error}) => error)?.error ?? null,
    retry: () => {
      ownStreams.retry();
      followedStreams.retry();
    },
  };
};
