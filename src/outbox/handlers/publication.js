/**
 * Uploads the files of a post or story, then runs payload.operationName. A file
 * is `{key, contentType, sizeBytes, mediaIndex, urlField}`, and its URL becomes
 * `input.media[mediaIndex][urlField]`. A retry skips the files that have a URL.
 */
export const createPublicationHandler = ({repositories, services}) => ({
  runJob: async (payload, {signal, updatePayload, reportProgress}) => {
    const {operationName, files} = payload;
    const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    let {input} = payload;
    let uploadedBytes = 0;

    for (const {key, mediaIndex, urlField, ...file} of files) {
      if (!input.media[mediaIndex][urlField]) {
        const url = await repositories.mediaStore.upload(
          {...file, uri: services.files.getPersistedUri(key)},
          fraction =>
            reportProgress(
              (uploadedBytes + fraction * file.sizeBytes) / totalBytes,
            ),
          signal,
        );
        const media = input.media.map((item, index) =>
          index === mediaIndex ? {...item, [urlField]: url} : item,
        );
        input = {...input, media};
        await updatePayload({input});
      }
      uploadedBytes += file.sizeBytes;
    }
    if (!signal.aborted) {
      await repositories.callOperation(operationName, input);
    }
  },

  cleanUpJob: ({files}) =>
    Promise.all(
      files.map(({key}) =>
        services.files.removeFile(services.files.getPersistedUri(key)),
      ),
    ),
});
