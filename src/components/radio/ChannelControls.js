import {StyleSheet, View} from 'react-native';
import {useChannelAudio} from '../../hooks/radio/useChannelAudio';
import {useChannelCamera} from '../../hooks/radio/useChannelCamera';
import {useReplay} from '../../hooks/radio/useClips';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';
import {AUDIO_ROUTES} from './audioRoutes';

const ChannelControls = ({channel, isCompact, onOpenSound}) => {
  const {route, availableRoutes, setRoute} = useRadioControls();
  const {isMuted, setMuted} = useChannelAudio(channel.id);
  const {isCameraOn, toggleCamera} = useChannelCamera(channel.id);
  const replayLastClip = useReplay(channel.id);

  const routeTile = availableRoutes.includes('bluetooth')
    ? {...AUDIO_ROUTES[route], onPress: onOpenSound}
    : {
        ...AUDIO_ROUTES.speaker,
        isSelected: route === 'speaker',
        onPress: () => setRoute(route === 'speaker' ? 'earpiece' : 'speaker'),
      };
  const tiles = [
    routeTile,
    {
      icon: 'replay',
      label: 'Replay',
      isDisabled: !replayLastClip,
      onPress: replayLastClip,
    },
    {
      icon: 'headphones-off',
      label: 'Mute',
      isSelected: isMuted,
      onPress: () => setMuted(!isMuted),
    },
    channel.videoEnabled
      ? {
          icon: 'video-outline',
          label: 'Camera',
          isSelected: isCameraOn,
          onPress: toggleCamera,
        }
      : {icon: 'tune-vertical', label: 'Volume', onPress: onOpenSound},
  ];

  return (
    <View style={styles.row}>
      {tiles.map(tile => (
        <ActionTile
          key={tile.label}
          style={[
            isCompact && styles.compactTile,
            tile.label === AUDIO_ROUTES.bluetooth.label && styles.wideTile,
          ]}
          {...tile}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  wideTile: {minWidth: 76},
  compactTile: {minHeight: 54},
});

export default ChannelControls;
