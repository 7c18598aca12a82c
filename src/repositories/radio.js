import {
  collection,
  doc,
  limit,
  query,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';

const STATE_DOCUMENT_COUNT = 2;

const convertState = documents => {
  const floor = documents.find(({id}) => id === 'floor');
  const presence = documents.find(({id}) => id === 'presence');
  return {
    floor: floor?.holderId ? floor : null,
    onlineCount: presence?.onlineCount ?? 0,
    liveMemberIds: presence?.liveMemberIds ?? [],
  };
};

export const createRadioRepository = ({
  db,
  userId,
  callFunction,
  callOperation,
}) => ({
  /** Emits `{floor, onlineCount, liveMemberIds}`. An idle floor is null. */
  subscribeToChannelState: (channelId, {onValue, onError}) =>
    subscribeToQuery(
      query(
        collection(db, 'channels', channelId, 'state'),
        limit(STATE_DOCUMENT_COUNT),
      ),
      {onValue: documents => onValue(convertState(documents)), onError},
    ),

  updateFloor: input => callFunction('updateFloor', input),

  updatePresence: channelIds => callOperation('updatePresence', {channelIds}),

  sendPresenceHeartbeat: () =>
    awaitRequest(
      updateDoc(doc(db, 'presence', userId), {heartbeatAt: serverTimestamp()}),
    ),
});
