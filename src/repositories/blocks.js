import {
  collection,
  collectionGroup,
  limit,
  query,
  where,
} from 'firebase/firestore';
import {MAX_BLOCK_COUNT} from '../../functions/shared/users';
import {subscribeToQuery} from './common/listeners';

export const createBlockRepository = ({db, userId}) => ({
  subscribeToBlocks: observer =>
    subscribeToQuery(
      query(collection(db, 'users', userId, 'blocks'), limit(MAX_BLOCK_COUNT)),
      observer,
    ),

  /** Emits the ids of the users who have blocked userId. */
  subscribeToBlockerIds: observer =>
    subscribeToQuery(
      query(
        collectionGroup(db, 'blocks'),
        where('blockedId', '==', userId),
        limit(MAX_BLOCK_COUNT),
      ),
      observer,
      ({ref}) => ref.parent.parent.id,
    ),
});
