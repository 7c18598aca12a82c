import {ignoreError} from '../utils/promises';

// A shorter recording holds no word, and an encoder may leave it unplayable.
const MIN_DURATION_MS = 250;

/**
 * Records one transmission. A recorder failure surfaces only in finishRecording,
 * so that it never ends the live audio.
 */
export const createClipRecording = recorder => {
  let recording = null;
  let failure = null;
  let startedAt = Infinity;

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
      startedAt = Date.now();
      try {
        recording?.start();
      } catch (error) {
        failure = error;
      }
    },

    /** Closes the microphone. Resolves with the file, or null if it is too short. */
    finishRecording: async () => {
      const hasSpeech = Date.now() - startedAt >= MIN_DURATION_MS;
      await prepared;
      if (hasSpeech && !failure) {
        return recording.stop();
      }
      await recording?.cancel().catch(ignoreError);
      return hasSpeech ? Promise.reject(failure) : null;
    },
  };
};
