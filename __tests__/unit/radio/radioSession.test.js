import {
  audioFocusReleased,
  audioFocusRequested,
} from '../../../src/store/common/audioFocusSlice';
import {activityChanged} from '../../../src/store/radio/activitySlice';
import {REVEAL_DELAY_MS} from '../../../src/store/radio/channelTasks';
import {selectUnreadClips} from '../../../src/store/radio/clipSelectors';
import {
  CURSOR_INTERVAL_MS,
  MAX_AUTOMATIC_CLIP_AGE_MS,
} from '../../../src/store/radio/clipTasks';
import {transmissionsHeard} from '../../../src/store/radio/heardSlice';
import {
  radioSettingsChanged,
  selectRadioSettings,
} from '../../../src/store/radio/radioSettingsSlice';
import {
  setChannelMuted,
  startTalking,
} from '../../../src/store/radio/radioThunks';
import {createClip, createFloor} from '../../support/radioFakes';
import {createRadioFixture, GATE, IDLE_STATE} from '../../support/radioSession';
import {advanceTime} from '../../support/testRadio';
import {createTestSession} from '../../support/testSession';

jest.useFakeTimers({doNotFake: ['queueMicrotask']});

const CALL = {
  id: 'call',
  kind: 'call',
  title: 'Call with Maya',
  route: 'earpiece',
  keepsScreenOn: false,
};

let session;

const dispatch = action => session.store.dispatch(action);

const getUnreadIds = () =>
  selectUnreadClips(session.store.getState(), 'crew').map(({id}) => id);

const getLastEvent = type => session.device.getEvents(type).at(-1);

const markHeard = id =>
  dispatch(transmissionsHeard({channelId: 'crew', transmissionIds: [id]}));

const deliverClips = async (...clips) => {
  session.emitClips(clips);
  await advanceTime();
};

const startSession = async serviceOverrides => {
  const fixture = createRadioFixture({blocks: [{id: 'blocked'}]});
  const services = {...fixture.options.services, ...serviceOverrides};
  session = {
    ...fixture,
    ...(await createTestSession({...fixture.options, services})),
  };
  await advanceTime(10);
};

const restartSession = async () => {
  await advanceTime();
  session.stopSession();
  await startSession({keyValueStorage: session.services.keyValueStorage});
};

beforeEach(() => startSession());

describe('an arriving clip', () => {
  test('plays once, although later snapshots repeat it', async () => {
    const clip = createClip('a');
    await deliverClips(clip);
    session.media.playbacks[0].finish('ended');

    await deliverClips(createClip('b'), clip);

    expect(session.media.getPlayedUris()).toEqual(['url-a', 'url-b']);
    expect(getUnreadIds()).toEqual(['b']);
  });

  test.each(['alex', 'blocked'])(
    'is neither played nor unread if its speaker is %s',
    async speakerId => {
      await deliverClips(createClip('a', {speakerId}));

      expect(session.media.getPlayedUris()).toEqual([]);
      expect(getUnreadIds()).toEqual([]);
    },
  );

  test.each([
    ['its channel is muted', () => dispatch(setChannelMuted('crew', true))],
    ['all are muted', () => dispatch(radioSettingsChanged({isAllMuted: true}))],
    [
      'the radio is off',
      () => dispatch(radioSettingsChanged({isRadioOn: false})),
    ],
    ['it is a minute old', () => advanceTime(MAX_AUTOMATIC_CLIP_AGE_MS)],
  ])('stays unread if %s', async (_, arrange) => {
    const clip = createClip('a');
    await arrange();

    await deliverClips(clip);

    expect(session.media.getPlayedUris()).toEqual([]);
    expect(getUnreadIds()).toEqual(['a']);
  });

  test('leaves the queue if it is then heard live', async () => {
    dispatch(audioFocusRequested(CALL));
    await deliverClips(createClip('b'), createClip('a'));

    markHeard('a');
    dispatch(audioFocusReleased(CALL.id));

    expect(session.media.getPlayedUris()).toEqual(['url-b']);
  });

  test('does not play after a restart if it was heard live', async () => {
    markHeard('a');
    await restartSession();

    await deliverClips(createClip('b'), createClip('a'));

    expect(session.media.getPlayedUris()).toEqual(['url-b']);
  });

  test('stops when the user is removed from its channel', async () => {
    await deliverClips(createClip('a'));

    session.emitChannels([GATE]);
    await advanceTime();

    expect(session.media.playbacks).toMatchObject([{outcome: 'stopped'}]);
  });
});

