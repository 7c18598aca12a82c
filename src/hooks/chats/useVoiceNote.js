import {useState} from 'react';
import {PLAN_LIMITS} from '../../../functions/shared/plans';
import {useServices} from '../../context/ServicesContext';
import {sendAttachment} from '../../store/chats/attachmentThunks';
import {ignoreError} from '../../utils/promises';
import {useCurrentUser} from '../auth/useUser';
import {useAction} from '../common/useAction';
import {useToast} from '../common/useToast';
import {useVoiceRecorder} from '../common/useVoiceRecorder';

/**
 * Records a voice note for destination. A recording that the user did not end
 * waits as unsentFile until it is sent or discarded.
 */
export const useVoiceNote = (destination, onSent) => {
  const {files} = useServices();
  const {plan} = useCurrentUser();
  const {showError} = useToast();
  const [unsentFile, setUnsentFile] = useState(null);
  const maxDurationMs = PLAN_LIMITS[plan].maxVoiceNoteDurationMs;

  const [sendFile] = useAction(
    file => sendAttachment({...destination, kind: 'voice', file}),
    {
      onSuccess: () => {
        setUnsentFile(null);
        onSent();
      },
    },
  );

  const handleRecorded = (file, reason) => {
    if (reason === 'user') {
      sendFile(file);
      return;
    }
    setUnsentFile(file);
    if (reason === 'limit') {
      const details = {maxDurationMs, canUpgrade: plan === 'free'};
      showError({code: 'voice-note-limit', details});
    }
  };
  const recorder = useVoiceRecorder({
    maxDurationMs,
    onRecorded: handleRecorded,
  });

  return {
    recorder,
    unsentFile,
    sendVoiceNote: () =>
      unsentFile ? sendFile(unsentFile) : recorder.stopRecording(),
    discardVoiceNote: () => {
      recorder.cancelRecording();
      if (unsentFile) {
        files.removeFile(unsentFile.uri).catch(ignoreError);
        setUnsentFile(null);
      }
    },
  };
};
