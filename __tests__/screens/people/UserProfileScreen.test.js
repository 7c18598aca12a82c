import {act, screen} from '@testing-library/react-native';
import {ROUTES} from '../../../src/navigation/routes';
import UserProfileScreen from '../../../src/screens/people/UserProfileScreen';
import {submitReport} from '../../../src/store/moderation/reportedTargetsSlice';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const renderProfile = (userId, repositories) =>
  renderScreen(UserProfileScreen, {params: {userId}, repositories});

test('opens the direct chat from the message button', async () => {
  const {navigations} = await renderProfile('maya');

  await pressControl('Message');

  expect(navigations).toEqual([{name: ROUTES.CHAT, params: {userId: 'maya'}}]);
});

test('sends one request for a double tap on the follow button', async () => {
  const {operation, callOperation} = mockOperation('followUser');
  operation.mockReturnValue(new Promise(() => {}));
  await renderProfile('maya', {
    callOperation,
    follows: {subscribeToFollow: emitValue(false)},
  });

  await pressControl('Follow');
  await pressControl('Follow');

  expect(operation).toHaveBeenCalledTimes(1);
});

test('offers editing instead of following on the user’s own page', async () => {
  await renderProfile(TEST_USER.id);

  expect(await screen.findByLabelText('Edit profile')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Follow')).toBeNull();
});

test('hides the page of an account whose report is still queued', async () => {
  const {store} = await renderProfile('maya');

  await act(() =>
    store.dispatch(submitReport({targetType: 'user', targetId: 'maya'})),
  );

  expect(await screen.findByText(/^You blocked/)).toBeOnTheScreen();
});

test.each([
  ['This account no longer exists.', null],
  ['This account is suspended.', {...TEST_USER, isSuspended: true}],
])('shows "%s"', async (expectedText, profile) => {
  await renderProfile('maya', {users: {subscribeToUser: emitValue(profile)}});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