test('saves a cursor once, and never past an unread clip', async () => {
  await deliverClips(
    ...[3, 2, 1].map(createdAt => createClip(`clip-${createdAt}`, {createdAt})),
  );
  ['clip-1', 'clip-3'].forEach(markHeard);

  await advanceTime(2 * CURSOR_INTERVAL_MS);

  expect(session.repositories.clips.writeCursor.mock.calls).toEqual([
    ['crew', 1],
  ]);
});

test('keeps the mutes, the speed and the off switch after a restart', async () => {
  const settings = {isAllMuted: true, isRadioOn: false, playbackRate: 2};
  dispatch(setChannelMuted('gate', true));
  dispatch(radioSettingsChanged(settings));

  await restartSession();

  expect(selectRadioSettings(session.store.getState())).toMatchObject({
    ...settings,
    audioByChannelId: {gate: {isMuted: true}},
  });
});

test('signals busy during live speech whose floor has not arrived', async () => {
  dispatch(
    activityChanged({reception: {channelId: 'crew', speakerId: 'maya'}}),
  );

  dispatch(startTalking('crew'));
  await advanceTime();

  expect(session.media.services.player.playTone.mock.calls).toEqual([['busy']]);
  expect(session.media.tracks).toEqual([]);
});

test('is online only in the channels that are audible', async () => {
  dispatch(setChannelMuted('crew', true));
  await advanceTime();

  expect(session.repositories.radio.updatePresence.mock.calls).toEqual([
    [['crew', 'gate']],
    [['gate']],
  ]);
});

test.each([
  ['going offline', () => session.device.setState({isOnline: false})],
  ['a phone call', () => session.device.setState({isAudioInterrupted: true})],
  ['an Earshot call', () => dispatch(audioFocusRequested(CALL))],
  ['a switch', () => dispatch(radioSettingsChanged({activeChannelId: 'gate'}))],
  ['turning off', () => dispatch(radioSettingsChanged({isRadioOn: false}))],
  ['a removal', () => session.emitChannels([GATE])],
  ['the end of the session', () => session.stopSession()],
])('closes the microphone on %s', async (_, interrupt) => {
  dispatch(startTalking('crew'));
  await advanceTime(100);
  expect(session.media.isCapturing()).toBe(true);

  interrupt();
  await advanceTime();

  expect(session.media.isCapturing()).toBe(false);
});

describe('the audio mode', () => {
  test('follows a headset, and returns to the speaker without it', () => {
    session.device.setState({availableRoutes: ['speaker', 'bluetooth']});
    expect(getLastEvent('audioModeSet')).toMatchObject({
      isActive: true,
      route: 'bluetooth',
    });

    session.device.setState({availableRoutes: ['speaker']});

    expect(getLastEvent('audioModeSet').route).toBe('speaker');
  });

  test('belongs to a call, also while the radio is off', () => {
    dispatch(radioSettingsChanged({isRadioOn: false}));

    dispatch(audioFocusRequested(CALL));

    expect(getLastEvent('audioModeSet')).toMatchObject({
      isActive: true,
      route: 'earpiece',
    });
    expect(getLastEvent('foregroundServiceShown')).toMatchObject({
      title: CALL.title,
      actions: [],
    });
  });
});

describe('the ongoing notification', () => {
  const pressAction = actionId =>
    session.device.emitEvent('foregroundActionPressed', {actionId});

  test('names the channel and its speaker', async () => {
    session.emitState({...IDLE_STATE, floor: createFloor('maya')});
    await advanceTime(REVEAL_DELAY_MS);

    expect(getLastEvent('foregroundServiceShown')).toMatchObject({
      title: 'Crew',
      body: 'Maya is talking',
    });
  });

  test('mutes the radio, and then offers to unmute it', () => {
    pressAction('mute');

    expect(getLastEvent('foregroundServiceShown')).toMatchObject({
      body: 'Channel is muted',
      actions: [{label: 'Unmute'}, {label: 'Turn off'}],
    });
  });

  test('turns off the radio, the audio session and itself', () => {
    session.device.clearEvents();

    pressAction('turnOff');

    expect(getLastEvent('audioModeSet').isActive).toBe(false);
    expect(session.device.getEvents('foregroundServiceStopped')).toHaveLength(
      1,
    );
  });
});
