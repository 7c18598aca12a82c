import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import StreamCard from '../../../src/components/live/StreamCard';
import {FOLLOWED_POLL_INTERVAL_MS} from '../../../src/hooks/live/useStreamList';
import {ROUTES} from '../../../src/navigation/routes';
import LiveScreen from '../../../src/screens/live/LiveScreen';
import {createFakeListener} from '../../support/mediaSessions';
import {renderScreen} from '../../support/renderScreen';
import {STREAM} from '../../support/renderStream';
import {trackRowRenders} from '../../support/rowRenders';
import {emitValue} from '../../support/testSession';

jest.useFakeTimers({doNotFake: ['queueMicrotask']});

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

test('the open list adds a stream that a followed host starts', async () => {
  let followedIds = [];
  await renderScreen(LiveScreen, {
    repositories: {
      liveStreams: {
        subscribeToStreams: emitValue(ids => ids.map(() => STREAM)),
      },
      callOperation: async name =>
        name === 'listFollowedStreams' ? followedIds : new Promise(() => {}),
    },
  });
  await advanceTime(1000);

  followedIds = [STREAM.id];
  await advanceTime(FOLLOWED_POLL_INTERVAL_MS);

  expect(await screen.findByText(STREAM.title)).toBeOnTheScreen();
});

test('omits the public stream of a host who has blocked the user', async () => {
  const streams = ['maya', 'theo'].map(id => ({
    ...STREAM,
    id,
    hostId: id,
    title: `Stream of ${id}`,
  }));
  await renderScreen(LiveScreen, {
    repositories: {
      blocks: {subscribeToBlockerIds: emitValue(['maya'])},
      liveStreams: {subscribeToPublicStreams: emitValue(streams)},
    },
  });
  await advanceTime(1000);

  expect(screen.getByText('Stream of theo')).toBeOnTheScreen();
  expect(screen.queryByText('Stream of maya')).toBeNull();
});

test('a new viewer renders only the card of that stream', async () => {
  const {clearRenders, getRenderedIds} = trackRowRenders(
    StreamCard,
    ({stream}) => stream.id,
  );
  const otherStream = {...STREAM, id: 'other'};
  const streams = createFakeListener([STREAM, otherStream]);
  await renderScreen(LiveScreen, {
    repositories: {liveStreams: {subscribeToOwnStreams: streams.subscribe}},
  });
  await advanceTime(1000);
  clearRenders();

  await act(async () =>
    streams.emit([{...STREAM, viewerIds: ['maya']}, otherStream]),
  );

  expect(getRenderedIds()).toEqual([STREAM.id]);
});

test('a covered list stops listening and keeps its rows', async () => {
  const Stack = createStackNavigator();
  const ListAndPlayer = () => (
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="List" component={LiveScreen} />
      <Stack.Screen name={ROUTES.LIVE_STREAM}>{() => null}</Stack.Screen>
    </Stack.Navigator>
  );
  const unsubscribe = jest.fn();
  const subscribeToOwnStreams = ({onValue}) => {
    onValue([STREAM]);
    return unsubscribe;
  };
  await renderScreen(ListAndPlayer, {
    repositories: {liveStreams: {subscribeToOwnStreams}},
  });
  await advanceTime(1000);

  await fireEventAsync.press(screen.getByText(STREAM.title));
  await advanceTime(60000);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(
    screen.getByText(STREAM.title, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
