import {DomainError} from '../../functions/shared/errors';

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
    await files.uploadFile({uri, url: uploadUrl, headers, onProgress, signal});
    return downloadUrl;
  },

  /** Deletes an upload of the current user that no document carries. */
  remove: url => callOperation('removeUpload', {url}),
});
