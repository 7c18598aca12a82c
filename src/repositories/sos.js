import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {MAX_SOS_CONTACT_COUNT} from '../../functions/shared/sos';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';

const MAX_INVITATION_COUNT = 100;
const MAX_RECEIVED_EVENT_COUNT = 30;

export const createSosRepository = ({db, userId}) => {
  const subscribeToMatches = (collectionName, constraints, observer) =>
    subscribeToQuery(
      query(collection(db, collectionName), ...constraints),
      observer,
    );

  return {
    subscribeToContacts: observer =>
      subscribeToMatches(
        'sosContacts',
        [
          where('ownerId', '==', userId),
          orderBy('createdAt'),
          limit(MAX_SOS_CONTACT_COUNT),
        ],
        observer,
      ),

    /** Emits the open and accepted contacts that name the current user. */
    subscribeToInvitations: observer =>
      subscribeToMatches(
        'sosContacts',
        [
          where('contactUserId', '==', userId),
          where('state', 'in', ['pending', 'verified']),
          orderBy('invitedAt', 'desc'),
          limit(MAX_INVITATION_COUNT),
        ],
        observer,
      ),

    /** Emits the user's own newest alert or test alert, or null. */
    subscribeToLatestEvent: (isTest, {onValue, onError}) =>
      subscribeToMatches(
        'sosEvents',
        [
          where('ownerId', '==', userId),
          where('isTest', '==', isTest),
          orderBy('createdAt', 'desc'),
          limit(1),
        ],
        {onValue: ([event = null]) => onValue(event), onError},
      ),

    subscribeToReceivedEvents: observer =>
      subscribeToMatches(
        'sosEvents',
        [
          where('recipientIds', 'array-contains', userId),
          orderBy('createdAt', 'desc'),
          limit(MAX_RECEIVED_EVENT_COUNT),
        ],
        observer,
      ),

    subscribeToEvent: (eventId, observer) =>
      subscribeToDocument(doc(db, 'sosEvents', eventId), observer),

    subscribeToDeliveries: (eventId, observer) =>
      subscribeToMatches(
        'sosDeliveries',
        [
          where('ownerId', '==', userId),
          where('eventId', '==', eventId),
          limit(MAX_SOS_CONTACT_COUNT),
        ],
        observer,
      ),
  };
};
