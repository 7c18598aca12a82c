import {createPublicationHandler} from '../../../src/outbox/handlers/publication';

const VIDEO_PAYLOAD = {
  operationName: 'createPost',
  input: {postId: 'post', media: [{type: 'video'}]},
  files: [
    {key: 'poster', sizeBytes: 10, mediaIndex: 0, urlField: 'posterUrl'},
    {key: 'video', sizeBytes: 90, mediaIndex: 0, urlField: 'url'},
  ],
};

const setUpJob = () => {
  const controller = new AbortController();
  const callOperation = jest.fn();
  const reportProgress = jest.fn();
  const upload = jest.fn(async ({uri}, onProgress) => {
    onProgress(1);
    return `url-of-${uri}`;
  });
  const handler = createPublicationHandler({
    repositories: {callOperation, mediaStore: {upload}},
    services: {files: {getPersistedUri: key => key}},
  });
  let payload = VIDEO_PAYLOAD;
  const runJob = () =>
    handler.runJob(payload, {
      signal: controller.signal,
      reportProgress,
      updatePayload: async fields => {
        payload = {...payload, ...fields};
      },
    });
  return {runJob, upload, callOperation, reportProgress, controller};
};

test('publishes with the URL of each file', async () => {
  const {runJob, callOperation} = setUpJob();

  await runJob();

  expect(callOperation).toHaveBeenCalledWith('createPost', {
    postId: 'post',
    media: [{type: 'video', posterUrl: 'url-of-poster', url: 'url-of-video'}],
  });
});

test('weights progress by file size', async () => {
  const {runJob, reportProgress} = setUpJob();

  await runJob();

  expect(reportProgress.mock.calls).toEqual([[0.1], [1]]);
});

test('uploads no file again on a retry', async () => {
  const {runJob, upload} = setUpJob();
  await runJob();

  await runJob();

  expect(upload).toHaveBeenCalledTimes(2);
});

test('sends no request until the previous one has settled', async () => {
  const {runJob, callOperation} = setUpJob();
  callOperation.mockReturnValue(new Promise(() => {}));

  runJob();
  runJob();
  await new Promise(setImmediate);

  expect(callOperation).toHaveBeenCalledTimes(1);
});

test('does not publish a job that was discarded during its upload', async () => {
  const {runJob, callOperation, controller} = setUpJob();
  const runPromise = runJob();

  controller.abort();
  await runPromise;

  expect(callOperation).not.toHaveBeenCalled();
});
