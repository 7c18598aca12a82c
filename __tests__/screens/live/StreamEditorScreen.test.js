import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import StreamEditorScreen from '../../../src/screens/live/StreamEditorScreen';
import {renderScreen} from '../../support/renderScreen';
import {pressControl, renderStream} from '../../support/renderStream';
import {emitValue, TEST_USER} from '../../support/testSession';

const submitSchedule = async callOperation => {
  const session = await renderScreen(StreamEditorScreen, {
    repositories: {
      callOperation,
      users: {
        subscribeToUser: emitValue({
          ...TEST_USER,
          plan: 'plus',
          rulesAcceptedAt: 1,
        }),
      },
    },
  });
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Parade');
  await pressControl('switch', /Schedule for later/);
  await pressControl('button', 'Schedule stream');
  return session;
};

test('requires a title', async () => {
  await renderScreen(StreamEditorScreen);

  await pressControl('button', 'Preview camera');

  expect(screen.getByText('Give your stream a title.')).toBeOnTheScreen();
});

test('offers Plus to a free user who schedules', async () => {
  await renderScreen(StreamEditorScreen);

  await pressControl('switch', /Schedule for later/);

  expect(await screen.findByText('See Plus')).toBeOnTheScreen();
  expect(screen.queryByText('Start time')).toBeNull();
});

test('has no form for a stream that has started', async () => {
  await renderStream({Screen: StreamEditorScreen});

  expect(await screen.findByText(/only be changed before/)).toBeOnTheScreen();
});

test.each([
  ['was stored', async () => {}],
  ['was not stored', () => Promise.reject({code: 'not-found'})],
])(
  'cancels a timed-out schedule that %s before an immediate start',
  async (_, cancelStream) => {
    const callOperation = jest
      .fn()
      .mockRejectedValueOnce({code: 'timeout'})
      .mockImplementationOnce(cancelStream);
    const {navigations} = await submitSchedule(callOperation);
    await pressControl('switch', /Schedule for later/);

    await pressControl('button', 'Preview camera');

    await waitFor(() =>
      expect(navigations).toMatchObject([{name: 'LiveStream'}]),
    );
    const [[, {streamId}], secondCall] = callOperation.mock.calls;
    expect(secondCall.slice(0, 2)).toEqual(['cancelStream', {streamId}]);
  },
);

test('shows a refused start time once, without a toast', async () => {
  await submitSchedule(() => Promise.reject({code: 'stream-time-past'}));

  expect(await screen.findAllByText(/^That time has passed/)).toHaveLength(1);
});
