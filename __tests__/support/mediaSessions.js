import {createPeer} from '../../src/rtc/peer';

/** Returns a webrtc service whose tracks are plain objects, and the open ones. */
export const createFakeCapture = () => {
  const openTracks = new Set();
  const createOpener = kind => async constraints => {
    const track = {kind, ...constraints};
    openTracks.add(track);
    return track;
  };
  return {
    getOpenTracks: () => [...openTracks],
    webrtc: {
      openMicrophone: createOpener('audio'),
      openCamera: createOpener('video'),
      releaseTrack: track => openTracks.delete(track),
    },
  };
};

/**
 * Makes createPeer record its peers, and returns a function that lists the open
 * ones. The test file must call `jest.mock` for `src/rtc/peer`.
 */
export const recordPeers = () => {
  const openPeers = new Set();
  createPeer.mockImplementation((_, options) => {
    const peer = {
      ...options,
      setOutgoingTrack: jest.fn(),
      setVolume: jest.fn(),
      sendMessage: jest.fn(),
      reconnectPeer: jest.fn(),
      closePeer: () => openPeers.delete(peer),
    };
    openPeers.add(peer);
    return peer;
  });
  return () => [...openPeers];
};

/** Returns `{subscribe, emit}`, a `subscribeTo…` method and its next value. */
export const createFakeListener = initialValue => {
  const observers = new Set();
  let value = initialValue;
  return {
    subscribe: (...args) => {
      const observer = args.at(-1);
      observers.add(observer);
      if (value !== undefined) {
        observer.onValue(value);
      }
      return () => observers.delete(observer);
    },
    emit: nextValue => {
      value = nextValue;
      observers.forEach(observer => observer.onValue(value));
    },
  };
};
