import {
  collection,
  deleteDoc,
  doc,
  limit,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {MAX_GROUP_SIZE} from '../../functions/shared/chats';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';

export const createTypingRepository = ({db, userId}) => {
  const getTyping = chatId => collection(db, 'chats', chatId, 'typing');
  return {
    subscribeToTyping: (chatId, observer) =>
      subscribeToQuery(
        query(getTyping(chatId), limit(MAX_GROUP_SIZE)),
        observer,
      ),

    writeTyping: (chatId, isTyping) => {
      const reference = doc(getTyping(chatId), userId);
      return awaitRequest(
        isTyping
          ? setDoc(reference, {updatedAt: serverTimestamp()})
          : deleteDoc(reference),
      );
    },
  };
};
