import {CHAT_PAGE_SIZE} from '../../../functions/shared/chats';
import {ignoreError} from '../../utils/promises';
import {observeListener, observeState} from '../common/observers';
import {toastRequested} from '../common/shellSlice';
import {getChats, getOwnChatReceipts} from './chatEndpoints';
import {selectMessageJobs} from './messageJobs';

const observeChats = (store, onChats) =>
  observeListener(store, getChats, CHAT_PAGE_SIZE, onChats);

export const acknowledgeDeliveries = (store, {userId, repositories}) => {
  const acknowledgedTimesByChatId = new Map();
  let inputs = {};

  const acknowledgeChat = ({id, members}) => {
    const {lastIncomingAt} = members[userId];
    const receipt = inputs.receipts.find(({chatId}) => chatId === id);
    if (
      lastIncomingAt > (receipt?.deliveredAt ?? 0) &&
      lastIncomingAt !== acknowledgedTimesByChatId.get(id)
    ) {
      acknowledgedTimesByChatId.set(id, lastIncomingAt);
      repositories.chatReceipts.markDelivered(id).catch(ignoreError);
    }
  };

  const updateInputs = changes => {
    inputs = {...inputs, ...changes};
    if (inputs.chats && inputs.receipts) {
      inputs.chats.forEach(acknowledgeChat);
    }
  };

  const stopFunctions = [
    observeChats(store, chats => updateInputs({chats})),
    observeListener(store, getOwnChatReceipts, CHAT_PAGE_SIZE, receipts =>
      updateInputs({receipts}),
    ),
  ];
  return () => stopFunctions.forEach(stopObserving => stopObserving());
};

export const removeDeletedAttachments = (store, {attachmentCache}) =>
  observeChats(store, chats => {
    const messageIds = new Set(chats.flatMap(chat => chat.deletedMessageIds));
    attachmentCache.removeMessageFiles(messageIds).catch(ignoreError);
  });

/** A removed member cannot open the thread to discard a refused message. */
export const discardRefusedMessages = (store, {outbox}) =>
  observeState(
    store,
    state =>
      selectMessageJobs(state).find(job => job.error?.code === 'not-allowed')
        ?.id,
    jobId => {
      if (jobId) {
        outbox.removeJob(jobId).catch(ignoreError);
        store.dispatch(
          toastRequested({
            message: 'A message wasn’t sent: you’re no longer in that group.',
            tone: 'error',
          }),
        );
      }
    },
  );
