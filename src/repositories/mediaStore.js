import {DomainError} from '../../functions/shared/errors';

export const UPLOAD_INACTIVITY_TIMEOUT_MS = 45000;

/** Like files.uploadFile, but aborts a transfer that reports no progress. */
const uploadWithTimeout = (files, {onProgress, signal, ...request}) => {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let timer;

  return new Promise((resolve, reject) => {
    const handleTimeout = () => {
      reject(
        new DomainError(
          'timeout',
          `No upload progress in ${UPLOAD_INACTIVITY_TIMEOUT_MS} ms`,
        ),
      );
      abortUpload();
    };
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, UPLOAD_INACTIVITY_TIMEOUT_MS);
    };
    restartTimer();
    signal?.addEventListener('abort', abortUpload);
    if (signal?.aborted) {
      abortUpload();
    }
    files
      .uploadFile({
        ...request,
        signal: controller.signal,
        onProgress: progress => {
          restartTimer();
          onProgress?.(progress);
        },
      })
      .then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortUpload);
  });
};

/**
 * MediaStore. The server checks the plan's size limit before it signs the PUT,
 * so no byte of an oversized file is sent.
 */
export const createMediaStore = ({callOperation, files}) => ({
  /** Uploads a LocalFile and returns its URL. */
  upload: async ({uri, contentType, sizeBytes}, onProgress, signal) => {
    if (sizeBytes === 0) {
      throw new DomainError('file-empty', 'sizeBytes is 0');
    }
    const {uploadUrl, headers, downloadUrl} = await callOperation(
      'createUpload',
      {contentType, sizeBytes},
    );
    await uploadWithTimeout(files, {
      uri,
      url: uploadUrl,
      headers,
      onProgress,
      signal,
    });
    return downloadUrl;
  },

  /** Deletes an upload of the current user that no document carries. */
  remove: url => callOperation('removeUpload', {url}),
});
