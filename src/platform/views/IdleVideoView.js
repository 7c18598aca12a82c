import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

/**
 * On iOS, react-native-video reconfigures the audio session when its first view
 * mounts and deactivates it when its last view unmounts, which silences WebRTC.
 * This view stays mounted, so a VideoPlayer is never the first or the last.
 */
const IdleVideoView = () => (
  <Video paused disableAudioSessionManagement style={styles.hidden} />
);

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 0, height: 0},
});

export default IdleVideoView;
