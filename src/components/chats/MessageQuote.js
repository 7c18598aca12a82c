import {StyleSheet, View} from 'react-native';
import {useMessageSummary} from '../../hooks/chats/useMessageSummary';
import {useQuotedMessage} from '../../hooks/chats/useQuotedMessage';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import SpringPressable from '../common/SpringPressable';
import SenderName from './SenderName';
import SummaryLine from './SummaryLine';

/** Shows the original itself, so a quote cannot be forged or outlast a deletion. */
const MessageQuote = ({range, messageId, isOnFill = false, onPress}) => {
  const styles = useThemedStyles(createStyles);
  const {message, isLoading} = useQuotedMessage(range, messageId);
  const summary = useMessageSummary(range.chatId, message);
  const Container = onPress ? SpringPressable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.quote, isOnFill && styles.quoteOnFill]}>
      <View style={[styles.edge, isOnFill && styles.edgeOnFill]} />
      {message && (
        <SenderName
          userId={message.senderId}
          color={isOnFill ? 'onFill' : 'accent'}
        />
      )}
      {!isLoading && (
        <SummaryLine
          {...summary}
          variant="metadata"
          color={isOnFill ? 'onFill' : 'text'}
        />
      )}
    </Container>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    quote: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.media,
      overflow: 'hidden',
      backgroundColor: colors.primaryContainer,
    },
    quoteOnFill: {backgroundColor: colors.shadow},
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: spacing.xs,
      backgroundColor: colors.accent,
    },
    edgeOnFill: {backgroundColor: colors.onFill},
  });

export default MessageQuote;
