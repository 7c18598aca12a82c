import {StyleSheet, View} from 'react-native';
import {PLAYBACK_RATES} from '../../hooks/common/useAudioPlayback';
import {useCatchUp} from '../../hooks/radio/useClips';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {spacing} from '../../theme/tokens';
import PillButton from './PillButton';

/** Play, stop and speed. It shows children while there is nothing to control. */
const CatchUpControls = ({channelId, children}) => {
  const {unreadCount, isPlaying, startCatchUp, stopPlayback} =
    useCatchUp(channelId);
  const {playbackRate, setPlaybackRate} = useRadioControls();
  const nextRate = PLAYBACK_RATES.find(rate => rate > playbackRate) ?? 1;

  if (unreadCount === 0 && !isPlaying) {
    return children;
  }
  return (
    <View style={styles.row}>
      <PillButton
        variant="primary"
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop' : `Play ${unreadCount} new`}
        onPress={isPlaying ? stopPlayback : startCatchUp}
      />
      <PillButton
        variant="secondary"
        label={`${playbackRate}×`}
        aria-label={`Playback speed ${playbackRate}×`}
        onPress={() => setPlaybackRate(nextRate)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});

export default CatchUpControls;
