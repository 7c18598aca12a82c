import {StyleSheet, View} from 'react-native';
import {useAttachmentLoader} from '../../hooks/chats/useAttachment';
import {spacing} from '../../theme/tokens';
import {getAttachments} from '../../utils/chatAttachments';
import AudioPlayer from '../common/AudioPlayer';
import MessageTime from './MessageTime';

const VoiceBody = ({message, content, status, onSelect}) => (
  <View style={styles.body}>
    <AudioPlayer
      loadUri={useAttachmentLoader(getAttachments(message, content)[0])}
      durationMs={content.durationMs}
      waveform={content.waveform}
      isOnFill={Boolean(status)}
    />
    <MessageTime
      message={message}
      status={status}
      onSelect={onSelect}
      style={styles.time}
    />
  </View>
);

const styles = StyleSheet.create({
  body: {
    width: 264,
    maxWidth: '100%',
    paddingLeft: 10,
    paddingTop: 10,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  time: {alignSelf: 'flex-end', marginRight: 10},
});

export default VoiceBody;
