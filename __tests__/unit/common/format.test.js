import {MEGABYTE} from '../../../functions/shared/plans';
import {getErrorMessage} from '../../../src/utils/errorMessages';
import {
  formatDuration,
  formatFileSize,
  formatRelativeTime,
} from '../../../src/utils/format';
import {createWaveform} from '../../../src/utils/waveform';

test.each([
  [6400, '0:06'],
  [750000, '12:30'],
  [3723000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-5000, 'Just now'],
  [12 * 60000, '12 min ago'],
  [3 * 3600000, '3 h ago'],
])('formats an age of %i ms as %s', (ageMs, expected) => {
  expect(formatRelativeTime(0, ageMs)).toBe(expected);
});

test('shows a file one byte above the limit as larger than it', () => {
  expect(formatFileSize(25 * MEGABYTE + 1)).toBe('25.1 MB');
});

test('names the size and the limit of an oversized file', () => {
  const details = {
    sizeBytes: 30 * MEGABYTE,
    maxSizeBytes: 25 * MEGABYTE,
    plan: 'free',
  };

  expect(getErrorMessage({code: 'file-too-large', details})).toBe(
    'This file is 30 MB. The free plan allows files up to 25 MB.',
  );
});

test('reduces levels to their peaks', () => {
  const levels = Array.from({length: 64}, (_, index) =>
    index === 3 ? 0.8 : 0.1,
  );

  expect(createWaveform(levels).slice(0, 3)).toEqual([10, 80, 10]);
});
