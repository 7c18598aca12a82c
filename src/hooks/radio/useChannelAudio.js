import {useDispatch, useSelector} from 'react-redux';
import {
  selectChannelAudio,
  selectIsMuted,
} from '../../store/radio/radioSelectors';
import {channelAudioChanged} from '../../store/radio/radioSettingsSlice';
import {setChannelMuted} from '../../store/radio/radioThunks';

export const useChannelAudio = channelId => {
  const dispatch = useDispatch();
  return {
    isMuted: useSelector(state => selectIsMuted(state, channelId)),
    volume: useSelector(state => selectChannelAudio(state, channelId).volume),
    setMuted: isMuted => dispatch(setChannelMuted(channelId, isMuted)),
    setVolume: volume => dispatch(channelAudioChanged({channelId, volume})),
  };
};
