import {WAVEFORM_LEVEL_COUNT} from '../../functions/shared/media.js';

const SAMPLE_RATE = 16000;
const FADE_SAMPLE_COUNT = 64;

/** Returns the samples of notes, each `[frequencyHz, durationMs, amplitude]`. */
export const synthesizeNotes = notes =>
  notes.flatMap(([frequencyHz, durationMs, amplitude = 0.4]) => {
    const length = (durationMs * SAMPLE_RATE) / 1000;
    return Array.from({length}, (_, index) => {
      const fade = Math.min(
        1,
        Math.min(index, length - index) / FADE_SAMPLE_COUNT,
      );
      const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE;
      return amplitude * fade * Math.sin(phase);
    });
  });

/** Returns samples from -1 to 1 as a 16-bit mono WAV file. */
export const encodeWav = samples => {
  const data = Buffer.from(
    Int16Array.from(samples, sample => sample * 32767).buffer,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
};

/** Returns a playable melody with its waveform. The integer seed varies it. */
export const createDemoAudio = ({durationMs, seed = 1}) => {
  const frequenciesHz = [262, 294, 330, 392, 440];
  const notes = Array.from({length: WAVEFORM_LEVEL_COUNT}, (_, index) => [
    frequenciesHz[(index * seed + (index % 3)) % frequenciesHz.length],
    Math.round(durationMs / WAVEFORM_LEVEL_COUNT),
    0.02 +
      0.28 *
        Math.sin(index * 1.7 + seed) ** 2 *
        Math.abs(Math.cos(index * 0.37 * seed)),
  ]);
  return {
    body: encodeWav(synthesizeNotes(notes)),
    contentType: 'audio/wav',
    durationMs,
    waveform: notes.map(([, , amplitude]) => Math.round(amplitude * 333)),
  };
};
