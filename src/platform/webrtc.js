import {Platform} from 'react-native';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
} from 'react-native-webrtc';
import {DomainError} from '../../functions/shared/errors';

// RTCView renders a stream, not a track. Android throws if a stream is released
// after its track, so the track's owner releases it, and never a view.
const streamsByTrack = new WeakMap();

export const getStreamUrl = track => streamsByTrack.get(track)?.toURL();

const releaseStream = track => {
  streamsByTrack.get(track)?.release();
  streamsByTrack.delete(track);
};

class Connection extends RTCPeerConnection {
  remoteVideoTracks = new Set();

  constructor(configuration) {
    super(configuration);
    this.addEventListener('track', ({track}) => {
      if (track.kind === 'video' && !this.remoteVideoTracks.has(track)) {
        this.remoteVideoTracks.add(track);
        streamsByTrack.set(track, new MediaStream([track]));
      }
    });
  }

  close() {
    this.remoteVideoTracks.forEach(releaseStream);
    super.close();
  }
}

const openTrack = async (permission, constraints) => {
  const stream = await mediaDevices.getUserMedia(constraints).catch(error => {
    throw error.name === 'SecurityError'
      ? new DomainError('permission-denied', error.message, {permission})
      : new DomainError('capture-failed', error.message);
  });
  const [track] = stream.getTracks();
  streamsByTrack.set(track, stream);
  return track;
};

export const webrtc = {
  capturesOnlyWhileSending: Platform.OS === 'android',

  // The library rewrites the entries of iceServers in place.
  createConnection: configuration =>
    new Connection({
      ...configuration,
      iceServers: configuration.iceServers.map(server => ({...server})),
    }),

  openMicrophone: () => openTrack('microphone', {audio: true}),
  openCamera: constraints => openTrack('camera', {video: constraints ?? true}),

  releaseTrack: track => {
    track.stop();
    releaseStream(track);
  },

  createAudioOutput: track => {
    const setVolume = volume => {
      track.enabled = volume > 0;
      track._setVolume(volume);
    };
    // A remote track plays from the moment that it arrives.
    setVolume(0);
    return {setVolume, close: () => setVolume(0)};
  },
};
