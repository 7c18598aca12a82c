import {selectJobs} from '../common/outboxSlice';

export const MESSAGE_JOB_TYPE = 'sendMessage';

export const selectMessageJobs = state =>
  selectJobs(state).filter(({type}) => type === MESSAGE_JOB_TYPE);

/** Returns the unsent messages of a chat, oldest first. */
export const selectChatJobs = (state, chatId) =>
  selectMessageJobs(state).filter(({payload}) => payload.chatId === chatId);

export const enqueueMessage =
  ({chatId, content, localFileKeys = []}) =>
  (dispatch, getState, {outbox}) =>
    outbox.enqueueJob({
      type: MESSAGE_JOB_TYPE,
      queueName: `chats/${chatId}`,
      payload: {chatId, content, localFileKeys, uploads: []},
    });
