import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';

const MAX_UNDELIVERED_COUNT = 50;

export const createNotificationRepository = ({db, userId}) => {
  const getInbox = () => collection(db, 'users', userId, 'notifications');
  return {
    /** Emits the newest first, so that a backlog cannot delay an alert. */
    subscribeToUndelivered: observer =>
      subscribeToQuery(
        query(
          getInbox(),
          where('isDelivered', '==', false),
          orderBy('createdAt', 'desc'),
          limit(MAX_UNDELIVERED_COUNT),
        ),
        observer,
      ),

    markDelivered: id =>
      awaitRequest(updateDoc(doc(getInbox(), id), {isDelivered: true})),
  };
};
