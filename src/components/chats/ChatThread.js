import {useRef, useState} from 'react';
import {useThreadRange} from '../../hooks/chats/useThread';
import {useSuppressNotifications} from '../../hooks/notifications/useSuppressNotifications';
import MessageActions from './MessageActions';
import MessageList from './MessageList';
import ThreadFooter from './ThreadFooter';

const ChatThread = ({chat}) => {
  const range = useThreadRange(chat);
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [replyToId, setReplyToId] = useState();
  useSuppressNotifications(`chats/${chat.id}`);

  const handleSent = () => {
    setReplyToId(undefined);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };

  return (
    <>
      <MessageList
        chat={chat}
        range={range}
        listRef={listRef}
        onSelect={setSelectedMessage}
      />
      <ThreadFooter
        chat={chat}
        range={range}
        replyToId={replyToId}
        onCancelReply={() => setReplyToId(undefined)}
        onSent={handleSent}
      />
      {selectedMessage && (
        <MessageActions
          chatId={chat.id}
          message={selectedMessage}
          onReply={setReplyToId}
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
};

export default ChatThread;
