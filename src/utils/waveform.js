import {WAVEFORM_LEVEL_COUNT} from '../../functions/shared/media';
import {clampValue} from '../../functions/shared/numbers';

const SILENCE_DECIBELS = -50;

/** Maps a level in dBFS to the range 0 to 1. */
export const convertDecibelsToLevel = decibels =>
  clampValue(1 - decibels / SILENCE_DECIBELS, 0, 1);

/** Reduces recorded levels (0 to 1) to a fixed number of peaks (0 to 100). */
export const createWaveform = levels =>
  Array.from({length: WAVEFORM_LEVEL_COUNT}, (_, index) => {
    const bucketSize = levels.length / WAVEFORM_LEVEL_COUNT;
    const bucket = levels.slice(
      Math.floor(index * bucketSize),
      Math.ceil((index + 1) * bucketSize),
    );
    return Math.round(100 * Math.max(0, ...bucket));
  });
