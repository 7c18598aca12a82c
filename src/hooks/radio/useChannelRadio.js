import {shallowEqual, useSelector} from 'react-redux';
import {selectUserId} from '../../store/common/shellSlice';
import {selectUnreadClips} from '../../store/radio/clipSelectors';
import {
  selectChannelState,
  selectIsMuted,
  selectSpeakerId,
} from '../../store/radio/radioSelectors';
import {selectRadioSettings} from '../../store/radio/radioSettingsSlice';

/** Returns what a channel's tile shows of the radio. */
export const useChannelRadio = channelId =>
  useSelector(state => {
    const speakerId = selectSpeakerId(state, channelId);
    return {
      speakerId,
      isTransmitting: speakerId === selectUserId(state),
      onlineCount: selectChannelState(state, channelId).onlineCount,
      unreadCount: selectUnreadClips(state, channelId).length,
      isMuted: selectIsMuted(state, channelId),
      isRadioOn: selectRadioSettings(state).isRadioOn,
    };
  }, shallowEqual);

export const useOnlineCount = channelId =>
  useSelector(state => selectChannelState(state, channelId).onlineCount);
