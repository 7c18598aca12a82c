import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {draftChanged, selectDraft} from '../../store/chats/draftsSlice';
import {observeState} from '../../store/common/observers';

const SAVE_DELAY_MS = 300;

/**
 * Returns `{text, setText, removeSentText}`. The text outlasts the screen and a
 * restart.
 */
export const useDraft = chatId => {
  const store = useStore();
  const [text, setText] = useState(() => selectDraft(store.getState(), chatId));
  const savedTextRef = useRef(text);
  const isMountedRef = useRef(false);
  const saveDraft = useEffectEvent(() => {
    if (text !== savedTextRef.current) {
      savedTextRef.current = text;
      store.dispatch(draftChanged({chatId, text}));
    }
  });

  // A profile can open a second screen of the same chat above this one.
  useEffect(
    () =>
      observeState(
        store,
        state => selectDraft(state, chatId),
        draft => {
          if (draft.trim() !== savedTextRef.current.trim()) {
            savedTextRef.current = draft;
            setText(draft);
          }
        },
      ),
    [chatId, store],
  );

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      saveDraft();
    };
  }, []);

  const removeSentText = sentText => {
    // Keystrokes that followed the press belong to the next message.
    const getRemainder = draft => draft.replace(sentText, '');
    if (isMountedRef.current) {
      setText(getRemainder);
    } else {
      const draft = selectDraft(store.getState(), chatId);
      store.dispatch(draftChanged({chatId, text: getRemainder(draft)}));
    }
  };

  return {text, setText, removeSentText};
};
