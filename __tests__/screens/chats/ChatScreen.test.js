import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {MESSAGE_PAGE_SIZE} from '../../../functions/shared/chats';
import {DomainError} from '../../../functions/shared/errors';
import MessageRow from '../../../src/components/chats/MessageRow';
import {decryptMessage} from '../../../src/crypto/messageCipher';
import {selectMessageJobs} from '../../../src/store/chats/messageJobs';
import {
  draftChanged,
  getChatDraftKey,
  selectChatDraft,
} from '../../../src/store/common/draftsSlice';
import {pressButton} from '../../support/interactions';
import {renderChat} from '../../support/renderChat';
import {trackRowRenders} from '../../support/rowRenders';
import {emitValue} from '../../support/testSession';

const typeText = text =>
  fireEventAsync.changeText(screen.getByLabelText('Message'), text);

const waitForText = text =>
  waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text),
  );

const openOptions = () =>
  fireEventAsync(screen.getByText('East gate'), 'longPress');

const readSentContent = async ({writeMessage, chatKey}) => {
  await waitFor(() => expect(writeMessage).toHaveBeenCalled());
  const [, id, fields] = writeMessage.mock.lastCall;
  return decryptMessage(crypto.subtle, {id, ...fields}, chatKey);
};

test('sends pasted text trimmed and normalized', async () => {
  const chat = await renderChat();
  await typeText('  Cafe\u0301\r\nat nine ');

  await pressButton('Send');

  expect(await readSentContent(chat)).toEqual({
    kind: 'text',
    text: 'Café\nat nine',
  });
});

test('sends a reply with the id of the quoted message', async () => {
  const chat = await renderChat();
  await openOptions();
  await pressButton('Reply');
  await typeText('On my way');

  await pressButton('Send');

  expect(await readSentContent(chat)).toMatchObject({replyToId: 'first'});
});

test('sends a text of 4,000 characters', async () => {
  const chat = await renderChat();
  await typeText('a'.repeat(4000));

  await pressButton('Send');

  expect((await readSentContent(chat)).text).toHaveLength(4000);
});

test('sends once after a double tap', async () => {
  const {store, writeMessage} = await renderChat();
  writeMessage.mockReturnValue(new Promise(() => {}));
  await typeText('Hello');
  const sendButton = screen.getByRole('button', {name: 'Send'});

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await waitForText('');

  expect(selectMessageJobs(store.getState())).toHaveLength(1);
});

test('keeps the keystrokes that follow the tap on Send', async () => {
  await renderChat();
  await typeText('Hello');

  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'HelloAre');

  await waitForText('Are');
});

