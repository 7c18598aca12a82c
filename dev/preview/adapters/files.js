import {DomainError} from '../../../functions/shared/errors.js';

const SLOW_UPLOAD_STEP_COUNT = 20;
const SLOW_UPLOAD_STEP_MS = 250;

const getUri = key => `${location.origin}/phone-files/${key}`;

const writeChunk = async (uri, offset, body) => {
  await fetch(`${uri}?offset=${offset}`, {
    method: 'PUT',
    body: new Blob([body]),
  });
};

/** Stores blob and returns it as a LocalFile. */
export const saveBlob = async blob => {
  const uri = getUri(crypto.randomUUID());
  await writeChunk(uri, 0, blob);
  const contentType = blob.type.split(';')[0] || 'application/octet-stream';
  return {uri, contentType, sizeBytes: blob.size};
};

const fetchBlob = async (url, options) => {
  try {
    const response = await fetch(url, options);
    if (!response.ok) {
      throw new Error(`The request returned status ${response.status}`);
    }
    return await response.blob();
  } catch (error) {
    throw new DomainError('transfer-failed', error.message);
  }
};

export const createBrowserFiles = device => {
  const simulateUploadMode = async ({onProgress, signal}) => {
    for (let step = 1; step < SLOW_UPLOAD_STEP_COUNT; step += 1) {
      if (device.getState().uploadMode === 'slow' && !signal?.aborted) {
        await new Promise(resolve => setTimeout(resolve, SLOW_UPLOAD_STEP_MS));
        onProgress?.(step / SLOW_UPLOAD_STEP_COUNT);
      }
    }
    if (device.getState().uploadMode === 'failing') {
      device.emitEvent('uploadFailed');
      throw new DomainError('transfer-failed', 'uploadMode is "failing"');
    }
  };

  return {
    writeChunk,
    getPersistedUri: getUri,
    createFile: async () => (await saveBlob(new Blob())).uri,
    persistFile: async uri => uri.split('/').at(-1),
    restoreFile: async () => {},
    removeFile: async uri => {
      await fetch(uri, {method: 'DELETE'});
    },
    removeAllFiles: async () => device.emitEvent('allFilesRemoved'),
    getSize: async uri =>
      Number(
        (await fetch(uri, {method: 'HEAD'})).headers.get('Content-Length'),
      ),
    readChunk: async (uri, offset, length) => {
      const headers = {Range: `bytes=${offset}-${offset + length - 1}`};
      return new Uint8Array(
        await (await fetchBlob(uri, {headers})).arrayBuffer(),
      );
    },
    uploadFile: async ({uri, url, headers, onProgress, signal}) => {
      await simulateUploadMode({onProgress, signal});
      const body = await fetchBlob(uri);
      await fetchBlob(url, {method: 'PUT', headers, body, signal});
      onProgress?.(1);
    },
    downloadFile: async ({url, onProgress, signal}) => {
      const {uri} = await saveBlob(await fetchBlob(url, {signal}));
      onProgress?.(1);
      return uri;
    },
  };
};
