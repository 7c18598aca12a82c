import {createChannelRepository} from '../../../src/repositories/channels';
import {subscribeToDocument} from '../../../src/repositories/common/listeners';

jest.mock('firebase/firestore', () => ({doc: (_, ...path) => path.join('/')}));
jest.mock('../../../src/repositories/common/listeners');

const createList = joinTimesById => ({
  entries: Object.entries(joinTimesById).map(([channelId, joinedAt]) => ({
    channelId,
    joinedAt,
  })),
});

const subscribeToTwoChannels = () => {
  const observersByPath = {};
  subscribeToDocument.mockImplementation((path, observer) => {
    observersByPath[path] = observer;
    return () => delete observersByPath[path];
  });
  const onValue = jest.fn();
  createChannelRepository({userId: 'alex'}).subscribeToJoinedChannels({
    onValue,
  });
  observersByPath['channelLists/alex'].onValue(createList({crew: 1, gate: 2}));
  observersByPath['channels/crew'].onValue({id: 'crew'});
  observersByPath['channels/gate'].onValue({id: 'gate'});
  return {observersByPath, getChannels: () => onValue.mock.lastCall[0]};
};

test('keeps the identity of a channel when another one changes', () => {
  const {observersByPath, getChannels} = subscribeToTwoChannels();
  const [, gate] = getChannels();

  observersByPath['channels/crew'].onValue({id: 'crew', name: 'Night Crew'});

  expect(getChannels()[1]).toBe(gate);
});

test('omits a channel whose denial arrives before the updated list', () => {
  const {observersByPath, getChannels} = subscribeToTwoChannels();

  observersByPath['channels/crew'].onError({code: 'not-allowed'});

  expect(getChannels()).toMatchObject([{id: 'gate'}]);
});

test('stops the listener of a channel that the user has left', () => {
  const {observersByPath} = subscribeToTwoChannels();

  observersByPath['channelLists/alex'].onValue(createList({gate: 2}));

  expect(observersByPath['channels/crew']).toBeUndefined();
});
