import {doc} from 'firebase/firestore';
import {subscribeToDocument} from './common/listeners';
import {fetchDocument} from './common/reads';

export const createChatKeyRepository = ({db, userId, callOperation}) => ({
  subscribeToIdentity: observer =>
    subscribeToDocument(doc(db, 'identities', userId), observer),

  fetchKeyRecord: (chatId, keyVersion) =>
    fetchDocument(doc(db, 'chats', chatId, 'keys', String(keyVersion))),

  publishKeyRecord: record => callOperation('publishChatKey', record),
});
