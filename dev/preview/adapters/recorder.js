import {convertDecibelsToLevel} from '../../../src/utils/waveform.js';
import {closeTrack, observeAmplitude, openMicrophone} from './capture.js';
import {saveBlob} from './files.js';

const FRAMES_PER_LEVEL = 5;

export const createBrowserRecorder = device => ({
  prepareRecording: async ({onLevel} = {}) => {
    const track = await openMicrophone(device);
    const recorder = new MediaRecorder(new MediaStream([track]));
    const blobPromise = new Promise(resolve => {
      recorder.ondataavailable = ({data}) => resolve(data);
    });
    const levels = [];
    let frameCount = 0;
    let startedAt = null;

    const stopMetering = observeAmplitude(track, amplitude => {
      if (startedAt !== null && frameCount++ % FRAMES_PER_LEVEL === 0) {
        levels.push(convertDecibelsToLevel(20 * Math.log10(amplitude)));
        onLevel?.(levels.at(-1));
      }
    });

    const closeRecorder = async () => {
      recorder.stop();
      stopMetering();
      closeTrack(device, track);
    };

    return {
      start: () => {
        startedAt = Date.now();
        recorder.start();
      },
      cancel: closeRecorder,
      stop: async () => {
        const durationMs = Date.now() - startedAt;
        closeRecorder();
        return {...(await saveBlob(await blobPromise)), durationMs, levels};
      },
    };
  },
});
