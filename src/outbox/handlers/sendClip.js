import {DomainError} from '../../../functions/shared/errors';
import {MAX_TRANSMISSION_MS} from '../../../functions/shared/radio';
import {getBackoffDelayMs} from '../../utils/backoff';
import {createWaveform} from '../../utils/waveform';

export const SEND_CLIP_JOB_TYPE = 'sendClip';

/** Returns a function that stores a recorded transmission in the outbox. */
export const createClipSender =
  ({services, outbox}) =>
  async ({channelId, transmissionId, file}) =>
    outbox.enqueueJob({
      id: transmissionId,
      type: SEND_CLIP_JOB_TYPE,
      queueName: `clips/${channelId}`,
      payload: {
        channelId,
        transmissionId,
        durationMs: Math.min(Math.round(file.durationMs), MAX_TRANSMISSION_MS),
        waveform: createWaveform(file.levels),
        fileKey: await services.files.persistFile(file.uri),
        contentType: file.contentType,
      },
    });

export const createSendClipHandler = ({services: {files}, repositories}) => {
  const uploadAudio = async (
    {fileKey, contentType},
    {signal, updatePayload},
  ) => {
    const uri = files.getPersistedUri(fileKey);
    // A missing file must fail for good, or it would block every later clip.
    const sizeBytes = await files.getSize(uri).catch(error => {
      throw new DomainError('file-unreadable', error.message);
    });
    const file = {uri, contentType, sizeBytes};
    const audioUrl = await repositories.mediaStore.upload(
      file,
      undefined,
      signal,
    );
    await updatePayload({audioUrl});
    return audioUrl;
  };

  return {
    maxAttemptCount: Infinity,
    getRetryDelayMs: attemptCount =>
      getBackoffDelayMs(attemptCount, {maxDelayMs: 15000}),

    runJob: async (payload, attempt) => {
      const {fileKey, contentType, ...clip} = payload;
      const audioUrl = clip.audioUrl ?? (await uploadAudio(payload, attempt));
      try {
        await repositories.callOperation('createClip', {...clip, audioUrl});
      } catch (error) {
        if (error.code !== 'not-allowed') {
          throw error;
        }
        // The user has left the channel, so no screen could offer a retry.
        await repositories.mediaStore.remove(audioUrl);
      }
    },

    cleanUpJob: ({fileKey}) => files.removeFile(files.getPersistedUri(fileKey)),
  };
};
