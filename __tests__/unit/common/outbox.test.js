import {
  createFakeStorage,
  createMemoryStorage,
} from '../../../dev/fakes/storage';
import {DomainError} from '../../../functions/shared/errors';
import {createOutbox} from '../../../src/outbox/createOutbox';
import {createJsonStorage} from '../../../src/storage/jsonStorage';
import {applyTimeout} from '../../../src/utils/promises';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createStorage = () =>
  createJsonStorage(
    createFakeStorage(createMemoryStorage(), 'phone').keyValueStorage,
    'user',
  );

const startOutbox = async ({
  storage = createStorage(),
  isOnline = true,
  ...handler
}) => {
  const outbox = createOutbox({storage, handlers: {send: handler}});
  await outbox.loadJobs();
  outbox.setOnline(isOnline);
  const enqueueText = (text, fields) =>
    outbox.enqueueJob({type: 'send', payload: {text}, ...fields});
  return {outbox, storage, enqueueText};
};

const getSentTexts = runJob => runJob.mock.calls.map(([{text}]) => text);
const createError = code => new DomainError(code, code);
const createPendingPromise = () => new Promise(() => {});

test('runs jobs from before a restart in their original order', async () => {
  const {storage, enqueueText} = await startOutbox({isOnline: false});
  await Promise.all(['a', 'b', 'c'].map(text => enqueueText(text)));
  const runJob = jest.fn();

  await startOutbox({storage, runJob});
  await jest.runAllTimersAsync();

  expect(getSentTexts(runJob)).toEqual(['a', 'b', 'c']);
});

test('does not run a job that could not be persisted', async () => {
  const storage = {
    ...createStorage(),
    writeValue: () => Promise.reject(new Error('Disk full')),
  };
  const runJob = jest.fn();
  const {enqueueText} = await startOutbox({storage, runJob});

  await expect(enqueueText('a')).rejects.toThrow('Disk full');

  expect(runJob).not.toHaveBeenCalled();
});

test('holds later jobs of a queue during a retry', async () => {
  const runJob = jest.fn().mockRejectedValueOnce(createError('timeout'));
  const {enqueueText} = await startOutbox({runJob});

  await enqueueText('a');
  await enqueueText('b');
  await jest.runAllTimersAsync();

  expect(getSentTexts(runJob)).toEqual(['a', 'a', 'b']);
});

test('runs another queue while one is busy', async () => {
  const runJob = jest.fn(createPendingPromise);
  const {enqueueText} = await startOutbox({runJob});

  await enqueueText('upload');
  await enqueueText('alert', {queueName: 'sos'});

  expect(getSentTexts(runJob)).toEqual(['upload', 'alert']);
});

test.each([
  ['a refusal', 'not-allowed', 1],
  ['maxAttemptCount transient errors', 'timeout', 3],
])('keeps a job as failed after %s', async (_, code, attemptCount) => {
  const runJob = jest.fn().mockRejectedValue(createError(code));
  const {outbox, enqueueText} = await startOutbox({runJob, maxAttemptCount: 3});

  await enqueueText('a');
  await jest.runAllTimersAsync();

  expect(outbox.getJobs()).toMatchObject([{status: 'failed', attemptCount}]);
});

test('spends no attempts while offline', async () => {
  const runJob = jest.fn().mockRejectedValue(createError('unavailable'));
  const {outbox, enqueueText} = await startOutbox({
    runJob,
    isOnline: false,
    runsOffline: true,
  });

  await enqueueText('a');
  await jest.advanceTimersByTimeAsync(20000);

  expect(outbox.getJobs()).toMatchObject([
    {status: 'pending', attemptCount: 0},
  ]);
});

test('spends no attempt on a request that a network change interrupts', async () => {
  const runJob = jest.fn(() => applyTimeout(createPendingPromise()));
  const {outbox, enqueueText} = await startOutbox({runJob, maxAttemptCount: 1});
  await enqueueText('a');

  outbox.setOnline(false);
  outbox.setOnline(true);
  await jest.runAllTimersAsync();

  expect(getSentTexts(runJob)).toEqual(['a', 'a']);
});

test('gives a retry the payload that the previous attempt updated', async () => {
  const runJob = jest
    .fn()
    .mockImplementationOnce(async (_, {updatePayload}) => {
      await updatePayload({text: 'uploaded'});
      throw createError('timeout');
    });
  const {enqueueText} = await startOutbox({runJob});

  await enqueueText('local');
  await jest.runAllTimersAsync();

  expect(getSentTexts(runJob)).toEqual(['local', 'uploaded']);
});

test('aborts a running job that is removed', async () => {
  const runJob = jest.fn(createPendingPromise);
  const {outbox, enqueueText} = await startOutbox({runJob});

  await outbox.removeJob(await enqueueText('a'));

  expect(runJob.mock.calls[0][1].signal.aborted).toBe(true);
});

test('ignores a second job with the same id', async () => {
  const {outbox, enqueueText} = await startOutbox({isOnline: false});

  await Promise.all(['a', 'b'].map(text => enqueueText(text, {id: 'same'})));

  expect(outbox.getJobs()).toMatchObject([{payload: {text: 'a'}}]);
});
