import {fireEventAsync, screen} from '@testing-library/react-native';
import StreamComposer from '../../../src/components/live/StreamComposer';
import {useStreamMessages} from '../../../src/hooks/live/useStreamChat';
import PostScreen from '../../../src/screens/feed/PostScreen';
import {
  createCommentFixture,
  createListenerMock,
  createPage,
  createPostFixture,
} from '../../support/feedScreens';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {killApp} from '../../support/restart';
import {emitValue, TEST_USER} from '../../support/testSession';

const StreamChat = () => {
  useStreamMessages('stream');
  return <StreamComposer streamId="stream" isChatEnabled />;
};

const COMMENT = {
  operationName: 'createComment',
  idField: 'commentId',
  Screen: PostScreen,
  label: 'Comment',
  sendLabel: 'Send comment',
};
const STREAM_MESSAGE = {
  operationName: 'sendStreamMessage',
  idField: 'messageId',
  Screen: StreamChat,
  label: 'Chat message',
  sendLabel: 'Send',
};

/** Renders a composer whose requests time out. */
const renderComposer = async (
  {operationName, idField, Screen, label, sendLabel},
  {services, fetchedComments = []} = {},
) => {
  const {operation, callOperation} = mockOperation(operationName);
  operation.mockRejectedValue({code: 'timeout'});
  const subscribeToItems = createListenerMock([]);
  const fetchComments = jest.fn(async () => createPage(fetchedComments));
  const session = await renderScreen(Screen, {
    params: {postId: 'post'},
    services,
    repositories: {
      callOperation,
      users: {subscribeToUser: emitValue({...TEST_USER, rulesAcceptedAt: 1})},
      liveStreams: {subscribeToMessages: subscribeToItems},
      posts: {
        fetchComments,
        subscribeToPost: emitValue(createPostFixture()),
        subscribeToNewComments: subscribeToItems,
      },
    },
  });
  const field = await screen.findByLabelText(label);
  const getSentItems = () =>
    operation.mock.calls.map(([input]) =>
      createCommentFixture({...input, id: input[idField]}),
    );
  return {
    session,
    operation,
    fetchComments,
    field,
    getSentItems,
    deliverFirstItem: () =>
      subscribeToItems.emitValue(getSentItems().slice(0, 1)),
    sendText: async text => {
      await fireEventAsync.changeText(field, text);
      await pressControl(sendLabel);
    },
  };
};

describe.each([COMMENT, STREAM_MESSAGE])(
  'after a lost response to $operationName',
  subject => {
    test('edited text has the same id and a later submittedAtMs', async () => {
      const {sendText, getSentItems} = await renderComposer(subject);
      await sendText('Helo');

      await sendText('Hello');

      const [firstItem, secondItem] = getSentItems();
      expect(secondItem).toMatchObject({id: firstItem.id, text: 'Hello'});
      expect(secondItem.submittedAtMs).toBeGreaterThan(firstItem.submittedAtMs);
    });

    test('the id survives a restart', async () => {
      const first = await renderComposer(subject);
      await first.sendText('Helo');
      const second = await renderComposer(subject, {
        services: await killApp(first.session),
      });

      await second.sendText('Hello');

      expect(second.getSentItems()[0].id).toBe(first.getSentItems()[0].id);
    });

    test('text in a field that was emptied has a new id', async () => {
      const {field, sendText, getSentItems} = await renderComposer(subject);
      await sendText('Hello');
      await fireEventAsync.changeText(field, '');

      await sendText('Hello again');

      expect(getSentItems()[1].id).not.toBe(getSentItems()[0].id);
    });

    test('unrelated text that replaces the selection has a new id', async () => {
      const {sendText, getSentItems} = await renderComposer(subject);
      await sendText('Hello');

      await sendText('Another topic');

      expect(getSentItems()[1].id).not.toBe(getSentItems()[0].id);
    });

    test('delivery by the listener clears the field and the error', async () => {
      const {field, sendText, deliverFirstItem} = await renderComposer(subject);
      await sendText('Hello');
      await screen.findByRole('button', {name: 'Retry'});

      await deliverFirstItem();

      expect(field).toHaveDisplayValue('');
      expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
    });

    test('delivery during the request allows the next item, with a new id', async () => {
      const {operation, sendText, deliverFirstItem, getSentItems} =
        await renderComposer(subject);
      operation.mockReturnValueOnce(new Promise(() => {}));
      await sendText('Hello');
      await deliverFirstItem();

      await sendText('Another topic');

      expect(getSentItems()[1].id).not.toBe(getSentItems()[0].id);
    });

    test('delivery during an edit keeps the text and the id', async () => {
      const {field, sendText, deliverFirstItem, getSentItems} =
        await renderComposer(subject);
      await sendText('Hello');
      await fireEventAsync.changeText(field, 'Hello there');
      await deliverFirstItem();

      await pressControl(subject.sendLabel);

      const [{id}, secondItem] = getSentItems();
      expect(secondItem).toMatchObject({id, text: 'Hello there'});
    });
  },
);

test('a fetched comment shows the text of its resubmission', async () => {
  const first = await renderComposer(COMMENT);
  await first.sendText('Helo');
  await fireEventAsync.changeText(first.field, 'Hell');
  const [comment] = first.getSentItems();
  const second = await renderComposer(COMMENT, {
    services: await killApp(first.session),
    fetchedComments: [comment],
  });
  await screen.findByText('Helo');
  second.operation.mockResolvedValue(null);
  second.fetchComments.mockResolvedValue(
    createPage([{...comment, text: 'Hello'}]),
  );

  await second.sendText('Hello');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});
