import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import {formatDuration} from '../../utils/format';
import AppText from '../common/AppText';
import AudioPlayer from '../common/AudioPlayer';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Waveform from '../common/Waveform';

/** The running or unsent recording of a useVoiceNote result. */
const VoiceNoteField = ({
  voiceNote: {recorder, unsentFile, discardVoiceNote},
}) => (
  <>
    <IconButton
      icon="delete-outline"
      label="Discard voice note"
      color="dangerText"
      onPress={discardVoiceNote}
    />
    {unsentFile ? (
      <View style={styles.fill}>
        <AudioPlayer
          loadUri={async () => unsentFile.uri}
          durationMs={unsentFile.durationMs}
          waveform={unsentFile.waveform}
        />
      </View>
    ) : (
      <View accessible role="timer" aria-label="Recording" style={styles.meter}>
        <Icon name="microphone" size={18} color="transmittingText" />
        <AppText variant="label">{formatDuration(recorder.elapsedMs)}</AppText>
        <Waveform
          levels={recorder.recentLevels}
          color="transmitting"
          style={styles.fill}
        />
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  meter: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});

export default VoiceNoteField;
