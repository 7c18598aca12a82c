import fs from 'node:fs';
import {encodeWav, synthesizeNotes} from '../seed/audio.js';

// Each note is `frequencyHz:durationMs`, and 0 Hz is a rest.
const NOTES_BY_TONE = {
  granted: '1175:30 1568:40',
  busy: '392:120 0:60 392:120 0:60 392:120',
  ended: '1175:50 784:70',
  warning: '988:90 0:70 988:90',
  ringtone: '659:160 784:160 988:160 784:160 988:160 1319:320 0:1400',
  ringback: '425:1000 0:2500',
  alarm: '960:300 770:300 960:300 770:300 0:400',
};

for (const [name, text] of Object.entries(NOTES_BY_TONE)) {
  const notes = text.split(' ').map(note => note.split(':').map(Number));
  fs.writeFileSync(
    new URL(`../../src/assets/tones/${name}.wav`, import.meta.url),
    encodeWav(synthesizeNotes(notes)),
  );
}
