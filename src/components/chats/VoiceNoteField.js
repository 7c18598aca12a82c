import {StyleSheet, View} from 'react-native';
import AudioPlayer from '../common/AudioPlayer';
import IconButton from '../common/IconButton';
import RecordingMeter from '../common/RecordingMeter';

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
      <RecordingMeter recorder={recorder} />
    )}
  </>
);

const styles = StyleSheet.create({fill: {flex: 1}});

export default VoiceNoteField;
