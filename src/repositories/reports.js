import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {MAX_HIDDEN_TARGET_COUNT} from '../../functions/shared/moderation';
import {subscribeToQuery} from './common/listeners';

export const createReportRepository = ({db, userId}) => ({
  subscribeToOwnReports: observer =>
    subscribeToQuery(
      query(
        collection(db, 'reports'),
        where('reporterId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(MAX_HIDDEN_TARGET_COUNT),
      ),
      observer,
    ),
});
