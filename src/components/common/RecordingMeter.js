import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import {formatDuration} from '../../utils/format';
import AppText from './AppText';
import Icon from './Icon';
import Waveform from './Waveform';

/** The elapsed time and live levels of a useVoiceRecorder result. */
const RecordingMeter = ({recorder}) => (
  <View accessible role="timer" aria-label="Recording" style={styles.meter}>
    <Icon name="microphone" size={18} color="transmittingText" />
    <AppText variant="label">{formatDuration(recorder.elapsedMs)}</AppText>
    <Waveform
      levels={recorder.recentLevels}
      color="transmitting"
      style={styles.waveform}
    />
  </View>
);

const styles = StyleSheet.create({
  meter: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  waveform: {flex: 1},
});

export default RecordingMeter;
