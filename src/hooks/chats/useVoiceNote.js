import {useServices} from '../../context/ServicesContext';
import {sendAttachment} from '../../store/chats/attachmentThunks';
import {isTransientError} from '../../utils/errors';
import {ignoreError} from '../../utils/promises';
import {useAction} from '../common/useAction';
import {useVoiceRecorder} from '../common/useVoiceRecorder';
import {useVoiceNoteDraft} from './useVoiceNoteDraft';

/**
 * Records a voice note for destination. A recording that the user did not end,
 * or that could not be queued, waits as unsentFile until it is sent or discarded.
 */
export const useVoiceNote = (destination, onSent) => {
  const {files} = useServices();
  const [unsentFile, setUnsentFile] = useVoiceNoteDraft(destination.chatId);

  const [sendFile] = useAction(
    file => dispatch =>
      dispatch(sendAttachment({...destination, kind: 'voice', file})).catch(
        error => {
          setUnsentFile(isTransientError(error) ? file : null);
          throw error;
        },
      ),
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
  };
  const recorder = useVoiceRecorder({onRecorded: handleRecorded});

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
