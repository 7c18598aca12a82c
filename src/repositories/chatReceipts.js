import {
  collection,
  collectionGroup,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {MAX_GROUP_SIZE} from '../../functions/shared/chats';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';

export const createChatReceiptRepository = ({db, userId}) => {
  const getReceipts = chatId => collection(db, 'chats', chatId, 'chatReceipts');

  const writeReceipt = (chatId, fields) =>
    awaitRequest(
      setDoc(
        doc(getReceipts(chatId), userId),
        {...fields, chatId, userId, deliveredAt: serverTimestamp()},
        {merge: true},
      ),
    );

  return {
    subscribeToReceipts: (chatId, observer) =>
      subscribeToQuery(
        query(getReceipts(chatId), limit(MAX_GROUP_SIZE)),
        observer,
      ),

    subscribeToOwnReceipts: (receiptCount, observer) =>
      subscribeToQuery(
        query(
          collectionGroup(db, 'chatReceipts'),
          where('userId', '==', userId),
          orderBy('deliveredAt', 'desc'),
          limit(receiptCount),
        ),
        observer,
      ),

    markDelivered: chatId => writeReceipt(chatId, {}),

    /** readAtMs is the sentAt of the newest message that the user has seen. */
    markRead: (chatId, readAtMs) =>
      writeReceipt(chatId, {readAt: new Date(Math.ceil(readAtMs))}),
  };
};
