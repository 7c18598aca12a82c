import alarm from './alarm.wav';
import busy from './busy.wav';
import ended from './ended.wav';
import granted from './granted.wav';
import ringback from './ringback.wav';
import ringtone from './ringtone.wav';
import warning from './warning.wav';

export const TONES = {
  granted: {source: granted, isLooping: false},
  busy: {source: busy, isLooping: false},
  ended: {source: ended, isLooping: false},
  warning: {source: warning, isLooping: false},
  ringtone: {source: ringtone, isLooping: true},
  ringback: {source: ringback, isLooping: true},
  alarm: {source: alarm, isLooping: true},
};
