import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {getNearbyAreaCells} from '../../../functions/shared/liveAreas';
import {selectIsForeground} from '../../store/common/shellSlice';
import {
  getFollowedStreamIds,
  getNearbyStreams,
  getOwnStreams,
  getPublicStreams,
  getStreams,
} from '../../store/live/liveEndpoints';
import {createStreamRows} from '../../utils/streamList';
import {useListener} from '../common/useListener';
import {useIsHidden} from '../moderation/useIsHidden';
import {useCoarseLocation} from '../neighborhood/useCoarseLocation';

export const FOLLOWED_POLL_INTERVAL_MS = 20000;

/** Unlike currentData, data keeps the previous rows while the next ones load. */
const useFollowedStreams = () => {
  const isForeground = useSelector(selectIsForeground);
  const request = getFollowedStreamIds.useQuery(undefined, {
    skip: !useIsFocused() || !isForeground,
    pollingInterval: FOLLOWED_POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const {data: entry} = getStreams.useQuery(request.data, {
    skip: !request.data,
  });
  const error = request.error ?? entry?.error;
  return {
    data: entry?.value,
    isLoading: !entry?.value && !error,
    error,
    retry: request.refetch,
  };
};

/** Returns a DataList source whose data is the result of createStreamRows. */
export const useStreamList = () => {
  const isHidden = useIsHidden();
  const {coordinates} = useCoarseLocation();
  const areaCells = useMemo(
    () => coordinates && getNearbyAreaCells(coordinates),
    [coordinates],
  );
  const ownStreams = useListener(getOwnStreams);
  const followedStreams = useFollowedStreams();
  const sources = [
    ownStreams,
    followedStreams,
    useListener(getNearbyStreams, areaCells, {skip: !areaCells}),
    useListener(getPublicStreams, 'live'),
    useListener(getPublicStreams, 'scheduled'),
  ];
  const streams = sources
    .flatMap(({data}) => data ?? [])
    .filter(
      ({id, hostId}) =>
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
