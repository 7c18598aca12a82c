import {StyleSheet, View} from 'react-native';
import {useAttachmentSharing} from '../../hooks/chats/useAttachment';
import {spacing} from '../../theme/tokens';
import {getAttachments, getFileIcon} from '../../utils/chatAttachments';
import {formatFileSize} from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import MessageTime from './MessageTime';
import ProgressRing from './ProgressRing';

const FileBody = ({message, content, status, onSelect}) => {
  const [attachment] = getAttachments(message, content);
  const {shareFile, isLoading, progress} = useAttachmentSharing(attachment);
  const iconColor = status ? 'onFill' : 'accent';
  return (
    <SpringPressable
      onPress={shareFile}
      onLongPress={onSelect}
      style={styles.body}>
      {isLoading ? (
        <ProgressRing
          label="Downloading"
          progress={progress}
          color={iconColor}
        />
      ) : (
        <Icon name={getFileIcon(attachment.name)} size={36} color={iconColor} />
      )}
      <View style={styles.lines}>
        <AppText color={status ? 'onFill' : 'text'} numberOfLines={3}>
          {attachment.name}
        </AppText>
        <MessageTime
          message={message}
          status={status}
          prefix={formatFileSize(attachment.sizeBytes)}
          onSelect={onSelect}
        />
      </View>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: 14,
  },
  lines: {flexShrink: 1, gap: 2},
});

export default FileBody;
