import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {MEGABYTE} from '../../functions/shared/plans';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/shared/time';

const padNumber = value => String(value).padStart(2, '0');

/** Returns `0:06`, `12:30` or `1:02:03`. */
export const formatDuration = durationMs => {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  const seconds = padNumber(Math.floor(durationMs / 1000) % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

export const formatClockTime = timeMs => format(timeMs, 'p');

export const formatRelativeTime = (timeMs, nowMs) => {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'MMM d' : 'MMM d, yyyy');
};

/** Rounds up, so that a file above a limit never reads as equal to it. */
export const formatFileSize = sizeBytes =>
  sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
