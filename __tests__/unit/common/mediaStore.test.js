import {
  createMediaStore,
  UPLOAD_INACTIVITY_TIMEOUT_MS,
} from '../../../src/repositories/mediaStore';

jest.useFakeTimers();

const startUpload = async signal => {
  const uploadFile = jest.fn(() => new Promise(() => {}));
  const onError = jest.fn();
  createMediaStore({callOperation: async () => ({}), files: {uploadFile}})
    .upload({sizeBytes: 1}, undefined, signal)
    .catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return {request: uploadFile.mock.lastCall[0], onError};
};

test('aborts an upload without progress and reports a timeout', async () => {
  const {request, onError} = await startUpload();

  await jest.advanceTimersByTimeAsync(UPLOAD_INACTIVITY_TIMEOUT_MS);

  expect(onError.mock.lastCall[0].code).toBe('timeout');
  expect(request.signal.aborted).toBe(true);
});

test('continues a slow upload that reports progress', async () => {
  const {request, onError} = await startUpload();

  for (const progress of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(UPLOAD_INACTIVITY_TIMEOUT_MS - 1);
    request.onProgress(progress);
  }

  expect(onError).not.toHaveBeenCalled();
});

test('aborts the transfer when the caller aborts', async () => {
  const controller = new AbortController();
  const {request} = await startUpload(controller.signal);

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});
