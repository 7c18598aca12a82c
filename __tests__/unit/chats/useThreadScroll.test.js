import {renderHookAsync} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {useThreadScroll} from '../../../src/hooks/chats/useThreadScroll';

jest.mock('../../../src/hooks/chats/useMessageContent', () => ({
  useMessageContent: () => ({}),
}));
jest.useFakeTimers();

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
