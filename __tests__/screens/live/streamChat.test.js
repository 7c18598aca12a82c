import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import StreamMessage from '../../../src/components/live/StreamMessage';
import {pressControl, renderPlayer} from '../../support/renderStream';
import {trackRowRenders} from '../../support/rowRenders';

jest.mock('../../../src/rtc/peer');

const createMessage = id => ({id, authorId: 'priya', text: `Text ${id}`});

const getField = () => screen.getByLabelText('Chat message');

/** Sends `Hello`, and returns the requests, each `{input, resolve, reject}`. */
const startSending = async () => {
  const requests = [];
  await renderPlayer({
    callOperation: (name, input) =>
      new Promise((resolve, reject) => {
        if (name === 'sendStreamMessage') {
          requests.push({input, resolve, reject});
        }
      }),
  });
  await fireEventAsync.changeText(getField(), 'Hello');
  await pressControl('button', 'Send');
  return requests;
};

test('a new message renders its own row and not the video', async () => {
  const {clearRenders, getRenderedIds} = trackRowRenders(
    StreamMessage,
    ({message}) => message.id,
  );
  const {emitMessages, VideoTrackView} = await renderPlayer();
  const earlierMessages = ['second', 'first'].map(createMessage);
  await emitMessages(earlierMessages);
  expect(VideoTrackView).toHaveBeenCalled();
  VideoTrackView.mockClear();
  clearRenders();

  await emitMessages([createMessage('third'), ...earlierMessages]);

  expect(getRenderedIds()).toEqual(['third']);
  expect(VideoTrackView).not.toHaveBeenCalled();
});

test.each([
  ['Hello', ''],
  ['HelloMore', 'More'],
  ['Rewritten', 'Rewritten'],
])(
  'a draft of "%s" becomes "%s" once Hello is sent',
  async (text, expectedText) => {
    const [request] = await startSending();
    await fireEventAsync.changeText(getField(), text);

    await act(async () => request.resolve(null));

    expect(getField()).toHaveDisplayValue(expectedText);
  },
);

test('a failed message is sent again with the same id', async () => {
  const requests = await startSending();
  await act(async () =>
    requests[0].reject(new DomainError('timeout', 'No response')),
  );

  await pressControl('button', 'Send');

  expect(requests[1].input).toEqual(requests[0].input);
});
