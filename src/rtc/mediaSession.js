import * as v from 'valibot';
import {createEmitter} from '../utils/emitter';
import {
  CLOSED_CAPTURE_SETTINGS,
  createLocalCapture,
  getDeviceStatus,
} from './localCapture';
import {createPeer} from './peer';
import {getEncodings} from './uploadBudget';

const deviceStatusSchema = v.object({
  isMicrophoneOn: v.boolean(),
  isCameraOn: v.boolean(),
});

const INITIAL_REMOTE = {
  isConnected: false,
  hasConnected: false,
  videoTrack: null,
  // Both are null until the remote user reports them.
  isMicrophoneOn: null,
  isCameraOn: null,
};

/**
 * The local capture and the peers of one call or stream. Its state is
 * `{capture, quality, remotesByUserId}`, which holds tracks and therefore stays
 * out of the store. It can be used again after closeSession.
 */
export const createMediaSession = rtc => {
  const stateChanges = createEmitter();
  const peersByUserId = new Map();
  const localCapture = createLocalCapture(rtc.webrtc, capture => {
    setState({capture});
    return updatePeers();
  });
  let state = {
    capture: localCapture.getState(),
    quality: 'high',
    remotesByUserId: {},
  };

  const setState = changes => {
    state = {...state, ...changes};
    stateChanges.emit(state);
  };

  const updateRemote = (userId, changes) => {
    const {remotesByUserId} = state;
    const remote = {
      ...INITIAL_REMOTE,
      userId,
      ...remotesByUserId[userId],
      ...changes,
    };
    setState({remotesByUserId: {...remotesByUserId, [userId]: remote}});
  };

  const sendDeviceStatus = peer =>
    peer.sendMessage(getDeviceStatus(state.capture));

  const updatePeers = () => {
    const peers = [...peersByUserId.values()];
    const {audioTrack, videoTrack} = state.capture;
    const encodings = getEncodings(peers.length, state.quality);
    peers.forEach(sendDeviceStatus);
    return Promise.all(
      peers.flatMap(peer => [
        peer.setOutgoingTrack('audio', audioTrack, encodings.audio),
        peer.setOutgoingTrack('video', videoTrack, encodings.video),
      ]),
    );
  };

  const addPeer = ({scope, scopeId, direction, ...options}) => {
    const {remoteUserId} = options;
    const handleStateChange = peerState => {
      if (peerState === 'connected') {
        sendDeviceStatus(peer);
        updateRemote(remoteUserId, {isConnected: true, hasConnected: true});
      } else {
        updateRemote(remoteUserId, {isConnected: false});
      }
    };
    const peer = createPeer(rtc, {
      ...options,
      expectsOffer: !options.isOfferer,
      getScope: () => ({scope, scopeId}),
      directions: {audio: direction, video: direction},
      onStateChange: handleStateChange,
      onVideoTrack: videoTrack => updateRemote(remoteUserId, {videoTrack}),
      onMessage: message => {
        const result = v.safeParse(deviceStatusSchema, message);
        if (result.success) {
          updateRemote(remoteUserId, result.output);
        }
      },
    });
    peer.setVolume(1);
    peersByUserId.set(remoteUserId, {...peer, isOfferer: options.isOfferer});
    updateRemote(remoteUserId, {});
  };

  const removePeer = userId => {
    peersByUserId.get(userId).closePeer();
    peersByUserId.delete(userId);
    const {[userId]: removedRemote, ...remotesByUserId} = state.remotesByUserId;
    setState({remotesByUserId});
  };

  /**
   * Keeps exactly the peers of peerOptions, each `{remoteUserId, scope, scopeId,
   * direction, isOfferer, isStranger}`. A peer whose isOfferer has changed is
   * replaced, as when a participant leaves and rejoins between two snapshots.
   */
  const setPeers = peerOptions => {
    const isRequired = userId =>
      peerOptions.some(
        ({remoteUserId, isOfferer}) =>
          remoteUserId === userId &&
          isOfferer === peersByUserId.get(userId).isOfferer,
      );
    [...peersByUserId.keys()].filter(id => !isRequired(id)).forEach(removePeer);
    peerOptions
      .filter(({remoteUserId}) => !peersByUserId.has(remoteUserId))
      .forEach(addPeer);
    updatePeers();
  };

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    updateCapture: localCapture.updateCapture,
    setPeers,

    setQuality: quality => {
      setState({quality});
      updatePeers();
    },

    reconnectPeers: () => peersByUserId.forEach(peer => peer.reconnectPeer()),

    closeSession: () => {
      setPeers([]);
      localCapture.updateCapture(CLOSED_CAPTURE_SETTINGS);
    },
  };
};
