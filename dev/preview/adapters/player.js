import {TONES} from '../../../src/assets/tones/index.js';
import {ignoreError} from '../../../src/utils/promises.js';
import {isReachable} from './network.js';

export const createBrowserPlayer = device => ({
  playAudio: ({uri, rate = 1, volume = 1, startMs = 0, onProgress}) => {
    const audio = Object.assign(
      new Audio(isReachable(device, uri) ? uri : ''),
      {
        playbackRate: rate,
        volume,
        currentTime: startMs / 1000,
      },
    );
    const {promise: result, resolve} = Promise.withResolvers();
    const finishPlayback = outcome => {
      audio.ontimeupdate = null;
      audio.pause();
      resolve(outcome);
    };
    audio.ontimeupdate = () => onProgress?.(audio.currentTime * 1000);
    audio.onended = () => finishPlayback('ended');
    audio.onerror = () => finishPlayback('failed');
    audio.play().then(
      () => device.emitEvent('playbackStarted', {uri, rate, volume}),
      () => finishPlayback('failed'),
    );
    result.then(outcome =>
      device.emitEvent('playbackFinished', {uri, outcome}),
    );

    return {
      result,
      stop: () => finishPlayback('stopped'),
      setRate: nextRate => Object.assign(audio, {playbackRate: nextRate}),
      setVolume: nextVolume => Object.assign(audio, {volume: nextVolume}),
    };
  },

  playTone: name => {
    const {source, isLooping} = TONES[name];
    const audio = Object.assign(new Audio(source), {loop: isLooping});
    // A browser refuses playback before the first click on the page.
    audio.play().catch(ignoreError);
    device.emitEvent('tonePlayed', {name});
    return () => {
      audio.pause();
      device.emitEvent('toneStopped', {name});
    };
  },
});
