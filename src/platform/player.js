import {createAudioPlayer} from 'expo-audio';
import {TONES} from '../assets/tones';

const PROGRESS_INTERVAL_MS = 100;
export const STALL_TIMEOUT_MS = 15000;
// iOS can report a pause just before it reports the end of the audio.
export const PAUSE_TIMEOUT_MS = 1000;

const startPlayback = (
  source,
  {rate = 1, volume = 1, startMs = 0, isLooping = false, onProgress},
) => {
  const nativePlayer = createAudioPlayer(source, {
    updateInterval: PROGRESS_INTERVAL_MS,
    // Deactivating the iOS audio session would silence WebRTC.
    keepAudioSessionActive: true,
  });
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });
  let hasStarted = false;
  let isFinished = false;
  let timer = null;

  // A released player throws on every access.
  const runUnlessFinished = action => !isFinished && action();

  const finishPlayback = outcome =>
    runUnlessFinished(() => {
      isFinished = true;
      clearTimeout(timer);
      subscription.remove();
      nativePlayer.pause();
      nativePlayer.remove();
      nativePlayer.release();
      resolveResult(outcome);
    });

  const restartTimer = (outcome, timeoutMs) => {
    clearTimeout(timer);
    timer = setTimeout(() => finishPlayback(outcome), timeoutMs);
  };

  const handleStatus = status => {
    if (status.error) {
      finishPlayback('failed');
    } else if (status.didJustFinish) {
      finishPlayback('ended');
    } else if (status.playing && !status.isBuffering) {
      hasStarted = true;
      restartTimer('failed', STALL_TIMEOUT_MS);
      onProgress?.(status.currentTime * 1000);
    } else if (hasStarted && status.timeControlStatus === 'paused') {
      restartTimer('stopped', PAUSE_TIMEOUT_MS);
    }
  };

  const setRate = nextRate =>
    runUnlessFinished(() => nativePlayer.setPlaybackRate(nextRate));

  const setVolume = nextVolume =>
    runUnlessFinished(() => {
      nativePlayer.volume = nextVolume;
    });

  const startPlayer = async () => {
    nativePlayer.loop = isLooping;
    setRate(rate);
    setVolume(volume);
    if (startMs > 0) {
      await nativePlayer.seekTo(startMs / 1000, 0, 0);
    }
    runUnlessFinished(() => nativePlayer.play());
  };

  const subscription = nativePlayer.addListener(
    'playbackStatusUpdate',
    handleStatus,
  );
  restartTimer('failed', STALL_TIMEOUT_MS);
  startPlayer().catch(() => finishPlayback('failed'));

  return {result, setRate, setVolume, stop: () => finishPlayback('stopped')};
};

export const player = {
  playAudio: ({uri, ...options}) => startPlayback({uri}, options),

  playTone: name => {
    const {source, isLooping} = TONES[name];
    return startPlayback(source, {isLooping}).stop;
  },
};
