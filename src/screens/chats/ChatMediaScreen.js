import {format} from 'date-fns/format';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DarkTheme from '../../components/calls/DarkTheme';
import ChatVideo from '../../components/chats/ChatVideo';
import ProgressRing from '../../components/chats/ProgressRing';
import ErrorState from '../../components/common/ErrorState';
import Footnote from '../../components/common/Footnote';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ZoomableImage from '../../components/common/ZoomableImage';
import {useUser} from '../../hooks/auth/useUser';
import {
  useAttachmentSharing,
  useAttachmentUri,
} from '../../hooks/chats/useAttachment';
import {spacing} from '../../theme/tokens';
import {formatFileSize} from '../../utils/format';

const DECODING_ERROR = {code: 'file-unreadable'};

const ChatMediaScreen = ({route}) => {
  const {attachment, isVideo, senderId, sentAt} = route.params;
  const {displayName} = useUser(senderId);
  const {uri, progress, error, retry} = useAttachmentUri(attachment);
  const {shareFile} = useAttachmentSharing(attachment);
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);
  const handleError = () => setHasDecodingFailed(true);

  const renderContent = () => {
    if (error || hasDecodingFailed) {
      return <ErrorState error={error ?? DECODING_ERROR} onRetry={retry} />;
    }
    if (!uri) {
      return (
        <View style={styles.centered}>
          <ProgressRing label="Downloading" progress={progress} />
          <Footnote>{`Downloading ${formatFileSize(attachment.sizeBytes)}…`}</Footnote>
        </View>
      );
    }
    return isVideo ? (
      <ChatVideo uri={uri} onError={handleError} />
    ) : (
      <ZoomableImage uri={uri} label="Photo" onError={handleError} />
    );
  };

  return (
    <DarkTheme>
      <Screen
        header={
          <ScreenHeader title={displayName} subtitle={format(sentAt, 'PPp')}>
            <IconButton
              icon="share-variant-outline"
              label="Share or save"
              isDisabled={!uri}
              onPress={shareFile}
            />
          </ScreenHeader>
        }>
        {renderContent()}
      </Screen>
    </DarkTheme>
  );
};

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});

export default ChatMediaScreen;
