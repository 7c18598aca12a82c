import {collection, doc, limit, query, where} from 'firebase/firestore';
import * as v from 'valibot';
import {handleSchema} from '../../functions/shared/users';
import {removeDuplicateIds} from '../utils/collections';
import {subscribeToDocument} from './common/listeners';
import {fetchQuery} from './common/reads';
import {searchDocuments} from './common/search';

/** A handle has the same search keys as a name, which many users can share. */
const fetchHandleMatches = async (users, searchText) => {
  const {success, output: handle} = v.safeParse(handleSchema, searchText);
  const matches = success
    ? await fetchQuery(query(users, where('handle', '==', handle), limit(1)))
    : [];
  return matches.filter(user => !user.isSuspended);
};

export const createUserRepository = ({db}) => ({
  subscribeToUser: (userId, observer) =>
    subscribeToDocument(doc(db, 'users', userId), observer),

  searchUsers: async searchText => {
    const users = collection(db, 'users');
    const matchGroups = await Promise.all([
      fetchHandleMatches(users, searchText),
      searchDocuments(users, searchText, user => [
        user.displayName,
        user.handle,
      ]),
    ]);
    return removeDuplicateIds(matchGroups.flat());
  },
});
