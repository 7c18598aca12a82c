import {createSerialQueue} from '../../utils/promises';

/**
 * Uploads the files of a post or story, then runs payload.operationName. A file
 * is `{key, contentType, sizeBytes, mediaIndex, urlField}`, and its URL becomes
 * `input.media[mediaIndex][urlField]`. A retry skips the files that have a URL.
 * payload.isRequested is true once the server can have received the operation.
 */
export const createPublicationHandler = ({
  repositories,
  services,
  publishedPosts,
}) => {
  // The deletion of a discarded publication must not overtake its creation.
  const runInOrder = createSerialQueue();

  const uploadFiles = async (payload, job) => {
    const {files} = payload;
    const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    let {input} = payload;
    let uploadedBytes = 0;

    for (const {key, mediaIndex, urlField, ...file} of files) {
      if (!input.media[mediaIndex][urlField]) {
        const url = await repositories.mediaStore.upload(
          {...file, uri: services.files.getPersistedUri(key)},
          fraction =>
            job.reportProgress(
              (uploadedBytes + fraction * file.sizeBytes) / totalBytes,
            ),
          job.signal,
        );
        const media = input.media.map((item, index) =>
          index === mediaIndex ? {...item, [urlField]: url} : item,
        );
        input = {...input, media};
        await job.updatePayload({input});
      }
      uploadedBytes += file.sizeBytes;
    }
    return input;
  };

  return {
    runJob: async (payload, job) => {
      const input = await uploadFiles(payload, job);
      await job.updatePayload({isRequested: true});
      if (job.signal.aborted) {
        return;
      }
      const result = await runInOrder(() =>
        repositories.callOperation(payload.operationName, input),
      );
      if (result?.post && !job.signal.aborted) {
        publishedPosts.emit(result.post);
      }
    },

    cleanUpJob: ({files}) =>
      Promise.all(
        files.map(({key}) =>
          services.files.removeFile(services.files.getPersistedUri(key)),
        ),
      ),
  };
};
