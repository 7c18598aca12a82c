import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectTunedChannel} from '../../store/radio/radioSelectors';
import {radioSettingsChanged} from '../../store/radio/radioSettingsSlice';
import {warmFloorRequest} from '../../store/radio/radioThunks';

/** Returns the channel that the user talks on, or undefined if the radio is off. */
export const useTunedChannel = () => useSelector(selectTunedChannel);

/** Makes channelId the active channel whenever the screen is focused. */
export const useChannelActivation = channelId => {
  const dispatch = useDispatch();
  const [firstChannelId] = useState(channelId);

  useEffect(() => {
    dispatch(warmFloorRequest(firstChannelId));
  }, [dispatch, firstChannelId]);

  useFocusEffect(
    useCallback(() => {
      dispatch(radioSettingsChanged({activeChannelId: channelId}));
    }, [channelId, dispatch]),
  );
};
