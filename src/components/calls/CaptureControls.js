import {StyleSheet, View} from 'react-native';
import {useCaptureControls} from '../../hooks/calls/useMediaSession';
import {spacing} from '../../theme/tokens';
import ActionTile from '../common/ActionTile';

/** Mute, camera and flip for mediaSession. children are further ActionTiles. */
const CaptureControls = ({mediaSession, children}) => {
  const controls = useCaptureControls(mediaSession);
  return (
    <View style={styles.row}>
      <ActionTile
        icon={controls.isMicrophoneOn ? 'microphone' : 'microphone-off'}
        label="Mute"
        isSelected={!controls.isMicrophoneOn}
        onPress={controls.toggleMicrophone}
      />
      <ActionTile
        icon={controls.isCameraOn ? 'video' : 'video-off-outline'}
        label="Camera"
        isSelected={controls.isCameraOn}
        onPress={controls.toggleCamera}
      />
      <ActionTile
        icon="camera-flip-outline"
        label="Flip"
        isDisabled={!controls.isCameraOn}
        onPress={controls.flipCamera}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});

export default CaptureControls;
