import {collection, doc, limit, query, where} from 'firebase/firestore';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';

const MAX_INCOMING_CALL_COUNT = 10;

export const createCallRepository = ({db, userId}) => ({
  subscribeToCall: (callId, observer) =>
    subscribeToDocument(doc(db, 'calls', callId), observer),

  subscribeToIncomingCalls: observer =>
    subscribeToQuery(
      query(
        collection(db, 'calls'),
        where('ringingIds', 'array-contains', userId),
        limit(MAX_INCOMING_CALL_COUNT),
      ),
      observer,
    ),
});
