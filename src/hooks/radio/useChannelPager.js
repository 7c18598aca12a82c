import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {PanResponder} from 'react-native';
import {useJoinedChannels} from '../channels/useChannels';

const SWIPE_START_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

const isHorizontalSwipe = (_, {dx, dy}) =>
  Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy));

/** Moves the screen from channelId, a joined channel, to an adjacent one. */
export const useChannelPager = channelId => {
  const navigation = useNavigation();
  const {data: channels} = useJoinedChannels();

  return useMemo(() => {
    const joinedChannels = channels ?? [];
    const index = joinedChannels.findIndex(({id}) => id === channelId);
    const previous = joinedChannels.at(index - 1);
    const next = joinedChannels[index + 1] ?? joinedChannels[0];
    const selectChannel = ({id}) => navigation.setParams({channelId: id});
    const {panHandlers} = PanResponder.create({
      onMoveShouldSetPanResponder: isHorizontalSwipe,
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, {dx}) =>
        Math.abs(dx) > MIN_SWIPE_DISTANCE &&
        selectChannel(dx < 0 ? next : previous),
    });
    return {
      channels: joinedChannels,
      index,
      previous,
      next,
      selectChannel,
      panHandlers,
    };
  }, [channelId, channels, navigation]);
};
