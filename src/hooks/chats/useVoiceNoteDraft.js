import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import * as v from 'valibot';
import {findMissingMedia} from '../../store/feed/publishing';
import {useDraft} from '../common/useDraft';
import {useToast} from '../common/useToast';

const draftSchema = v.fallback(
  v.nullable(
    v.looseObject({
      uri: v.string(),
      durationMs: v.number(),
      waveform: v.array(v.number()),
    }),
  ),
  null,
);

/** Returns `[file, setFile]` for the unsent recording of chatId, or null. */
export const useVoiceNoteDraft = chatId => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [file, updateDraft, flushDraft] = useDraft(
    `voiceNote/${chatId}`,
    draftSchema,
  );
  const [restoredFile] = useState(file);

  // The system can purge temporary files while the app is closed.
  useEffect(() => {
    if (restoredFile) {
      dispatch(findMissingMedia([restoredFile])).then(([missingFile]) => {
        if (missingFile) {
          updateDraft(() => null);
          showError({code: 'draft-media-missing'});
        }
      });
    }
  }, [dispatch, restoredFile, showError, updateDraft]);

  const setFile = nextFile => {
    updateDraft(() => nextFile);
    // An interruption can end the recording after the app was hidden.
    flushDraft();
  };

  return [file, setFile];
};
