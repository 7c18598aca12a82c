import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {requestPermission} from '../../store/common/permissionsSlice';
import {selectIsForeground} from '../../store/common/shellSlice';
import {startBroadcasting} from '../../store/live/broadcasting';
import {createStreamMedia} from '../../store/live/streamMedia';
import {startWatching} from '../../store/live/watching';
import {useIsInCall} from '../calls/useCall';
import {useToast} from '../common/useToast';

const useStreamMediaSession = () => {
  const dispatch = useDispatch();
  const [mediaSession] = useState(() => dispatch(createStreamMedia()));
  useEffect(() => mediaSession.closeSession, [mediaSession]);
  return mediaSession;
};

/**
 * Returns a media session with the host's devices open. They are suspended
 * during a call and while the screen is hidden, so nothing private is streamed.
 */
export const useHostMedia = () => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const mediaSession = useStreamMediaSession();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isSuspended = useIsInCall() || !isFocused || !isForeground;

  useEffect(() => {
    mediaSession
      .updateCapture({
        isMicrophoneSuspended: isSuspended,
        isCameraSuspended: isSuspended,
      })
      .catch(showError);
  }, [isSuspended, mediaSession, showError]);

  useEffect(() => {
    let isMounted = true;
    const openDevices = async () => {
      const isCameraOn = await dispatch(requestPermission('camera'));
      const isMicrophoneOn = await dispatch(requestPermission('microphone'));
      if (isMounted) {
        await mediaSession.updateCapture({isCameraOn, isMicrophoneOn});
      }
    };
    openDevices().catch(showError);
    return () => {
      isMounted = false;
    };
  }, [dispatch, mediaSession, showError]);

  return mediaSession;
};

/** Sends mediaSession to the viewers, and ends the stream on unmount. */
export const useBroadcast = (streamId, mediaSession) => {
  const store = useStore();
  useEffect(
    () => startBroadcasting(store, {streamId, mediaSession}),
    [mediaSession, store, streamId],
  );
};

/** Watches a live stream while the screen is focused and there is no call. */
export const usePlayback = ({id: streamId, hostId}) => {
  const store = useStore();
  const mediaSession = useStreamMediaSession();
  const [error, setError] = useState(null);
  const isInCall = useIsInCall();
  const isActive = useIsFocused() && !isInCall && !error;

  useEffect(
    () =>
      isActive
        ? startWatching(store, {
            streamId,
            hostId,
            mediaSession,
            onError: setError,
          })
        : undefined,
    [hostId, isActive, mediaSession, store, streamId],
  );

  return {
    mediaSession,
    isInCall,
    error,
    retry: () => setError(null),
  };
};
