import {act, screen, waitFor} from '@testing-library/react-native';
import {renderChat} from '../../support/renderChat';

jest.useFakeTimers({advanceTimers: true, doNotFake: ['queueMicrotask']});

test('marks the chat as read up to its newest message', async () => {
  const {markRead, message} = await renderChat();

  await waitFor(() =>
    expect(markRead).toHaveBeenCalledWith('alex--maya', message.sentAt),
  );
});

test.each([
  ['marks an unread message', -1, 1],
  ['does not mark a read message', 0, 0],
])(
  '%s as new when its receipt loads late',
  async (_, offsetMs, expectedCount) => {
    const subscribeToReceipts = jest.fn(() => () => {});
    const {message} = await renderChat({subscribeToReceipts});

    await act(async () =>
      subscribeToReceipts.mock.lastCall[1].onValue([
        {id: 'alex', readAt: message.sentAt + offsetMs},
      ]),
    );

    expect(screen.queryAllByText('New messages')).toHaveLength(expectedCount);
  },
);

test('sends no read receipt for a request', async () => {
  const {markRead} = await renderChat({chatFields: {pendingIds: ['alex']}});

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', {name: 'Accept'})).toBeOnTheScreen();
  expect(markRead).not.toHaveBeenCalled();
});
