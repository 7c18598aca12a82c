import {createAudioPlayer} from 'expo-audio';
import {
  PAUSE_TIMEOUT_MS,
  player,
  STALL_TIMEOUT_MS,
} from '../../../src/platform/player';
import {createEmitter} from '../../../src/utils/emitter';
import {createNativeStub} from '../../support/nativeStubs';

jest.mock('expo-audio', () => ({createAudioPlayer: jest.fn()}));
jest.useFakeTimers();

const URI = 'file:///audio.m4a';
const PLAYING = {playing: true, timeControlStatus: 'playing', currentTime: 1.5};
const PAUSED = {playing: false, timeControlStatus: 'paused'};

let nativePlayer;
let statuses;

beforeEach(() => {
  statuses = createEmitter();
  nativePlayer = createNativeStub({
    addListener: (_, listener) => ({remove: statuses.subscribe(listener)}),
  });
  createAudioPlayer.mockReturnValue(nativePlayer);
});

afterEach(() => jest.clearAllTimers());

test('keeps the audio session active, which WebRTC shares', () => {
  player.playAudio({uri: URI});

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    {uri: URI},
    expect.objectContaining({keepAudioSessionActive: true}),
  );
});

test('applies the rate, the volume and the exact start position', () => {
  player.playAudio({uri: URI, rate: 1.5, volume: 0.4, startMs: 2500});

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5);
  expect(nativePlayer.volume).toBe(0.4);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
});

test('reports the position in milliseconds', () => {
  const onProgress = jest.fn();
  player.playAudio({uri: URI, onProgress});

  statuses.emit(PLAYING);

  expect(onProgress).toHaveBeenCalledWith(1500);
});

test.each([
  ['ended', 'the end', [PLAYING, PAUSED, {didJustFinish: true}], 0],
  ['failed', 'an error', [{error: 'Source error'}], 0],
  ['failed', 'a source that never loads', [PAUSED], STALL_TIMEOUT_MS],
  ['stopped', 'a pause by the system', [PLAYING, PAUSED], PAUSE_TIMEOUT_MS],
])('resolves with %s after %s', async (outcome, _, updates, elapsedMs) => {
  const {result} = player.playAudio({uri: URI});

  updates.forEach(statuses.emit);
  jest.advanceTimersByTime(elapsedMs);

  expect(await result).toBe(outcome);
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});

test('resolves with failed if iOS refuses to activate the session', async () => {
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  expect(await player.playAudio({uri: URI}).result).toBe('failed');
});

test('does not access a released player', async () => {
  const playback = player.playAudio({uri: URI, startMs: 1000});

  playback.stop();
  playback.stop();
  playback.setVolume(0.1);
  await playback.result;

  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  expect(nativePlayer.volume).toBe(1);
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test.each([
  ['granted', false],
  ['ringtone', true],
])('plays the tone %s with loop set to %s', (name, isLooping) => {
  player.playTone(name);

  expect(nativePlayer.loop).toBe(isLooping);
  expect(nativePlayer.play).toHaveBeenCalled();
});
