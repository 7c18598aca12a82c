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
  const subscribeSpy = jest.spyOn(
    repositories.radio,
    'subscribeToChannelState',
  );
  const ids = Array.from({length: channelCount}, (_, index) => `crew-${index}`);
  emitChannels(ids.map(id => ({...CREW, id})));
  await flushMicrotasks();
  return {
    ids,
    emitChannels,
    updatePresence: repositories.radio.updatePresence,
    getFollowedIds: () => subscribeSpy.mock.calls.map(([id]) => id),
  };
};

test.each([10, 100])(
  'follows a fixed number of %i channels before the thread is idle',
  async channelCount => {
    const {getFollowedIds} = await joinChannels(channelCount);

    expect(getFollowedIds()).toHaveLength(IMMEDIATE_CHANNEL_COUNT);
  },
);

test('follows the active channel before the thread is idle', async () => {
  const {getFollowedIds} = await joinChannels(10, 'crew-9');

  expect(getFollowedIds()).toContain('crew-9');
});

test('is online in every channel once the thread is idle', async () => {
  const {ids, getFollowedIds, updatePresence} = await joinChannels(10);

  await advanceTime(100);

  expect(getFollowedIds()).toEqual(ids);
  expect(updatePresence).toHaveBeenLastCalledWith(ids);
});

test('never follows a channel that is left before the thread is idle', async () => {
  const {emitChannels, getFollowedIds} = await joinChannels(10);

  emitChannels([]);
  await advanceTime(100);

  expect(getFollowedIds()).not.toContain('crew-9');
});
