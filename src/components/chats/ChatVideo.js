import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useAudioFocus} from '../../hooks/common/useAudioFocus';

/** Plays a decrypted video, except while another screen covers it. */
const ChatVideo = ({uri, onError}) => {
  const {VideoPlayer} = useServices().views;
  const isFocused = useIsFocused();
  useAudioFocus({kind: 'media', isActive: isFocused});
  return (
    <VideoPlayer
      uri={uri}
      isPaused={!isFocused}
      hasControls
      onError={onError}
      style={styles.video}
    />
  );
};

const styles = StyleSheet.create({video: {flex: 1}});

export default ChatVideo;
