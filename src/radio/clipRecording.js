import {ignoreError} from '../utils/promises';

/**
 * Records one transmission. A recorder failure surfaces only in finishRecording,
 * so that it never ends the live audio.
 */
export const createClipRecording = recorder => {
  let recording = null;
  let failure = null;
  let isStarted = false;

  const prepared = recorder.prepareRecording({}).then(
    preparedRecording => {
      recording = preparedRecording;
    },
    error => {
      failure = error;
    },
  );

  return {
    prepared,

    startRecording: () => {
      isStarted = true;
      try {
        recording?.start();
      } catch (error) {
        failure = error;
      }
    },

    /** Closes the microphone. Resolves with the file, or null if never started. */
    finishRecording: async () => {
      await prepared;
      if (isStarted && !failure) {
        return recording.stop();
      }
      await recording?.cancel().catch(ignoreError);
      return isStarted ? Promise.reject(failure) : null;
    },
  };
};
