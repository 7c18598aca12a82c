import {
  collection,
  deleteDoc,
  doc,
  getDocFromCache,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {MAX_LISTED_CHAT_COUNT} from '../../functions/shared/chats';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';
import {convertSnapshot, fetchDocument} from './common/reads';

export const createChatRepository = ({db, userId}) => {
  const getMutedChats = () => collection(db, 'users', userId, 'mutedChats');
  return {
    subscribeToChats: (chatCount, observer) =>
      subscribeToQuery(
        query(
          collection(db, 'chats'),
          where('memberIds', 'array-contains', userId),
          orderBy('lastMessageAt', 'desc'),
          limit(chatCount),
        ),
        observer,
      ),

    subscribeToChat: (chatId, observer) =>
      subscribeToDocument(doc(db, 'chats', chatId), observer),

    /** Returns the copy that a listener holds, which saves a round trip. */
    readChat: chatId => {
      const reference = doc(db, 'chats', chatId);
      return getDocFromCache(reference).then(convertSnapshot, () =>
        fetchDocument(reference),
      );
    },

    subscribeToMutedChats: observer =>
      subscribeToQuery(
        query(getMutedChats(), limit(MAX_LISTED_CHAT_COUNT)),
        observer,
      ),

    writeMuted: (chatId, isMuted) => {
      const reference = doc(getMutedChats(), chatId);
      return awaitRequest(
        isMuted ? setDoc(reference, {}) : deleteDoc(reference),
      );
    },
  };
};
