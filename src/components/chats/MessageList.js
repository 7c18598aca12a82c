import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useThread} from '../../hooks/chats/useThread';
import {useThreadScroll} from '../../hooks/chats/useThreadScroll';
import {useToday} from '../../hooks/chats/useToday';
import {spacing} from '../../theme/tokens';
import {formatDayLabel} from '../../utils/chatLabels';
import {
  getMessageStatus,
  getRowLayout,
  isChatRequest,
} from '../../utils/chatThread';
import IconButton from '../common/IconButton';
import MessageRow from './MessageRow';
import ThreadStart from './ThreadStart';
import TypingIndicator from './TypingIndicator';

// Up to this offset a new message scrolls into view. Above it, a button appears.
const SCROLLED_UP_OFFSET = 40;
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: SCROLLED_UP_OFFSET,
};

/** The inverted list of a thread. onSelect receives a long-pressed message. */
const MessageList = ({chat, range, listRef, onSelect}) => {
  const userId = useUserId();
  const todayMs = useToday();
  const thread = useThread(chat, range);
  const {messages, receiptTimes, firstUnreadId} = thread;
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const {scrollToMessage, listProps} = useThreadScroll(
    listRef,
    chat.id,
    thread,
  );

  const renderMessage = ({item: message, index}) => {
    const {startsDay, startsSequence} = getRowLayout(
      message,
      messages[index + 1],
    );
    const isOutgoing = message.senderId === userId;
    return (
      <MessageRow
        range={range}
        message={message}
        status={isOutgoing ? getMessageStatus(message, receiptTimes) : null}
        dayLabel={startsDay ? formatDayLabel(message.sentAt, todayMs) : null}
        startsSequence={startsSequence}
        startsUnread={message.id === firstUnreadId}
        isGroup={chat.kind === 'group'}
        isRequest={isChatRequest(chat, userId)}
        onSelect={onSelect}
        onQuotePress={scrollToMessage}
      />
    );
  };

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={renderMessage}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={thread.error ? undefined : thread.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={({nativeEvent}) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET)
        }
        {...listProps}
        ListHeaderComponent={
          <TypingIndicator chatId={chat.id} messages={messages} />
        }
        ListFooterComponent={<ThreadStart thread={thread} />}
        ListFooterComponentStyle={styles.start}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Scroll to the latest message"
          variant="tonal"
          onPress={() => listRef.current.scrollToOffset({offset: 0})}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  start: {flexGrow: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  scrollButton: {position: 'absolute', right: spacing.md, bottom: spacing.sm},
});

export default MessageList;
