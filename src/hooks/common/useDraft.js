import {useCallback, useEffect, useMemo, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import * as v from 'valibot';
import {createDraftBuffer} from '../../store/common/draftBuffer';
import {observeState} from '../../store/common/observers';
import {selectIsForeground} from '../../store/common/shellSlice';

/** Returns the buffer of the draft at key. A change to it renders nothing. */
export const useDraftBuffer = key => {
  const store = useStore();
  const buffer = useMemo(() => createDraftBuffer(store, key), [key, store]);

  useEffect(() => {
    // A hidden app can be suspended and killed before the buffer's timer fires.
    const stopObserving = observeState(
      store,
      selectIsForeground,
      buffer.flushDraft,
    );
    return () => {
      stopObserving();
      buffer.flushDraft();
    };
  }, [buffer, store]);

  return buffer;
};

/**
 * Returns `[draft, updateDraft, flushDraft]` for a value that outlasts the screen
 * and a restart. The fallback of schema replaces a missing or corrupt draft.
 * updateDraft(getNextDraft) also works after unmounting, and a next draft of
 * null removes it.
 */
export const useDraft = (key, schema) => {
  const {subscribe, getDraft, setDraft, flushDraft} = useDraftBuffer(key);
  const storedDraft = useSyncExternalStore(subscribe, getDraft);
  const draft = useMemo(
    () => v.parse(schema, storedDraft),
    [schema, storedDraft],
  );
  const updateDraft = useCallback(
    getNextDraft => setDraft(getNextDraft(v.parse(schema, getDraft()))),
    [getDraft, schema, setDraft],
  );
  return [draft, updateDraft, flushDraft];
};
