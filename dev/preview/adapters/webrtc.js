import {ignoreError} from '../../../src/utils/promises.js';
import {
  closeTrack,
  observeAmplitude,
  openMicrophone,
  openTrack,
} from './capture.js';

const AUDIBLE_AMPLITUDE = 0.005;
const FRAME_DURATION_MS = 10;
const SILENCE_TIMEOUT_MS = 400;

/** Records `liveAudioStarted` and `liveAudioEnded` around audible output. */
const observeAudibleOutput = (device, track, audio) => {
  let audibleMs = 0;
  let silenceTimer = null;
  return observeAmplitude(track, amplitude => {
    if (amplitude < AUDIBLE_AMPLITUDE || audio.volume === 0 || audio.paused) {
      return;
    }
    if (audibleMs === 0) {
      device.emitEvent('liveAudioStarted', {volume: audio.volume});
    }
    audibleMs += FRAME_DURATION_MS;
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => {
      device.emitEvent('liveAudioEnded', {audibleMs});
      audibleMs = 0;
    }, SILENCE_TIMEOUT_MS);
  });
};

const isLoopbackCandidate = ({candidate}) =>
  candidate.split(' ')[4].startsWith('127.');

export const createBrowserWebRtc = device => {
  const connections = new Set();
  const canConnect = ({isOnline, isWebRtcBlocked}) =>
    isOnline && !isWebRtcBlocked;

  class SimulatedConnection extends RTCPeerConnection {
    async addIceCandidate(candidate) {
      const state = device.getState();
      const isAllowed = !state.isLoopbackOnly || isLoopbackCandidate(candidate);
      if (canConnect(state) && isAllowed) {
        await super.addIceCandidate(candidate);
      }
    }

    close() {
      connections.delete(this);
      super.close();
    }
  }

  device.observeState(
    state => !canConnect(state) && connections.forEach(item => item.close()),
  );
  window.openConnections = connections;

  return {
    createConnection: configuration => {
      // Relay-only with no relay gathers no candidate.
      const connection = new SimulatedConnection(
        canConnect(device.getState())
          ? configuration
          : {iceTransportPolicy: 'relay'},
      );
      connections.add(connection);
      return connection;
    },
    openMicrophone: () => openMicrophone(device),
    openCamera: constraints => openTrack(device, 'camera', constraints ?? true),
    releaseTrack: track => closeTrack(device, track),

    // Chromium decodes a remote track only while an element plays it.
    createAudioOutput: track => {
      const audio = Object.assign(new Audio(), {
        srcObject: new MediaStream([track]),
        volume: 0,
      });
      const stopObserving = observeAudibleOutput(device, track, audio);
      return {
        setVolume: volume => {
          audio.volume = volume;
          audio.play().catch(ignoreError);
        },
        close: () => {
          stopObserving();
          audio.srcObject = null;
        },
      };
    },
  };
};