test('keeps the text when the message cannot be saved', async () => {
  const {services} = await renderChat();
  await typeText('Hello');
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('The disk is full'));

  await pressButton('Send');
  await screen.findByText(/Something went wrong/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('names the excess of a text above the limit', async () => {
  await renderChat();

  await typeText('a'.repeat(4001));

  expect(screen.getByText(/Too long by 1 character\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('sends a failed message again from its retry icon', async () => {
  const error = new DomainError('user-unreachable', 'Blocked');
  const {writeMessage} = await renderChat({
    repositories: {callOperation: () => Promise.reject(error)},
  });
  writeMessage.mockRejectedValueOnce(new DomainError('not-allowed', 'Denied'));
  await typeText('Hello');
  await pressButton('Send');

  await pressButton('Retry sending');

  await waitFor(() => expect(writeMessage).toHaveBeenCalledTimes(2));
});

test('keeps a draft when the screen closes', async () => {
  const {store} = await renderChat();
  await typeText('Half a thought');

  await screen.unmountAsync();

  expect(selectChatDraft(store.getState(), 'alex--maya')).toBe(
    'Half a thought',
  );
});

test('leaves no draft when the screen closes before a message is queued', async () => {
  const {store, services} = await renderChat();
  await typeText('Hello');
  let finishWrite;
  const write = new Promise(resolve => (finishWrite = resolve));
  jest.spyOn(services.keyValueStorage, 'setItem').mockReturnValue(write);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await screen.unmountAsync();

  finishWrite();

  await waitFor(() =>
    expect(selectChatDraft(store.getState(), 'alex--maya')).toBe(''),
  );
});

test('keeps a draft that a second screen of the chat has saved', async () => {
  const {store} = await renderChat();
  const change = {key: getChatDraftKey('alex--maya'), draft: 'Half a thought'};
  await act(async () => store.dispatch(draftChanged(change)));

  await screen.unmountAsync();

  expect(selectChatDraft(store.getState(), 'alex--maya')).toBe(change.draft);
});

test('requests the previous page at the end of the list', async () => {
  const {emitMessages, fetchMessagesBefore} = await renderChat();
  const messages = Array.from({length: MESSAGE_PAGE_SIZE}, (_, index) => ({
    id: `deleted-${index}`,
    type: 'deleted',
    senderId: 'maya',
    sentAt: 0,
  }));
  await emitMessages(messages);

  await fireEventAsync(
    screen.getAllByText('This message was deleted')[0],
    'endReached',
  );

  expect(fetchMessagesBefore.mock.calls).toEqual([
    [{chatId: 'alex--maya', sinceMs: 0}, messages.at(-1)],
  ]);
});

test('copies the text of a message', async () => {
  const {device} = await renderChat();
  await openOptions();

  await pressButton('Copy');

  expect(device.getEvents('textCopied')).toMatchObject([{text: 'East gate'}]);
});

test('opens a link', async () => {
  const {device, receiveText} = await renderChat();
  await receiveText('See example.com/map');

  await fireEventAsync.press(screen.getByText('example.com/map'));

  expect(device.getEvents('urlOpened')).toMatchObject([
    {url: 'https://example.com/map'},
  ]);
});

test('shows a notice instead of a message with a wrong signature', async () => {
  const {receiveText, message} = await renderChat();

  await receiveText('Forged', {signature: message.signature});

  expect(
    screen.getByText('This message couldn’t be verified'),
  ).toBeOnTheScreen();
});

test('hides a loaded message that the chat lists as deleted', async () => {
  await renderChat({chatFields: {deletedMessageIds: ['first']}});

  expect(screen.queryByText('East gate')).toBeNull();
});

test('renders only the row of an incoming message', async () => {
  const rows = trackRowRenders(MessageRow, ({message}) => message.id);
  const {receiveText} = await renderChat();
  rows.clearRenders();

  await receiveText('Bring the key');

  expect(rows.getRenderedIds()).toEqual(['second']);
});

test('ends the typing indicator when the message arrives', async () => {
  const subscribeToTyping = jest.fn(emitValue([]));
  const {receiveText, message} = await renderChat({
    repositories: {typing: {subscribeToTyping}, serverClock: {now: () => 0}},
  });
  const updatedAt = message.sentAt + 1;
  await act(async () =>
    subscribeToTyping.mock.lastCall[1].onValue([{id: 'maya', updatedAt}]),
  );
  await screen.findByText(/is typing/);

  await receiveText('Bring the key', {sentAt: updatedAt + 1});

  expect(screen.queryByText(/is typing/)).toBeNull();
});

test('reports the sender of a request', async () => {
  const {navigations} = await renderChat({chatFields: {pendingIds: ['alex']}});

  await pressButton('Report');

  expect(navigations).toEqual([
    {name: 'Report', params: {targetType: 'user', targetId: 'maya'}},
  ]);
});

const READ_ONLY_CHATS = [
  [
    'a blocked user',
    {repositories: {blocks: {subscribeToBlocks: emitValue([{id: 'maya'}])}}},
  ],
  ['a deleted account', {chatFields: {deletedMemberId: 'maya'}}],
];

test.each(READ_ONLY_CHATS)('has no text box for %s', async (_, options) => {
  await renderChat(options);

  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each([
  ['Audio call', 'audio'],
  ['Video call', 'video'],
])('starts a call from the button %j', async (name, kind) => {
  const {navigations} = await renderChat();

  await pressButton(name);

  expect(navigations).toEqual([
    {name: 'Call', params: {chatId: 'alex--maya', kind}},
  ]);
});

test.each([
  ['a request', {chatFields: {pendingIds: ['alex']}}],
  ...READ_ONLY_CHATS,
])('has no call button for %s', async (_, options) => {
  await renderChat(options);

  expect(screen.queryByLabelText('Audio call')).toBeNull();
});

test('points to Settings when the microphone is denied', async () => {
  await renderChat({deviceState: {deniedPermissions: ['microphone']}});

  await pressButton('Record a voice note');

  expect(
    await screen.findByText(/Allow microphone access in Settings/),
  ).toBeOnTheScreen();
});

test('stops a voice note at 60 s on the free plan without sending it', async () => {
  const file = {uri: 'voice', durationMs: 60000, levels: []};
  const recording = {start: () => {}, stop: async () => file};
  const {store} = await renderChat({
    services: {recorder: {prepareRecording: async () => recording}},
  });
  const timeoutSpy = jest.spyOn(global, 'setTimeout');
  await pressButton('Record a voice note');
  const [reachLimit] = timeoutSpy.mock.calls.find(
    ([, delayMs]) => delayMs === 60000,
  );
  timeoutSpy.mockRestore();

  await act(reachLimit);

  expect(await screen.findByText(/limit of 1:00/)).toBeOnTheScreen();
  expect(selectMessageJobs(store.getState())).toEqual([]);
});

test('fills an empty thread with its empty state', async () => {
  const {emitMessages} = await renderChat();

  await emitMessages([]);

  const {props} = screen.UNSAFE_getByType(FlatList);
  expect(screen.getByText('Say hello')).toBeOnTheScreen();
  expect(props.contentContainerStyle).toMatchObject({flexGrow: 1});
  expect(props.ListFooterComponentStyle).toMatchObject({flexGrow: 1});
});
