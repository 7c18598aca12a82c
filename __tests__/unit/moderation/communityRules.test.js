import {waitFor} from '@testing-library/react-native';
import {selectIsOnline} from '../../../src/store/common/shellSlice';
import {enqueuePost} from '../../../src/store/feed/publishing';
import {
  acceptCommunityRules,
  selectHasAcceptedRules,
} from '../../../src/store/moderation/communityRules';
import {createTestSession} from '../../support/testSession';

const acceptRulesOffline = async repositories => {
  const session = await createTestSession({
    deviceState: {isOnline: false},
    repositories,
  });
  const {store} = session;
  await waitFor(() => expect(selectIsOnline(store.getState())).toBe(false));
  await store.dispatch(acceptCommunityRules());
  return session;
};

test('treats the rules as accepted while the acceptance is queued', async () => {
  const {store} = await acceptRulesOffline();

  expect(selectHasAcceptedRules(store.getState())).toBe(true);
});

test('completes a queued acceptance before it sends the first post', async () => {
  const events = [];
  const callOperation = async name => {
    events.push(`${name} started`);
    await Promise.resolve();
    events.push(`${name} completed`);
  };
  const {store, device} = await acceptRulesOffline({callOperation});
  await store.dispatch(enqueuePost({postId: 'first', media: []}));

  device.setState({isOnline: true});

  await waitFor(() => expect(events).toContain('createPost started'));
  expect(events.slice(0, events.indexOf('createPost started'))).toContain(
    'acceptCommunityRules completed',
  );
});
