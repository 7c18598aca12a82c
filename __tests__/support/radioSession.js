import {createEmitter} from '../../src/utils/emitter';
import {createFakeMedia} from './radioFakes';
import {emitValue, TEST_USER} from './testSession';

const DISPLAY_NAMES = {
  alex: 'Alex Kim',
  maya: 'Maya Okafor',
  theo: 'Theo Brandt',
};

export const IDLE_STATE = {
  floor: null,
  onlineCount: 1,
  liveMemberIds: ['alex'],
};
export const CREW = {
  id: 'crew',
  name: 'Crew',
  type: 'private',
  inviteCode: 'K7M2QX9P',
  memberCount: 3,
  videoEnabled: true,
};
export const GATE = {
  id: 'gate',
  name: 'Gate',
  type: 'private',
  inviteCode: 'PWCW48XM',
  memberCount: 1,
  videoEnabled: false,
};

/** Returns a `subscribeTo…` method, and a function that emits to one channel. */
const createSource = initialValue => {
  const changes = createEmitter();
  return {
    emitNext: (value, channelId = CREW.id) => changes.emit({value, channelId}),
    subscribe: (...args) => {
      const {onValue} = args.pop();
      const [channelId = CREW.id] = args;
      onValue(initialValue);
      return changes.subscribe(
        change => change.channelId === channelId && onValue(change.value),
      );
    },
  };
};

/** Returns the `options` of a test session in two channels, and their controls. */
export const createRadioFixture = ({blocks = []} = {}) => {
  const media = createFakeMedia();
  const channels = createSource([CREW, GATE]);
  const states = createSource(IDLE_STATE);
  const clips = createSource([]);
  const repositories = {
    users: {
      subscribeToUser: emitValue(id => ({
        ...TEST_USER,
        id,
        displayName: DISPLAY_NAMES[id],
      })),
    },
    blocks: {subscribeToBlocks: emitValue(blocks)},
    channels: {subscribeToJoinedChannels: channels.subscribe},
    clips: {
      subscribeToClips: clips.subscribe,
      subscribeToNewClips: clips.subscribe,
      writeCursor: jest.fn(async () => {}),
    },
    radio: {
      subscribeToChannelState: states.subscribe,
      updatePresence: jest.fn(async () => {}),
      updateFloor: jest.fn(async () => ({
        isGranted: true,
        transmissionId: 'alex-1',
      })),
    },
  };
  return {
    media,
    repositories,
    options: {repositories, services: media.services},
    emitChannels: channels.emitNext,
    emitState: states.emitNext,
    emitClips: clips.emitNext,
  };
};
