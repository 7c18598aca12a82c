import {createSerialQueue} from '../utils/promises';

const CAMERA_FORMAT = {width: 960, height: 540, frameRate: 24};

export const CLOSED_CAPTURE_SETTINGS = {
  isMicrophoneOn: false,
  isCameraOn: false,
  facingMode: 'user',
  // A suspended device is closed, and keeps the user's choice for later.
  isMicrophoneSuspended: false,
  isCameraSuspended: false,
};

/** Returns which devices capture, as the remote users are told. */
export const getDeviceStatus = settings => ({
  isMicrophoneOn: settings.isMicrophoneOn && !settings.isMicrophoneSuspended,
  isCameraOn: settings.isCameraOn && !settings.isCameraSuspended,
});

/**
 * Returns a function that keeps one track open with the result of
 * getConstraints, or none if that is null. A phone opens one camera at a time,
 * so the previous track is released first.
 */
const createTrackUpdater = ({webrtc, getConstraints, openTrack, onTrack}) => {
  const runInOrder = createSerialQueue();
  let current = null;

  const getConstraintsKey = () => JSON.stringify(getConstraints());

  return () =>
    runInOrder(async () => {
      if (current && current.constraintsKey !== getConstraintsKey()) {
        const {track} = current;
        current = null;
        track.enabled = false;
        await onTrack(null);
        webrtc.releaseTrack(track);
      }
      if (!current && getConstraints()) {
        const constraintsKey = getConstraintsKey();
        current = {constraintsKey, track: await openTrack(getConstraints())};
        // A track that was switched off while it opened is never transmitted.
        await onTrack(getConstraints() ? current.track : null);
      }
    });
};

/**
 * The microphone and camera of a call or stream. A device that is off is closed,
 * so the system's privacy indicator agrees with the screen. onChange can return
 * a promise, which delays the release of a track until no sender holds it.
 */
export const createLocalCapture = (webrtc, onChange) => {
  let state = {...CLOSED_CAPTURE_SETTINGS, audioTrack: null, videoTrack: null};

  const setState = changes => {
    state = {...state, ...changes};
    return onChange(state);
  };

  const updateMicrophone = createTrackUpdater({
    webrtc,
    getConstraints: () => (getDeviceStatus(state).isMicrophoneOn ? {} : null),
    openTrack: () => webrtc.openMicrophone(),
    onTrack: audioTrack => setState({audioTrack}),
  });

  const updateCamera = createTrackUpdater({
    webrtc,
    getConstraints: () =>
      getDeviceStatus(state).isCameraOn
        ? {...CAMERA_FORMAT, facingMode: state.facingMode}
        : null,
    openTrack: constraints => webrtc.openCamera(constraints),
    onTrack: videoTrack => setState({videoTrack}),
  });

  const createFailureHandler = changes => error => {
    setState(changes);
    throw error;
  };

  return {
    getState: () => state,

    /** A device that does not open is switched off, and the promise rejects. */
    updateCapture: async settings => {
      setState(settings);
      await Promise.all([
        updateMicrophone().catch(createFailureHandler({isMicrophoneOn: false})),
        updateCamera().catch(
          createFailureHandler({isCameraOn: false, facingMode: 'user'}),
        ),
      ]);
    },
  };
};
