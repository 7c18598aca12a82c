import {waitFor} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import {MAX_HIDDEN_TARGET_COUNT} from '../../../functions/shared/moderation';
import {selectJobs} from '../../../src/store/common/outboxSlice';
import {selectBlockedUserIds} from '../../../src/store/moderation/blockSelectors';
import reportedTargetsSlice, {
  selectReportedKeys,
  submitReport,
  targetsReported,
} from '../../../src/store/moderation/reportedTargetsSlice';
import {createTestSession, emitValue} from '../../support/testSession';

const REPORT = {targetType: 'post', targetId: 'first', reason: 'spam'};

const getReportedKeys = store => [...selectReportedKeys(store.getState())];

test('hides a target before the server answers', async () => {
  const {store} = await createTestSession();

  await store.dispatch(submitReport(REPORT));

  expect(getReportedKeys(store)).toEqual(['post:first']);
});

test('blocks a reported account before the server answers', async () => {
  const {store} = await createTestSession();

  await store.dispatch(
    submitReport({...REPORT, targetType: 'user', targetId: 'maya'}),
  );

  expect([...selectBlockedUserIds(store.getState())]).toEqual(['maya']);
});

test('hides a target that was reported on another phone', async () => {
  const {store} = await createTestSession({
    repositories: {reports: {subscribeToOwnReports: emitValue([REPORT])}},
  });

  await waitFor(() => expect(getReportedKeys(store)).toEqual(['post:first']));
});

test.each([
  ['unavailable', [{status: 'pending', attemptCount: 1}]],
  ['invalid-input', []],
])(
  'leaves the expected jobs after the error %s',
  async (code, expectedJobs) => {
    const callOperation = jest.fn(() => new Promise(() => {}));
    const {store} = await createTestSession({
      repositories: {
        callOperation: name =>
          name === 'reportContent' ? callOperation() : new Promise(() => {}),
      },
    });
    callOperation.mockRejectedValueOnce(new DomainError(code, code));

    await store.dispatch(submitReport(REPORT));

    await waitFor(() =>
      expect(selectJobs(store.getState())).toMatchObject(expectedJobs),
    );
  },
);

test('drops the oldest key above the limit', () => {
  const keys = Array.from(
    {length: MAX_HIDDEN_TARGET_COUNT},
    (_, index) => `post:${index}`,
  );

  const state = reportedTargetsSlice.reducer({keys}, targetsReported([REPORT]));

  expect(state.keys).toEqual(['post:first', ...keys.slice(0, -1)]);
});
