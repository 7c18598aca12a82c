import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {CHAT_PAGE_SIZE, MAX_GROUP_SIZE} from '../../../functions/shared/chats';
import ChatListRow from '../../../src/components/chats/ChatListRow';
import ChatDetailsScreen from '../../../src/screens/chats/ChatDetailsScreen';
import ChatRequestsScreen from '../../../src/screens/chats/ChatRequestsScreen';
import ChatsScreen from '../../../src/screens/chats/ChatsScreen';
import NameGroupScreen from '../../../src/screens/chats/NameGroupScreen';
import NewChatScreen from '../../../src/screens/chats/NewChatScreen';
import NewGroupScreen from '../../../src/screens/chats/NewGroupScreen';
import {renderScreen} from '../../support/renderScreen';
import {trackRowRenders} from '../../support/rowRenders';
import {emitValue, TEST_USER} from '../../support/testSession';

const REQUEST = {pendingIds: ['alex']};

const createChat = (peerId, fields) => ({
  id: `alex--${peerId}`,
  kind: 'direct',
  memberIds: ['alex', peerId],
  members: {alex: {joinedAt: 0, lastIncomingAt: 0}},
  pendingIds: [],
  identityKeys: {},
  lastMessage: {id: 'last', type: 'deleted', senderId: peerId, sentAt: 1},
  deletedMessageIds: [],
  ...fields,
});

const createPage = fields =>
  Array.from({length: CHAT_PAGE_SIZE}, (_, index) =>
    createChat(`user${index}`, fields),
  );

const renderWithChats = async (Screen, chats, params) => {
  const subscribeToChats = jest.fn(
    emitValue(chatCount => chats.slice(0, chatCount)),
  );
  const getUser = id => ({...TEST_USER, id, displayName: `Name ${id}`});
  const {navigations} = await renderScreen(Screen, {
    params,
    repositories: {
      blocks: {subscribeToBlocks: emitValue([{id: 'blocked'}])},
      chats: {subscribeToChats},
      users: {subscribeToUser: emitValue(getUser)},
    },
  });
  return {navigations, emitChats: subscribeToChats.mock.lastCall[1].onValue};
};

const pressText = async text =>
  fireEventAsync.press(await screen.findByText(text));

test('lists a chat that is older than a full page of requests', async () => {
  await renderWithChats(ChatsScreen, [
    ...createPage(REQUEST),
    createChat('maya'),
  ]);

  expect(await screen.findByText('Name maya')).toBeOnTheScreen();
});

test('lists a request that is older than a full page of chats', async () => {
  await renderWithChats(
    ChatRequestsScreen,
    [...createPage(), createChat('maya', REQUEST)],
    {requestCount: 1},
  );

  expect(await screen.findByText('Name maya')).toBeOnTheScreen();
});

test('renders only the row of the chat that changed', async () => {
  const {clearRenders, getRenderedIds} = trackRowRenders(
    ChatListRow,
    ({chat}) => chat.id,
  );
  const [first, second] = [createChat('maya'), createChat('theo')];
  const {emitChats} = await renderWithChats(ChatsScreen, [first, second]);
  await screen.findByText('Name theo');
  clearRenders();

  await act(async () => emitChats([{...first, lastMessageAt: 2}, second]));

  expect(getRenderedIds()).toEqual([first.id]);
});

test('suggests only the people whom the user can message', async () => {
  await renderWithChats(NewChatScreen, [
    createChat('stranger', REQUEST),
    createChat('blocked'),
    createChat('deleted', {deletedMemberId: 'deleted'}),
    createChat('maya'),
  ]);

  expect(await screen.findByText(/^Name /)).toHaveTextContent('Name maya');
});

test('selects a suggested person for a new group', async () => {
  const {navigations} = await renderWithChats(NewGroupScreen, [
    createChat('maya'),
  ]);
  await pressText('Name maya');

  await pressText('Next');

  expect(navigations).toEqual([
    {
      name: 'NameGroup',
      params: {chatId: expect.any(String), memberIds: ['maya']},
    },
  ]);
});

test('keeps the id of a new group after a return to the member picker', async () => {
  const {navigations} = await renderWithChats(NewGroupScreen, [
    createChat('maya'),
  ]);
  await pressText('Name maya');
  await pressText('Next');

  await pressText('Next');

  expect(navigations[1].params.chatId).toBe(navigations[0].params.chatId);
});

test('shows the last member of a full group on request', async () => {
  const memberIds = Array.from(
    {length: MAX_GROUP_SIZE},
    (_, index) => `user${index}`,
  );
  const group = createChat('crew', {kind: 'group', title: 'Crew', memberIds});
  await renderWithChats(ChatDetailsScreen, [group], {chatId: group.id});

  await pressText('Show all 50 members');

  expect(await screen.findByText('Name user49')).toBeOnTheScreen();
});

test('repeats the id of a new group in a retry', async () => {
  const callOperation = jest.fn().mockRejectedValue({code: 'timeout'});
  await renderScreen(NameGroupScreen, {
    params: {chatId: 'crew', memberIds: ['maya']},
    repositories: {callOperation},
  });
  await fireEventAsync.changeText(screen.getByLabelText('Group name'), 'Crew');
  await pressText('Create group');

  await pressText('Create group');

  const expectedInput = {
    chatId: 'crew',
    title: 'Crew',
    memberIds: ['maya'],
    submittedAtMs: expect.any(Number),
  };
  expect(callOperation.mock.calls.map(([, input]) => input)).toEqual([
    expectedInput,
    expectedInput,
  ]);
});
