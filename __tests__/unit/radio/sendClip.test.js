import {DomainError} from '../../../functions/shared/errors';
import {createSendClipHandler} from '../../../src/outbox/handlers/sendClip';

const CLIP = {
  channelId: 'crew',
  transmissionId: 'first',
  durationMs: 900,
  waveform: [50],
};

const createHandler = () => {
  const files = {
    getPersistedUri: key => key,
    getSize: jest.fn(async () => 900),
  };
  const mediaStore = {
    upload: jest.fn(async () => 'new-url'),
    remove: jest.fn(),
  };
  const callOperation = jest.fn();
  const updatePayload = jest.fn();
  const handler = createSendClipHandler({
    services: {files},
    repositories: {mediaStore, callOperation},
  });
  const runJob = fields =>
    handler.runJob(
      {...CLIP, fileKey: 'clip.m4a', contentType: 'audio/mp4', ...fields},
      {updatePayload},
    );
  return {files, mediaStore, callOperation, updatePayload, runJob};
};

test('stores the URL of the upload, and creates the clip', async () => {
  const {callOperation, updatePayload, runJob} = createHandler();

  await runJob();

  expect(updatePayload).toHaveBeenCalledWith({audioUrl: 'new-url'});
  expect(callOperation).toHaveBeenCalledWith('createClip', {
    ...CLIP,
    audioUrl: 'new-url',
  });
});

test('does not upload again on a later attempt', async () => {
  const {mediaStore, runJob} = createHandler();

  await runJob({audioUrl: 'stored-url'});

  expect(mediaStore.upload).not.toHaveBeenCalled();
});

test('removes the upload if the user is no longer a member', async () => {
  const {mediaStore, callOperation, runJob} = createHandler();
  callOperation.mockRejectedValue(new DomainError('not-allowed', 'No member'));

  await runJob();

  expect(mediaStore.remove).toHaveBeenCalledWith('new-url');
});

test('fails permanently if the recording is missing', async () => {
  const {files, runJob} = createHandler();
  files.getSize.mockRejectedValue(new Error('ENOENT'));

  await expect(runJob()).rejects.toMatchObject({code: 'file-unreadable'});
});
