import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import ChannelMembersScreen from '../../../src/screens/channels/ChannelMembersScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

// FlatList renders further rows on a timer, which must not fire outside act.
jest.useFakeTimers({doNotFake: ['queueMicrotask']});

const CHANNEL = {id: 'crew', name: 'Crew', type: 'private', memberCount: 2};
const REMOVAL_ACTIONS = ['Remove from channel', 'Ban from channel'];

const createMember = (id, role = 'member') => ({id, userId: id, role});

const renderMembers = (role, members, callOperation) =>
  renderScreen(ChannelMembersScreen, {
    params: {channelId: CHANNEL.id},
    repositories: {
      callOperation,
      channels: {subscribeToJoinedChannels: emitValue([CHANNEL])},
      channelMembers: {
        subscribeToMembership: emitValue({role}),
        subscribeToMembers: emitValue(({maxCount}) =>
          members.slice(0, maxCount),
        ),
      },
    },
  });

test.each([
  ['owner', 'member', ['Make admin', 'Make owner', ...REMOVAL_ACTIONS]],
  ['owner', 'admin', ['Remove as admin', 'Make owner', ...REMOVAL_ACTIONS]],
  ['admin', 'member', REMOVAL_ACTIONS],
  ['admin', 'admin', []],
  ['member', 'member', []],
])(
  'offers the role %s for the role %s: %j',
  async (role, targetRole, expected) => {
    await renderMembers(role, [createMember('maya', targetRole)]);

    await fireEventAsync.press(await screen.findByText('Alex Kim'));

    await screen.findByText('View profile');
    const actions = screen.queryAllByText(/^(Make|Remove|Ban) /);
    expect(actions.map(({props}) => props.children)).toEqual(expected);
  },
);

test.each([
  ['setChannelRole', ['Make admin'], {role: 'admin'}],
  ['transferChannel', ['Make owner', 'Transfer ownership'], {}],
  ['removeChannelMember', ['Remove from channel', 'Remove'], {}],
])('calls %s after %j', async (operationName, buttonNames, input) => {
  const {operation, callOperation} = mockOperation(operationName);
  await renderMembers('owner', [createMember('maya')], callOperation);

  for (const name of [/Alex Kim/, ...buttonNames]) {
    await pressControl(name);
  }

  expect(operation).toHaveBeenCalledWith({
    channelId: CHANNEL.id,
    memberId: 'maya',
    ...input,
  });
});

test('loads one more page at the end of the list', async () => {
  const members = Array.from({length: 70}, (_, index) =>
    createMember(`user-${index}`),
  );
  await renderMembers('member', members);
  await screen.findAllByText('Alex Kim');
  const list = screen.UNSAFE_getByType(FlatList);

  await fireEventAsync(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(60));
});
