import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {MESSAGE_PAGE_SIZE} from '../../functions/shared/chats';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';
import {fetchPage} from './common/reads';

export const createMessageRepository = ({db}) => {
  const getMessages = chatId => collection(db, 'chats', chatId, 'messages');

  const queryMessages = ({chatId, sinceMs}) =>
    query(getMessages(chatId), where('sentAt', '>=', new Date(sinceMs)));

  return {
    /** Emits the latest messageCount messages from sinceMs on, newest first. */
    subscribeToMessages: ({messageCount, ...range}, observer) =>
      subscribeToQuery(
        query(
          queryMessages(range),
          orderBy('sentAt', 'desc'),
          limit(messageCount),
        ),
        observer,
      ),

    subscribeToMessage: ({chatId, messageId}, observer) =>
      subscribeToDocument(doc(getMessages(chatId), messageId), observer),

    fetchMessagesBefore: async (range, {id, sentAt}) => {
      const page = await fetchPage(queryMessages(range), {
        cursor: {id, timeMs: sentAt},
        timeField: 'sentAt',
        pageSize: MESSAGE_PAGE_SIZE,
      });
      return page.items;
    },

    writeMessage: (chatId, messageId, fields) =>
      awaitRequest(
        setDoc(doc(getMessages(chatId), messageId), {
          ...fields,
          sentAt: serverTimestamp(),
        }),
      ),
  };
};
