import {useSyncExternalStore} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {selectCameraSettings} from '../../store/radio/radioSelectors';
import {radioSettingsChanged} from '../../store/radio/radioSettingsSlice';
import {getRadio, setCameraChannel} from '../../store/radio/radioThunks';
import {useAction} from '../common/useAction';

/** channelId must be the active channel. */
export const useChannelCamera = channelId => {
  const dispatch = useDispatch();
  const {isCameraOn, facingMode} = useSelector(
    selectCameraSettings,
    shallowEqual,
  );
  const isFrontCamera = facingMode === 'user';
  const [toggleCamera] = useAction(() =>
    setCameraChannel(isCameraOn ? null : channelId),
  );
  return {
    isCameraOn,
    isFrontCamera,
    toggleCamera,
    flipCamera: () =>
      dispatch(
        radioSettingsChanged({
          facingMode: isFrontCamera ? 'environment' : 'user',
        }),
      ),
  };
};

/** Returns the camera track of whoever is speaking on channelId, or null. */
export const useSpeakerVideoTrack = channelId => {
  const radio = useDispatch()(getRadio());
  return useSyncExternalStore(radio.subscribeToVideo, () =>
    radio.getVideoTrack(channelId),
  );
};
