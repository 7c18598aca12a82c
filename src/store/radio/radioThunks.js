import {DomainError} from '../../../functions/shared/errors';
import {getLeaseEndMs} from '../../../functions/shared/radio';
import {ignoreError} from '../../utils/promises';
import {
  audioFocusReleased,
  audioFocusRequested,
} from '../common/audioFocusSlice';
import {requirePermission, selectPermission} from '../common/permissionsSlice';
import {assertOnline} from '../common/requestEndpoints';
import {getServerTime} from '../common/serverTime';
import {
  errorReported,
  selectIsOnline,
  selectUserId,
} from '../common/shellSlice';
import {selectActivity} from './activitySlice';
import {selectUnreadClips} from './clipSelectors';
import {transmissionsHeard} from './heardSlice';
import {
  selectChannelState,
  selectIsAudioReserved,
  selectIsPaused,
  selectTalkObstacle,
} from './radioSelectors';
import {channelAudioChanged, radioSettingsChanged} from './radioSettingsSlice';

/** A thunk that returns the engine, for the tracks that the store cannot hold. */
export const getRadio =
  () =>
  (dispatch, getState, {radio}) =>
    radio;

/** A media player pauses itself when a later holder takes the audio focus. */
const interruptMedia = () => (dispatch, getState) => {
  if (selectIsPaused(getState())) {
    dispatch(audioFocusRequested({id: 'radio', kind: 'media'}));
    dispatch(audioFocusReleased('radio'));
  }
};

/** Opens the connection of the first floor request ahead of the press. */
export const warmFloorRequest =
  channelId =>
  (dispatch, getState, {repositories}) => {
    if (selectIsOnline(getState())) {
      repositories.radio
        .updateFloor({action: 'expire', channelId})
        .catch(ignoreError);
    }
  };

export const startTalking =
  channelId =>
  (dispatch, getState, {radio}) => {
    const state = getState();
    const {floor} = selectChannelState(state, channelId);
    const isHeldByOther =
      floor !== null &&
      floor.holderId !== selectUserId(state) &&
      dispatch(getServerTime()) <= getLeaseEndMs(floor);
    const isReceiving =
      selectActivity(state).reception?.channelId === channelId;

    if (isHeldByOther || isReceiving || selectTalkObstacle(state)) {
      radio.transmitter.signalBusy();
    } else if (selectPermission(state, 'microphone') !== 'granted') {
      // The system's prompt ends the touch, so this press only asks.
      dispatch(requirePermission('microphone')).catch(error =>
        dispatch(errorReported(error)),
      );
    } else {
      radio.transmitter.startTransmission(channelId);
      dispatch(interruptMedia());
    }
  };

export const stopTalking =
  () =>
  (dispatch, getState, {radio}) =>
    radio.transmitter.releaseTransmission();

/** Like stopTalking, without the tail. */
export const cancelTalking =
  () =>
  (dispatch, getState, {radio}) =>
    radio.transmitter.cancelTransmission();

export const toggleTalking =
  channelId =>
  (dispatch, getState, {radio}) =>
    dispatch(
      radio.transmitter.isPressed() ? stopTalking() : startTalking(channelId),
    );

export const playClips =
  clips =>
  (dispatch, getState, {radio}) => {
    assertOnline(getState());
    if (selectIsAudioReserved(getState())) {
      throw new DomainError('radio-paused', 'A call holds the audio focus');
    }
    dispatch(interruptMedia());
    radio.queue.requestClips(clips);
  };

export const playUnreadClips = channelId => (dispatch, getState) =>
  dispatch(playClips(selectUnreadClips(getState(), channelId)));

/** Clips that had not finished stay unread. */
export const stopClips =
  channelId =>
  (dispatch, getState, {radio}) =>
    radio.queue.removeEntries(({clip}) => clip.channelId === channelId);

export const markClipsHeard = channelId => (dispatch, getState) => {
  const clips = selectUnreadClips(getState(), channelId);
  const transmissionIds = clips.map(({id}) => id);
  dispatch(transmissionsHeard({channelId, transmissionIds}));
};

/** Unmuting one channel also ends mute-all, or it would stay silent. */
export const setChannelMuted = (channelId, isMuted) => dispatch => {
  dispatch(channelAudioChanged({channelId, isMuted}));
  if (!isMuted) {
    dispatch(radioSettingsChanged({isAllMuted: false}));
  }
};

/** Turns the camera on for cameraChannelId, or off with null. */
export const setCameraChannel = cameraChannelId => async dispatch => {
  if (cameraChannelId) {
    await dispatch(requirePermission('camera'));
  }
  dispatch(radioSettingsChanged({cameraChannelId}));
};
