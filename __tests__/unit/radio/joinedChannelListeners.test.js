import {IMMEDIATE_CHANNEL_COUNT} from '../../../src/store/radio/channelTasks';
import {radioSettingsChanged} from '../../../src/store/radio/radioSettingsSlice';
import {createRadioFixture, CREW} from '../../support/radioSession';
import {advanceTime} from '../../support/testRadio';
import {createTestSession} from '../../support/testSession';

jest.useFakeTimers({doNotFake: ['queueMicrotask', 'setImmediate']});

const flushMicrotasks = () => new Promise(setImmediate);

/** Replaces the joined channels with channelCount others, and runs no timer. */
const joinChannels = async (channelCount, activeChannelId = null) => {
  const {options, repositories, emitChannels} = createRadioFixture();
  const {store} = await createTestSession(options);
  await advanceTime(10);
  store.dispatch(radioSettingsChanged({activeChannelId}));
  const stateSpy = jest.spyOn(repositories.radio, 'subscribeToChannelState');
  const clipSpy = jest.spyOn(repositories.clips, 'subscribeToNewClips');
  const ids = Array.from({length: channelCount}, (_, index) => `crew-${index}`);
  emitChannels(ids.map(id => ({...CREW, id})));
  await flushMicrotasks();
  return {
    ids,
    emitChannels,
    getStateListenerIds: () => stateSpy.mock.calls.map(([id]) => id),
    getClipListenerIds: () => clipSpy.mock.calls.map(([id]) => id),
  };
};

test('follows every floor before the thread is idle', async () => {
  const {ids, getStateListenerIds} = await joinChannels(10);

  expect(getStateListenerIds()).toEqual(ids);
});

test.each([10, 100])(
  'opens a fixed number of clip listeners for %i channels before the thread is idle',
  async channelCount => {
    const {getClipListenerIds} = await joinChannels(channelCount);

    expect(getClipListenerIds()).toHaveLength(IMMEDIATE_CHANNEL_COUNT);
  },
);

test('follows the clips of the active channel before the thread is idle', async () => {
  const {getClipListenerIds} = await joinChannels(10, 'crew-9');

  expect(getClipListenerIds()).toContain('crew-9');
});

test('follows the clips of every channel once the thread is idle', async () => {
  const {ids, getClipListenerIds} = await joinChannels(10);

  await advanceTime(100);

  expect(getClipListenerIds()).toEqual(ids);
});

test('opens no clip listener for a channel that is left before the thread is idle', async () => {
  const {emitChannels, getClipListenerIds} = await joinChannels(10);

  emitChannels([]);
  await advanceTime(100);

  expect(getClipListenerIds()).not.toContain('crew-9');
});
