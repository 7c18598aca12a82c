import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clampValue} from '../../../functions/shared/numbers';
import {useAudioPlayback} from '../../hooks/common/useAudioPlayback';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import {formatDuration} from '../../utils/format';
import AppText from './AppText';
import IconButton from './IconButton';
import SpringPressable from './SpringPressable';
import Waveform from './Waveform';

const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A recording with play, seek and speed. isOnFill suits a primary background. */
const AudioPlayer = ({loadUri, durationMs, waveform, isOnFill = false}) => {
  const {isPlaying, positionMs, rate, togglePlayback, seekTo, cycleRate} =
    useAudioPlayback(loadUri);
  const [trackWidth, setTrackWidth] = useState(1);
  const textColor = isOnFill ? 'onFill' : 'secondaryText';

  const handleSeek = targetMs => seekTo(clampValue(targetMs, 0, durationMs));

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) =>
    handleSeek(
      positionMs + (actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
    );

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant={isOnFill ? 'onFill' : 'primary'}
        onPress={togglePlayback}
      />
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(positionMs / 1000)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({nativeEvent}) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({nativeEvent}) =>
          handleSeek((nativeEvent.locationX / trackWidth) * durationMs)
        }
        style={styles.track}>
        <Waveform
          levels={waveform}
          progress={positionMs / durationMs}
          color={isOnFill ? 'onFillMuted' : 'secondaryText'}
          playedColor={isOnFill ? 'onFill' : 'accent'}
        />
      </View>
      <SpringPressable
        aria-label={`Playback speed ${rate}×`}
        onPress={cycleRate}
        style={styles.speed}>
        <AppText variant="metadata" color={textColor}>
          {formatDuration(positionMs || Math.max(1000, durationMs))}
        </AppText>
        <AppText variant="caption" color={isOnFill ? 'onFill' : 'accent'}>
          {rate}×
        </AppText>
      </SpringPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  track: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  speed: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default AudioPlayer;
