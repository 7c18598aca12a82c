import {StyleSheet, View} from 'react-native';
import {useQueuedMessageActions} from '../../hooks/chats/useMessageActions';
import IconButton from '../common/IconButton';
import ProgressRing from './ProgressRing';

/** Retries a failed message, or shows the progress of an upload and cancels it. */
const QueuedMessageButton = ({message}) => {
  const {retryMessage, cancelMessage} = useQueuedMessageActions(message.id);
  if (message.status === 'failed') {
    return (
      <IconButton
        icon="refresh"
        label="Retry sending"
        color="dangerText"
        onPress={retryMessage}
      />
    );
  }
  return message.content.files ? (
    <View style={styles.container}>
      <ProgressRing
        label="Uploading"
        progress={message.progress}
        style={styles.ring}
      />
      <IconButton
        icon="close"
        label="Cancel upload"
        color="accent"
        onPress={cancelMessage}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute'},
});

export default QueuedMessageButton;
