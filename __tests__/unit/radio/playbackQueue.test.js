import {
  MAX_ATTEMPT_COUNT,
  RETRY_DELAY_MS,
  REWIND_MS,
} from '../../../src/radio/playbackQueue';
import {createClip} from '../../support/radioFakes';
import {advanceTime, createTestRadio} from '../../support/testRadio';

jest.useFakeTimers();

let radio;

const enqueueClips = (...ids) =>
  ids.forEach(id => radio.queue.enqueueClip(createClip(id)));

const finishPlaybacks = async (count, outcome = 'ended') => {
  for (let index = 0; index < count; index += 1) {
    radio.media.playbacks.at(-1).finish(outcome);
    await advanceTime(RETRY_DELAY_MS);
  }
};

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('plays clips in order, each once', async () => {
  enqueueClips('a', 'b', 'a');

  await finishPlaybacks(2);

  expect(radio.media.getPlayedUris()).toEqual(['url-a', 'url-b']);
  expect(radio.getHeardIds()).toEqual(['a', 'b']);
});

test('resumes a clip that live speech interrupted', async () => {
  enqueueClips('a');
  radio.media.playbacks[0].onProgress(1500);

  radio.startSpeech('maya');
  await radio.endSpeech('maya');

  expect(radio.media.playbacks).toMatchObject([
    {outcome: 'stopped'},
    {uri: 'url-a', startMs: 1500 - REWIND_MS},
  ]);
});

test('plays a requested clip first, and does not repeat it', async () => {
  enqueueClips('a', 'b');

  radio.queue.requestClips([createClip('b')]);
  await finishPlaybacks(2);

  expect(radio.getHeardIds()).toEqual(['b', 'a']);
  expect(radio.queue.isPlaying()).toBe(false);
});

test('applies the speed only to requested clips', () => {
  radio.updateInputs({playbackRate: 1.5});
  enqueueClips('a');
  radio.queue.requestClips([createClip('b')]);

  radio.updateInputs({playbackRate: 2});

  expect(radio.media.playbacks).toMatchObject([{rate: 1}, {rate: 2}]);
});

test('plays a clip at the volume of its channel', () => {
  radio.updateChannel('gate', {volume: 0.4});

  radio.queue.enqueueClip(createClip('a', {channelId: 'gate'}));

  expect(radio.media.playbacks).toMatchObject([{volume: 0.4}]);
});

test('leaves a clip unheard after its last attempt, and continues', async () => {
  enqueueClips('a', 'b');

  await finishPlaybacks(MAX_ATTEMPT_COUNT, 'failed');

  expect(radio.getErrorCodes()).toEqual(['playback-failed']);
  expect(radio.getHeardIds()).toEqual([]);
  expect(radio.media.getPlayedUris().at(-1)).toBe('url-b');
});

test('spends no attempts while offline', async () => {
  enqueueClips('a');
  radio.updateInputs({isOnline: false});
  await advanceTime(60000);

  radio.updateInputs({isOnline: true});

  expect(radio.media.getPlayedUris()).toEqual(['url-a', 'url-a']);
});
