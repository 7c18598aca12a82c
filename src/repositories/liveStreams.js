import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {MAX_LISTED_STREAM_COUNT} from '../../functions/shared/live';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';

const MAX_MESSAGE_COUNT = 50;

export const createLiveStreamRepository = ({db, userId}) => {
  const streams = collection(db, 'liveStreams');

  const subscribeToList = (observer, ...constraints) =>
    subscribeToQuery(
      query(streams, ...constraints, limit(MAX_LISTED_STREAM_COUNT)),
      observer,
    );

  const subscribeToStream = (streamId, observer) =>
    subscribeToDocument(doc(streams, streamId), observer);

  /** Omits a stream that is deleted or that the user may no longer read. */
  const subscribeToStreams = (streamIds, {onValue, onError}) => {
    const streamsById = new Map();
    const emitStreams = () =>
      streamsById.size === streamIds.length &&
      onValue([...streamsById.values()].filter(Boolean));
    const unsubscribeFunctions = streamIds.map(streamId => {
      const handleValue = stream => {
        streamsById.set(streamId, stream);
        emitStreams();
      };
      return subscribeToStream(streamId, {
        onValue: handleValue,
        onError: error =>
          error.code === 'not-allowed' ? handleValue(null) : onError(error),
      });
    });
    emitStreams();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

  return {
    subscribeToStream,
    subscribeToStreams,

    subscribeToPublicStreams: (state, observer) =>
      subscribeToList(
        observer,
        where('audience', '==', 'public'),
        where('state', '==', state),
        orderBy('startsAt', state === 'live' ? 'desc' : 'asc'),
      ),

    subscribeToNearbyStreams: (areaCells, observer) =>
      subscribeToList(
        observer,
        where('audience', '==', 'public'),
        where('areaCell', 'in', areaCells),
        orderBy('startsAt', 'desc'),
      ),

    subscribeToOwnStreams: observer =>
      subscribeToList(
        observer,
        where('hostId', '==', userId),
        where('state', 'in', ['scheduled', 'live']),
      ),

    subscribeToMessages: (streamId, observer) =>
      subscribeToQuery(
        query(
          collection(streams, streamId, 'streamMessages'),
          orderBy('createdAt', 'desc'),
          limit(MAX_MESSAGE_COUNT),
        ),
        observer,
      ),
  };
};
