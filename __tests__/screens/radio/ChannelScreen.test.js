import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import ClipRow from '../../../src/components/radio/ClipRow';
import RosterMember from '../../../src/components/radio/RosterMember';
import ChannelScreen from '../../../src/screens/radio/ChannelScreen';
import {listenerFailureChanged} from '../../../src/store/common/shellSlice';
import {createClip, createFloor} from '../../support/radioFakes';
import {createRadioFixture, IDLE_STATE} from '../../support/radioSession';
import {renderScreen} from '../../support/renderScreen';
import {trackRowRenders} from '../../support/rowRenders';

jest.useFakeTimers({doNotFake: ['queueMicrotask']});

const advanceTime = (durationMs = 200) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const getButton = name => screen.getByRole('button', {name});

const pressControl = async (name, role = 'button') => {
  await fireEventAsync.press(screen.getByRole(role, {name}));
  await advanceTime();
};

const renderChannel = async ({
  channelId = 'crew',
  deviceState,
  state,
  clips = [],
} = {}) => {
  const fixture = createRadioFixture();
  const session = await renderScreen(ChannelScreen, {
    ...fixture.options,
    deviceState,
    params: {channelId},
  });
  await advanceTime();
  await act(async () => {
    fixture.emitState({...IDLE_STATE, ...state});
    fixture.emitClips(clips);
  });
  await advanceTime();
  return {...fixture, ...session};
};

test('disables the talk button while offline', async () => {
  await renderChannel({deviceState: {isOnline: false}});

  expect(getButton('Offline')).toBeDisabled();
});

describe.each([
  ['free', null],
  ['held', createFloor('maya')],
])('after a listener fails with a %s floor', (_, floor) => {
  const renderDisconnectedChannel = async () => {
    const {store} = await renderChannel({state: {floor, onlineCount: 2}});
    await act(async () => {
      store.dispatch(listenerFailureChanged({key: 'state', hasFailed: true}));
    });
  };

  test('reports neither the floor nor the online count', async () => {
    await renderDisconnectedChannel();

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Channel is clear|is talking|2 online/),
    ).toBeNull();
  });

  test('keeps the talk button enabled', async () => {
    await renderDisconnectedChannel();

    expect(getButton('Hold to talk')).toBeEnabled();
  });
});

test.each([
  [0, '3 members'],
  [2, '2 online'],
])(
  'shows onlineCount %i as "%s" in the header',
  async (onlineCount, expectedText) => {
    await renderChannel({state: {onlineCount}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  [0, 'Checking who’s online…'],
  [1, 'Nobody else is online. Leave a clip.'],
])(
  'describes the audience for onlineCount %i as "%s"',
  async (onlineCount, expectedText) => {
    await renderChannel({state: {onlineCount}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('points to Settings without the microphone', async () => {
  const {device} = await renderChannel({
    deviceState: {deniedPermissions: ['microphone']},
  });

  await pressControl('Open Settings');

  expect(device.getEvents('settingsOpened')).toHaveLength(1);
});

test('keeps video off and the talk button ready without the camera', async () => {
  await renderChannel({deviceState: {deniedPermissions: ['camera']}});

  await pressControl('Camera', 'switch');

  expect(screen.getByText(/Allow camera access/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Camera'})).not.toBeChecked();
  expect(getButton('Hold to talk')).toBeEnabled();
});

test('lets a screen reader start and finish without holding', async () => {
  const {media} = await renderChannel();

  await fireEventAsync(getButton('Hold to talk'), 'accessibilityAction');
  await advanceTime();
  await fireEventAsync(getButton('Release to finish'), 'accessibilityAction');
  await advanceTime(500);

  expect(media.services.player.playTone.mock.calls).toEqual([
    ['granted'],
    ['ended'],
  ]);
});

test('shows a speaker who is not live, and says that a clip follows', async () => {
  await renderChannel({state: {floor: createFloor('maya'), onlineCount: 40}});

  expect(screen.getByLabelText('Maya, talking')).toBeOnTheScreen();
  expect(screen.getByText(/You’ll hear it as a clip next/)).toBeOnTheScreen();
  expect(getButton('Busy')).toBeOnTheScreen();
});

test('renders only the speaker’s tile for a speaking ring, and none for a heartbeat', async () => {
  const tiles = trackRowRenders(RosterMember, ({userId}) => userId);
  const clipRows = trackRowRenders(ClipRow, ({clip}) => clip.id);
  const state = {onlineCount: 30, liveMemberIds: ['maya', 'theo']};
  const {emitState} = await renderChannel({
    state,
    clips: [createClip('first', {createdAt: 1})],
  });
  const renderFloor = async () => {
    [tiles, clipRows].forEach(rows => rows.clearRenders());
    await act(async () => emitState({...state, floor: createFloor('maya')}));
    await advanceTime();
    return [...tiles.getRenderedIds(), ...clipRows.getRenderedIds()];
  };

  const renderedIds = [await renderFloor(), await renderFloor()];

  expect(screen.getByLabelText('Maya, talking')).toBeOnTheScreen();
  expect(screen.getByLabelText('Theo, online')).toBeOnTheScreen();
  expect(renderedIds).toEqual([['maya'], []]);
});

test('loads the clips again after an error', async () => {
  const {options, repositories} = createRadioFixture();
  jest
    .spyOn(repositories.clips, 'subscribeToClips')
    .mockImplementationOnce((_, {onError}) => {
      onError(new DomainError('unavailable', 'The listener failed'));
      return jest.fn();
    });
  await renderScreen(ChannelScreen, {...options, params: {channelId: 'crew'}});
  await advanceTime(10);
  expect(screen.getByText('Clips didn’t load')).toBeOnTheScreen();

  await fireEventAsync.press(getButton('Try again'));

  expect(screen.getByText('No clips yet')).toBeOnTheScreen();
});

test('keeps clips unread when catching up is stopped', async () => {
  const clips = [2, 1].map(createdAt =>
    createClip(`clip-${createdAt}`, {createdAt}),
  );
  const {media} = await renderChannel({clips});
  await pressControl('Play 2 new');

  await pressControl('Stop');

  expect(media.playbacks).toMatchObject([
    {uri: 'url-clip-1', outcome: 'stopped'},
  ]);
  expect(getButton('Play 2 new')).toBeOnTheScreen();
});

test('mutes only the channel on screen', async () => {
  await renderChannel();
  await pressControl('Mute', 'switch');
  expect(screen.getByRole('switch', {name: 'Mute'})).toBeChecked();

  await pressControl('Next channel, Gate');

  expect(screen.getByRole('switch', {name: 'Mute'})).not.toBeChecked();
});

test('turns the radio off in the menu, and on with the talk button', async () => {
  await renderChannel();
  await pressControl('More');
  await pressControl('Turn radio off');

  await pressControl('Turn on');

  expect(getButton('Hold to talk')).toBeOnTheScreen();
});

test('explains a link to a channel that the user is not in', async () => {
  await renderChannel({channelId: 'other'});

  expect(screen.getByText('You’re not in this channel')).toBeOnTheScreen();
});
