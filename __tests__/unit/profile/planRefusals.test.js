import {waitFor} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import {selectCurrentUser} from '../../../src/store/auth/userEndpoints';
import {selectNotice} from '../../../src/store/common/shellSlice';
import {enqueuePost} from '../../../src/store/feed/publishing';
import {createTestSession} from '../../support/testSession';

test('offers Plus when a queued item exceeds a plan limit', async () => {
  const details = {canUpgrade: true};
  const callOperation = name =>
    name === 'createPost'
      ? Promise.reject(new DomainError('audio-too-long', 'Refused', details))
      : new Promise(() => {});
  const {store} = await createTestSession({repositories: {callOperation}});
  await waitFor(() => expect(selectCurrentUser(store.getState())).toBeTruthy());

  await store.dispatch(enqueuePost({postId: 'first', media: []}));

  await waitFor(() =>
    expect(selectNotice(store.getState())).toMatchObject({error: {details}}),
  );
});
