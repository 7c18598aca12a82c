import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';

const MAX_SIGNAL_COUNT = 200;

export const createSignalRepository = ({db, userId}) => {
  const getInbox = ownerId => collection(db, 'users', ownerId, 'signals');
  return {
    subscribeToSignals: observer =>
      subscribeToQuery(
        query(
          getInbox(userId),
          orderBy('updatedAt', 'desc'),
          limit(MAX_SIGNAL_COUNT),
        ),
        observer,
      ),

    writeSignal: (recipientId, signalId, fields) =>
      awaitRequest(
        setDoc(doc(getInbox(recipientId), signalId), {
          ...fields,
          senderId: userId,
          updatedAt: serverTimestamp(),
        }),
      ),

    deleteSignal: (recipientId, signalId) =>
      awaitRequest(deleteDoc(doc(getInbox(recipientId), signalId))),
  };
};
