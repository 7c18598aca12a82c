import {DomainError} from '../../../functions/shared/errors.js';
import {assertPermission} from '../../fakes/device.js';

const pendingRequestsByKey = new Map();

/** Chromium serializes getUserMedia, so simultaneous callers share one call. */
const requestTrack = async constraints => {
  const key = JSON.stringify(constraints);
  if (pendingRequestsByKey.has(key)) {
    return (await pendingRequestsByKey.get(key)).getTracks()[0].clone();
  }
  const request = navigator.mediaDevices
    .getUserMedia(constraints)
    .finally(() => pendingRequestsByKey.delete(key));
  pendingRequestsByKey.set(key, request);
  return (await request).getTracks()[0];
};

/** Opens the `microphone` or `camera`, and records when the track opens and closes. */
export const openTrack = async (device, source, constraints) => {
  assertPermission(device, source);
  const kind = source === 'camera' ? 'video' : 'audio';
  const track = await requestTrack({[kind]: constraints}).catch(error => {
    throw new DomainError('capture-failed', error.message);
  });
  device.emitEvent(`${source}Opened`);
  return track;
};

// Voice processing would remove Chromium's synthetic test signal.
export const openMicrophone = device =>
  openTrack(device, 'microphone', device.getState().audioConstraints ?? true);

export const closeTrack = (device, track) => {
  if (track.readyState === 'live') {
    track.stop();
    device.emitEvent(
      track.kind === 'video' ? 'cameraClosed' : 'microphoneClosed',
    );
  }
};

/** Calls onFrame with the RMS amplitude of each 10 ms of track. Returns its stop function. */
export const observeAmplitude = (track, onFrame) => {
  const clone = track.clone();
  const measureFrame = frame => {
    const samples = new Float32Array(frame.numberOfFrames);
    frame.copyTo(samples, {planeIndex: 0, format: 'f32-planar'});
    frame.close();
    const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
    onFrame(Math.sqrt(energy / samples.length), samples);
  };
  new window.MediaStreamTrackProcessor({
    track: clone,
    maxBufferSize: 200,
  }).readable.pipeTo(new WritableStream({write: measureFrame}));
  return () => clone.stop();
};
