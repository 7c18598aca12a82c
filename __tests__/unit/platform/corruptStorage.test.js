import {readStoredAccount} from '../../../src/storage/accountStorage';
import {collectDeclarations} from '../../../src/store/areas';
import {selectJobs} from '../../../src/store/common/outboxSlice';
import {createTestSession} from '../../support/testSession';

const JOB_KEY = 'earshot/v1/alex/encrypted/outbox/job';

// The user never loads, so no task of the session changes the state.
const startSession = async keyValueStorage => {
  const {store} = await createTestSession({
    services: {keyValueStorage},
    repositories: {users: {subscribeToUser: () => () => {}}},
  });
  return {
    jobs: selectJobs(store.getState()),
    slices: collectDeclarations('persistedSlices').map(
      ({slice}) => store.getState()[slice.name],
    ),
  };
};

describe.each([
  ['truncated JSON', async () => '{"userId":'],
  ['a number', async () => '42'],
  ['an array of null', async () => '[null]'],
  ['unreadable', () => Promise.reject(new Error('Row too big'))],
])('when every stored value is %s', (_, getItem) => {
  const keyValueStorage = {getItem, getAllKeys: async () => [JOB_KEY]};

  test('a session starts as on a new phone', async () => {
    expect(await startSession(keyValueStorage)).toEqual(await startSession({}));
  });

  test('no account is signed in', async () => {
    expect(await readStoredAccount({keyValueStorage})).toEqual({
      userId: null,
      isSignedIn: false,
    });
  });
});
