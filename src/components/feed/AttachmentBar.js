import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import RecordingMeter from '../common/RecordingMeter';
import Spinner from '../common/Spinner';

/** Adds attachments to draft, which is the result of useDraftMedia. */
const AttachmentBar = ({draft, allowsPhotosOnly}) => {
  const {recorder} = draft;
  const hasMedia = draft.media.length > 0;

  if (draft.isPicking) {
    return <Spinner label="Preparing attachment" style={styles.row} />;
  }

  if (recorder.isRecording) {
    return (
      <View style={styles.row}>
        <Card isPadded={false} style={styles.recordingField}>
          <IconButton
            icon="delete-outline"
            label="Cancel recording"
            color="dangerText"
            onPress={recorder.cancelRecording}
          />
          <RecordingMeter recorder={recorder} />
        </Card>
        <IconButton
          icon="stop"
          label="Stop recording"
          variant="primary"
          onPress={recorder.stopRecording}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <ActionTile
        icon="image-outline"
        label="Photos"
        isDisabled={!draft.canAddPhotos}
        onPress={draft.addPhotos}
      />
      {!allowsPhotosOnly && (
        <>
          <ActionTile
            icon="video-outline"
            label="Video"
            isDisabled={hasMedia}
            onPress={draft.addVideo}
          />
          <ActionTile
            icon="microphone-outline"
            label="Record"
            isDisabled={hasMedia}
            onPress={recorder.startRecording}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  recordingField: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
  },
});

export default AttachmentBar;
