import {createEmitter} from '../../utils/emitter';
import {
  draftChanged,
  getDraftLength,
  MAX_DRAFT_LENGTH,
  selectDraft,
} from './draftsSlice';

export const DRAFT_SAVE_DELAY_MS = 500;

/**
 * Holds the changes to the draft at key for at most DRAFT_SAVE_DELAY_MS, so that
 * a keystroke causes no dispatch. A draft over MAX_DRAFT_LENGTH stays in memory.
 */
export const createDraftBuffer = (store, key) => {
  const changes = createEmitter();
  let pendingChange = null;
  let timer = null;

  const flushDraft = () => {
    clearTimeout(timer);
    timer = null;
    const change = pendingChange;
    if (change && getDraftLength(change.draft) <= MAX_DRAFT_LENGTH) {
      pendingChange = null;
      store.dispatch(draftChanged(change));
    }
  };

  return {
    flushDraft,

    getDraft: () =>
      pendingChange ? pendingChange.draft : selectDraft(store.getState(), key),

    setDraft: draft => {
      pendingChange = {key, draft};
      if (draft === null) {
        flushDraft();
      } else {
        timer ??= setTimeout(flushDraft, DRAFT_SAVE_DELAY_MS);
      }
      changes.emit();
    },

    /** Also reports the changes that a second screen makes to the same key. */
    subscribe: onChange => {
      const stopFunctions = [changes, store].map(source =>
        source.subscribe(onChange),
      );
      return () => stopFunctions.forEach(stopFunction => stopFunction());
    },
  };
};
