import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {selectTalkState} from '../../store/radio/radioSelectors';
import {radioSettingsChanged} from '../../store/radio/radioSettingsSlice';
import {
  cancelTalking,
  startTalking,
  stopTalking,
  toggleTalking,
} from '../../store/radio/radioThunks';
import {useSettings} from '../common/useSettings';

/** Drives a talk button, and ends its transmission when its screen is left. */
export const useTalkControl = channelId => {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const {talkMode} = useSettings();
  const talkState = useSelector(state => selectTalkState(state, channelId));

  useFocusEffect(
    useCallback(() => () => dispatch(cancelTalking()), [dispatch]),
  );

  const removeObstacle = {
    off: () => dispatch(radioSettingsChanged({isRadioOn: true})),
    denied: () => permissions.openSettings(),
  }[talkState];
  const isDisabled = talkState === 'offline' || talkState === 'paused';

  return {
    talkState,
    isDisabled,
    isHoldMode: talkMode === 'hold' && !removeObstacle && !isDisabled,
    startTalking: () => dispatch(startTalking(channelId)),
    stopTalking: () => dispatch(stopTalking()),
    handleTap: removeObstacle ?? (() => dispatch(toggleTalking(channelId))),
  };
};
