import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  selectChannel,
  selectJoinedChannels,
} from '../channels/channelEndpoints';
import {selectAudioFocusHolders} from '../common/audioFocusSlice';
import {selectPermission} from '../common/permissionsSlice';
import {
  selectIsConnected,
  selectIsOnline,
  selectUserId,
} from '../common/shellSlice';
import {selectActivity} from './activitySlice';
import {selectHeardIds} from './heardSlice';
import {getChannelState} from './radioEndpoints';
import {DEFAULT_CHANNEL_AUDIO, selectRadioSettings} from './radioSettingsSlice';

const UNKNOWN_CHANNEL_STATE = {floor: null, onlineCount: 0, liveMemberIds: []};

const getStateSelector = weakMapMemoize(id => getChannelState.select(id));

/** Offline, the last known floor and presence would be misleading. */
export const selectChannelState = (state, channelId) =>
  (selectIsOnline(state) && getStateSelector(channelId)(state).data?.value) ||
  UNKNOWN_CHANNEL_STATE;

export const selectIsChannelStateLoading = (state, channelId) => {
  const entry = getStateSelector(channelId)(state).data;
  return !entry?.value && !entry?.error;
};

/** Returns the channel that the user talks on, or undefined without channels. */
export const selectActiveChannel = state =>
  selectChannel(state, selectRadioSettings(state).activeChannelId) ??
  selectJoinedChannels(state)[0];

/** Like selectActiveChannel, but undefined while the radio is off. */
export const selectTunedChannel = state =>
  selectRadioSettings(state).isRadioOn ? selectActiveChannel(state) : undefined;

export const selectChannelAudio = (state, channelId) =>
  selectRadioSettings(state).audioByChannelId[channelId] ??
  DEFAULT_CHANNEL_AUDIO;

export const selectIsMuted = (state, channelId) =>
  selectRadioSettings(state).isAllMuted ||
  selectChannelAudio(state, channelId).isMuted;

export const selectIsAudible = (state, channelId) =>
  selectRadioSettings(state).isRadioOn && !selectIsMuted(state, channelId);

export const selectRoute = state => {
  const {route} = selectRadioSettings(state);
  return selectActivity(state).availableRoutes.includes(route)
    ? route
    : 'speaker';
};

export const selectCameraSettings = state => {
  const {cameraChannelId, facingMode} = selectRadioSettings(state);
  const channel = selectActiveChannel(state);
  const isCameraOn =
    channel?.id === cameraChannelId &&
    channel.videoEnabled &&
    selectPermission(state, 'camera') === 'granted';
  return {isCameraOn, facingMode};
};

export const selectIsPaused = state =>
  selectActivity(state).isInterrupted ||
  selectAudioFocusHolders(state).length > 0;

/** Like selectIsPaused, but ignores media, which the radio can interrupt. */
export const selectIsAudioReserved = state =>
  selectActivity(state).isInterrupted ||
  selectAudioFocusHolders(state).some(({kind}) => kind !== 'media');

/** Returns why the user cannot talk on any channel, or null if they can. */
export const selectTalkObstacle = state => {
  if (!selectRadioSettings(state).isRadioOn) {
    return 'off';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsAudioReserved(state)) {
    return 'paused';
  }
  return selectPermission(state, 'microphone') === 'denied' ? 'denied' : null;
};

/** Returns who is speaking on channelId. The engine knows before the floor. */
export const selectSpeakerId = (state, channelId) => {
  const {transmission, reception, revealedTransmissionIds} =
    selectActivity(state);
  const userId = selectUserId(state);
  if (transmission?.channelId === channelId && transmission.status === 'live') {
    return userId;
  }
  if (reception?.channelId === channelId) {
    return reception.speakerId;
  }
  // A failing listener would not report the release of the floor.
  if (!selectIsConnected(state)) {
    return null;
  }
  const {floor} = selectChannelState(state, channelId);
  const isRevealed = revealedTransmissionIds.includes(floor?.transmissionId);
  return isRevealed && floor.holderId !== userId ? floor.holderId : null;
};

/** Returns an obstacle, or `requesting`, `live`, `busy` or `idle`. */
export const selectTalkState = (state, channelId) => {
  const {transmission} = selectActivity(state);
  if (transmission?.channelId === channelId) {
    return transmission.status;
  }
  return (
    selectTalkObstacle(state) ??
    (selectSpeakerId(state, channelId) ? 'busy' : 'idle')
  );
};

/**
 * Returns the speech being played, or else that on channelId, or null. delivery
 * is `live`, `clip`, or `pending` for speech that will arrive as a clip.
 */
export const selectSpeech = (state, channelId) => {
  const {reception, playingClip} = selectActivity(state);
  if (reception ?? playingClip) {
    return {
      ...(reception ?? playingClip),
      delivery: reception ? 'live' : 'clip',
    };
  }
  const speakerId = selectSpeakerId(state, channelId);
  const {floor} = selectChannelState(state, channelId);
  // The floor is released slightly after the live speech has ended.
  const isHeard = selectHeardIds(state, channelId).includes(
    floor?.transmissionId,
  );
  return (
    speakerId && {channelId, speakerId, delivery: isHeard ? 'live' : 'pending'}
  );
};
