import {startTransition, useEffect, useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';
import {selectChatJobs} from '../../store/chats/messageJobs';
import {observeState} from '../../store/common/observers';

/**
 * Returns the current outbox jobs of chatId. useSelector would render a new job
 * synchronously, ahead of its network write, so a transition renders it instead.
 */
export const useChatJobs = chatId => {
  const store = useStore();
  const [, setObservedJobs] = useState();

  useEffect(
    () =>
      observeState(
        store,
        state => selectChatJobs(state, chatId),
        jobs => startTransition(() => setObservedJobs(jobs)),
        shallowEqual,
      ),
    [chatId, store],
  );

  return selectChatJobs(store.getState(), chatId);
};
