import {createDemoAudio} from './audio.js';
import {createDemoPicture, createDemoVideo} from './pictures.js';

export const createVoiceContent = durationMs => {
  const {waveform, ...file} = createDemoAudio({durationMs, seed: 3});
  return {
    kind: 'voice',
    durationMs,
    waveform,
    files: [{...file, name: 'voice.wav'}],
  };
};

export const createImageContent = async scene => {
  const size = {width: 1200, height: 800};
  const file = {
    ...(await createDemoPicture({scene, ...size})),
    name: 'image.jpeg',
  };
  return {kind: 'image', ...size, files: [file, file]};
};

export const createVideoContent = async () => {
  const {width, height, durationMs, poster, ...file} = await createDemoVideo();
  const files = [
    {...file, name: 'video.mp4'},
    {...poster, name: 'video.jpeg'},
  ];
  return {kind: 'video', width, height, durationMs, files};
};

export const createFileContent = (name, text) => ({
  kind: 'file',
  files: [{name, body: Buffer.from(text), contentType: 'text/plain'}],
});
