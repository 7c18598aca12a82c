import {act, renderHookAsync} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {useThreadScroll} from '../../../src/hooks/chats/useThreadScroll';
import {
  getDecryptionResult,
  observeDecryption,
} from '../../../src/store/chats/decryption';

jest.mock('react-redux', () => ({useStore: () => null}));
jest.mock('../../../src/hooks/auth/useUser', () => ({}));
jest.mock('../../../src/store/chats/decryption', () => ({
  getDecryptionResult: jest.fn(),
  observeDecryption: jest.fn(),
}));
jest.useFakeTimers();

/** Returns a function that completes a message's decryption and runs the timers. */
const deferDecryption = () => {
  const results = new Map();
  const observers = new Map();
  getDecryptionResult.mockImplementation(({id}) => results.get(id));
  observeDecryption.mockImplementation((store, {message}, onResult) => {
    observers.set(message.id, onResult);
  });
  return async messageId => {
    results.set(messageId, {content: {kind: 'text'}});
    await act(async () => observers.get(messageId)?.(results.get(messageId)));
    jest.runOnlyPendingTimers();
  };
};

test.each([
  ['unread', 'newer'],
  ['newer', 'unread'],
])(
  'scrolls to the first unread row only after "%s" and then "%s" are decrypted',
  async (firstId, secondId) => {
    const completeDecryption = deferDecryption();
    const scrollToIndex = jest.fn();
    const listRef = {current: {scrollToIndex}};
    const messages = ['newer', 'unread', 'read'].map(id => ({
      id,
      type: 'encrypted',
    }));
    await renderHookAsync(() =>
      useThreadScroll(listRef, 'chat', {messages, firstUnreadId: 'unread'}),
    );

    await completeDecryption(firstId);
    expect(scrollToIndex).not.toHaveBeenCalled();
    await completeDecryption(secondId);

    expect(scrollToIndex.mock.calls).toEqual([
      [{index: 1, viewPosition: 1, animated: false}],
    ]);
  },
);

test.each([
  [['older'], [0]],
  [[], []],
])(
  'a scroll that is due as the list shrinks to %j requests the indexes %j',
  async (remainingIds, expectedIndexes) => {
    const scrollToIndex = jest.fn();
    const listRef = {current: {scrollToIndex}};
    const {result, rerenderAsync} = await renderHookAsync(
      ids => {
        const scroll = useThreadScroll(listRef, 'chat', {
          messages: ids.map(id => ({id})),
        });
        // Fires the timer between a commit and its passive effects.
        useLayoutEffect(() => {
          jest.runOnlyPendingTimers();
        });
        return scroll;
      },
      {initialProps: ['newer', 'older']},
    );
    result.current.scrollToMessage('older');

    await rerenderAsync(remainingIds);

    expect(scrollToIndex.mock.calls.map(([{index}]) => index)).toEqual(
      expectedIndexes,
    );
  },
);
