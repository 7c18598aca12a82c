import * as fs from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import {DomainError} from '../../../functions/shared/errors';
import {REQUEST_TIMEOUT_MS} from '../../utils/promises';
import {createFile, removeFile} from './localFiles';
import {convertUriToPath} from './paths';

const PROGRESS_INTERVAL_MS = 100;

const assertSuccessStatus = status => {
  if (!(status >= 200 && status < 300)) {
    throw new Error(`The request returned status ${status}`);
  }
};

// totalBytes is -1 if the length is unknown.
const reportProgress = (onProgress, byteCount, totalBytes) =>
  totalBytes > 0 && onProgress?.(byteCount / totalBytes);

export const uploadFile = async ({uri, url, headers, onProgress, signal}) => {
  try {
    const {status} = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // An iOS background session waits offline for longer than url is valid.
      sessionType: 'foreground',
      onProgress: ({bytesSent, totalBytes}) =>
        reportProgress(onProgress, bytesSent, totalBytes),
    });
    assertSuccessStatus(status);
  } catch (error) {
    throw new DomainError('transfer-failed', error.message);
  }
};

const runDownload = (uri, {url, onProgress, signal}) => {
  let abortDownload;
  return new Promise((resolve, reject) => {
    const {jobId, promise} = fs.downloadFile({
      fromUrl: url,
      toFile: convertUriToPath(uri),
      connectionTimeout: REQUEST_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        reportProgress(onProgress, bytesWritten, contentLength),
      // On iOS, promise stays pending after a failure that could be resumed.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    promise.then(resolve, reject);
    abortDownload = () => {
      fs.stopDownload(jobId);
      reject(new Error('The download was aborted'));
    };
    signal?.addEventListener('abort', abortDownload);
    if (signal?.aborted) {
      abortDownload();
    }
  }).finally(() => signal?.removeEventListener('abort', abortDownload));
};

export const downloadFile = async request => {
  const uri = await createFile('download');
  try {
    const {statusCode} = await runDownload(uri, request);
    assertSuccessStatus(statusCode);
    return uri;
  } catch (error) {
    await removeFile(uri);
    throw new DomainError('transfer-failed', error.message);
  }
};
