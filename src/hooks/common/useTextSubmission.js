import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import * as v from 'valibot';
import {createId} from '../../utils/ids';
import {isRevision} from '../../utils/textRevision';
import {useAction} from './useAction';
import {useDraft} from './useDraft';
import {dismissRetryToast} from './useToast';

const attemptSchema = v.object({
  id: v.string(),
  text: v.string(),
  submittedAtMs: v.number(),
});

const draftSchema = v.fallback(
  v.object({text: v.string(), attempt: v.nullable(attemptSchema)}),
  {text: '', attempt: null},
);

/**
 * A revision keeps the id, and its later submittedAtMs replaces the stored text.
 * Unrelated text gets a new id, so that it cannot overwrite the earlier item.
 */
const getNextAttempt = ({text, attempt}) => {
  if (attempt?.text === text) {
    return attempt;
  }
  return {
    id: attempt && isRevision(text, attempt.text) ? attempt.id : createId(),
    text,
    submittedAtMs: Math.max(Date.now(), (attempt?.submittedAtMs ?? 0) + 1),
  };
};

/** Keeps only what the user has typed since the press that sent sentAttempt. */
const removeSentText = (draft, sentAttempt) => {
  if (draft.attempt?.submittedAtMs !== sentAttempt.submittedAtMs) {
    return draft.text ? draft : null;
  }
  const text = draft.text.startsWith(sentAttempt.text)
    ? draft.text.slice(sentAttempt.text.length)
    : draft.text;
  return text ? {text, attempt: null} : null;
};

/**
 * Holds the text of a field whose Send button creates one item on the server. The
 * draft keeps the last attempt, `{id, text, submittedAtMs}`, until the response or
 * a listener confirms it, or the user empties the field.
 * - createThunk(attempt) sends it
 * - selectItem(state, id) returns the item if a listener has delivered it
 */
export const useTextSubmission = ({
  draftKey,
  textSchema,
  createThunk,
  selectItem,
  onSent,
}) => {
  const [draft, updateDraft, flushDraft] = useDraft(draftKey, draftSchema);
  const {text, attempt} = draft;
  const resolveRequestRef = useRef(null);

  // A delivery ends the wait for a response that may be lost.
  const [sendAttempt, isSending] = useAction(
    nextAttempt => dispatch =>
      new Promise((resolve, reject) => {
        resolveRequestRef.current = resolve;
        dispatch(createThunk(nextAttempt)).then(resolve, reject);
      }),
    {
      onFulfilled: (_, sentAttempt) =>
        updateDraft(current => removeSentText(current, sentAttempt)),
      onSuccess: () => onSent?.(),
    },
  );

  const isDelivered = useSelector(
    state =>
      attempt !== null &&
      selectItem(state, attempt.id)?.submittedAtMs === attempt.submittedAtMs,
  );
  useEffect(() => {
    if (isDelivered) {
      resolveRequestRef.current?.();
    }
    if (isDelivered && text === attempt.text) {
      dismissRetryToast();
      updateDraft(current => removeSentText(current, attempt));
    }
  }, [attempt, isDelivered, text, updateDraft]);

  const {success, issues} = v.safeParse(textSchema, text);

  return {
    text,
    canSend: success,
    errorMessage: text.trim() ? issues?.[0].message : undefined,
    isSending,
    setText: nextText => {
      dismissRetryToast();
      updateDraft(current => (nextText ? {...current, text: nextText} : null));
    },
    sendText: () => {
      if (success && !isSending) {
        let nextAttempt;
        updateDraft(current => {
          nextAttempt = getNextAttempt(current);
          return {...current, attempt: nextAttempt};
        });
        flushDraft();
        sendAttempt(nextAttempt);
      }
    },
  };
};
