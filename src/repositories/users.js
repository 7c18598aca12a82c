import {collection, doc} from 'firebase/firestore';
import {subscribeToDocument} from './common/listeners';
import {searchDocuments} from './common/search';

export const createUserRepository = ({db}) => ({
  subscribeToUser: (userId, observer) =>
    subscribeToDocument(doc(db, 'users', userId), observer),

  searchUsers: searchText =>
    searchDocuments(collection(db, 'users'), searchText, user => [
      user.displayName,
      user.handle,
    ]),
});
