import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'react-redux';
import {draftChanged, selectDraft} from '../../store/chats/draftsSlice';

const SAVE_DELAY_MS = 300;

/** Returns `[text, setText]`. The text outlasts the screen and a restart. */
export const useDraft = chatId => {
  const store = useStore();
  const [text, setText] = useState(() => selectDraft(store.getState(), chatId));
  const saveDraft = useEffectEvent(() => {
    store.dispatch(draftChanged({chatId, text}));
  });

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => () => saveDraft(), []);

  return [text, setText];
};
