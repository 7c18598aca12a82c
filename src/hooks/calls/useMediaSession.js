import {useEffect, useRef, useSyncExternalStore} from 'react';
import {useDispatch} from 'react-redux';
import {requestCapturePermission} from '../../store/calls/mediaSessions';
import {useToast} from '../common/useToast';

/** Returns one field of the state, so a change of another causes no render. */
export const useMediaState = (mediaSession, fieldName) =>
  useSyncExternalStore(
    mediaSession.subscribe,
    () => mediaSession.getState()[fieldName],
  );

/** Returns the capture state of mediaSession and the actions that change it. */
export const useCaptureControls = mediaSession => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const capture = useMediaState(mediaSession, 'capture');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const updateCapture = settings =>
    mediaSession.updateCapture(settings).catch(showError);

  const toggleDevice = async (permissionName, settingName) => {
    const isOn =
      !capture[settingName] &&
      (await dispatch(requestCapturePermission(permissionName)));
    // The session can close while the permission prompt is open.
    if (isMountedRef.current) {
      updateCapture({[settingName]: isOn});
    }
  };

  return {
    ...capture,
    toggleMicrophone: () => toggleDevice('microphone', 'isMicrophoneOn'),
    toggleCamera: () => toggleDevice('camera', 'isCameraOn'),
    flipCamera: () =>
      updateCapture({
        facingMode: capture.facingMode === 'user' ? 'environment' : 'user',
      }),
  };
};
