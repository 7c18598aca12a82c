import {collection, limit, query} from 'firebase/firestore';
import {MAX_BLOCK_COUNT} from '../../functions/shared/users';
import {subscribeToQuery} from './common/listeners';

export const createBlockRepository = ({db, userId}) => ({
  subscribeToBlocks: observer =>
    subscribeToQuery(
      query(collection(db, 'users', userId, 'blocks'), limit(MAX_BLOCK_COUNT)),
      observer,
    ),
});
