import {embedName} from './bidi.js';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from './time.js';

const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_M = 100;

/** Returns true if position is recent enough at nowMs to be called current. */
export const isPositionFresh = (position, nowMs) =>
  nowMs - position.measuredAt <= MAX_FRESH_AGE_MS;

/** Returns `12 s`, `5 min` or `26 h`. */
export const formatAge = ageMs => {
  if (ageMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  }
  return ageMs < 2 * HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min`
    : `${Math.floor(ageMs / HOUR_MS)} h`;
};

export const formatPositionDetails = ({measuredAt, accuracyM}, nowMs) => {
  const age = `Updated ${formatAge(nowMs - measuredAt)} ago`;
  return accuracyM === null
    ? age
    : `${age} · accurate to ${Math.ceil(accuracyM)}\u00a0m`;
};

/** toFixed writes a decimal point and ASCII digits in every locale. */
export const formatCoordinates = ({lat, lng}, separator) =>
  `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;

export const createMapUrl = location =>
  `https://maps.google.com/?q=${formatCoordinates(location, ',')}`;

/** A line break in a name could imitate a separate sentence of an SMS. */
export const formatSenderName = displayName =>
  embedName(displayName.replace(/[\s\p{Cc}]+/gu, ' ').trim());

/**
 * Returns `9:39 AM PST`. An undefined timeZone selects the device's own, which
 * the app relies on: Hermes rejects valid names such as `Asia/Kolkata`.
 */
export const formatSosTime = (timeMs, timeZone) =>
  new Intl.DateTimeFormat('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    ...(timeZone && {timeZone}),
  })
    .format(timeMs)
    // A narrow no-break space is outside GSM-7, and would double the SMS count.
    .replace(/\s/g, ' ');

/** location is `{lat, lng}` or null. */
export const formatSosMessage = ({
  displayName,
  startedAtMs,
  timeZone,
  location,
}) =>
  `${formatSenderName(displayName)} sent an SOS at ${formatSosTime(startedAtMs, timeZone)}. ` +
  (location
    ? `Location: ${createMapUrl(location)}`
    : 'Current location unavailable.');

/** A map link shows an exact pin, whatever the age and accuracy of position. */
const getPositionNotes = (position, nowMs) =>
  [
    !isPositionFresh(position, nowMs) &&
      `This location is ${formatAge(nowMs - position.measuredAt)} old.`,
    position.accuracyM > MAX_PRECISE_ACCURACY_M &&
      `This location can be off by ${Math.ceil(position.accuracyM)} m.`,
  ].filter(Boolean);

/** Returns formatSosMessage, with notes on its position and on a late alert. */
export const formatAlertText = ({position, nowMs, ...alert}) => {
  const delayMs = nowMs - alert.startedAtMs;
  return [
    formatSosMessage({...alert, location: position}),
    ...(position ? getPositionNotes(position, nowMs) : []),
    delayMs > MAX_FRESH_AGE_MS &&
      `This alert was delayed by ${formatAge(delayMs)}.`,
  ]
    .filter(Boolean)
    .join('\n');
};

/** Returns the message that follows an alert without a current position. */
export const formatLocationUpdate = ({position, nowMs, ...alert}) => {
  const name = formatSenderName(alert.displayName);
  const time = formatSosTime(alert.startedAtMs, alert.timeZone);
  return [
    `New location for ${name}, who sent an SOS at ${time}: ${createMapUrl(position)}`,
    ...getPositionNotes(position, nowMs),
  ].join('\n');
};
