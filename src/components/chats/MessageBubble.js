import {Pressable, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useMessageContent} from '../../hooks/chats/useMessageContent';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import FileBody from './FileBody';
import MediaBody from './MediaBody';
import MessageQuote from './MessageQuote';
import SenderName from './SenderName';
import TextBody from './TextBody';
import VoiceBody from './VoiceBody';

const BODIES_BY_KIND = {
  voice: VoiceBody,
  image: MediaBody,
  video: MediaBody,
  file: FileBody,
};

const MessageBubble = ({
  range,
  message,
  status,
  showsSender,
  isRequest,
  onSelect,
  onQuotePress,
}) => {
  const styles = useThemedStyles(createStyles);
  const {haptics} = useServices();
  const {content, noticeCode} = useMessageContent(range.chatId, message);
  const Body = BODIES_BY_KIND[content?.kind] ?? TextBody;
  const replyToId = content?.replyToId;

  const handleSelect = () => {
    if (message.type !== 'deleted') {
      haptics.triggerFeedback('light');
      onSelect(message);
    }
  };

  return (
    <Pressable
      accessible={false}
      onPress={status === 'failed' ? handleSelect : undefined}
      onLongPress={handleSelect}
      style={({pressed}) => [
        styles.bubble,
        status ? styles.outgoing : styles.incoming,
        pressed && styles.pressed,
      ]}>
      {showsSender && (
        <SenderName
          userId={message.senderId}
          style={[
            styles.sender,
            Body !== MediaBody && styles.adjacentSender,
            replyToId && styles.senderAboveQuote,
          ]}
        />
      )}
      {replyToId && (
        <View style={styles.quote}>
          <MessageQuote
            range={range}
            messageId={replyToId}
            isOnFill={Boolean(status)}
            onPress={() => onQuotePress(replyToId)}
          />
        </View>
      )}
      <Body
        message={message}
        content={content}
        noticeCode={noticeCode}
        status={status}
        isRequest={isRequest}
        onSelect={handleSelect}
      />
    </Pressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bubble: {
      flexShrink: 1,
      maxWidth: '86%',
      borderRadius: 18,
      overflow: 'hidden',
    },
    outgoing: {backgroundColor: colors.primary, borderBottomRightRadius: 4},
    incoming: {
      backgroundColor: colors.incomingBubble,
      borderBottomLeftRadius: 4,
    },
    pressed: {opacity: 0.85},
    sender: {paddingHorizontal: 14, paddingVertical: spacing.sm},
    adjacentSender: {marginBottom: -14},
    senderAboveQuote: {marginBottom: -10},
    quote: {margin: 6, marginBottom: 0},
  });

export default MessageBubble;
