import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {
  useCopyText,
  useQueuedMessageActions,
} from '../../hooks/chats/useMessageActions';
import {useMessageContent} from '../../hooks/chats/useMessageContent';
import {useOperation} from '../../hooks/common/useAction';
import {getContentSummary} from '../../utils/chatLabels';
import BottomSheet from '../common/BottomSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import ListItem from '../common/ListItem';

const MessageActions = ({chatId, message, onReply, onDismiss}) => {
  const isOutgoing = useUserId() === message.senderId;
  const isQueued = message.type === 'queued';
  const result = useMessageContent(chatId, message);
  const text = result.content?.text;
  const copyText = useCopyText();
  const {retryMessage, cancelMessage} = useQueuedMessageActions(message.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteMessage, isDeleting] = useOperation('deleteMessage', {
    onSuccess: onDismiss,
  });

  const dismissAfter = runAction => async () => {
    await runAction();
    onDismiss();
  };

  return (
    <>
      <BottomSheet
        isVisible={!isConfirming}
        title={getContentSummary(result).text}
        onDismiss={onDismiss}>
        {message.status === 'failed' && (
          <ListItem
            icon="refresh"
            title="Try again"
            onPress={dismissAfter(retryMessage)}
          />
        )}
        {!isQueued && (
          <ListItem
            icon="reply-outline"
            title="Reply"
            onPress={dismissAfter(() => onReply(message.id))}
          />
        )}
        {text ? (
          <ListItem
            icon="content-copy"
            title="Copy"
            onPress={dismissAfter(() => copyText(text))}
          />
        ) : null}
        {isQueued && (
          <ListItem
            icon="close"
            title="Don’t send"
            isDestructive
            onPress={dismissAfter(cancelMessage)}
          />
        )}
        {isOutgoing && !isQueued && (
          <ListItem
            icon="delete-outline"
            title="Delete for everyone"
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete for everyone?"
        message="The others will see that a message was deleted."
        confirmLabel="Delete"
        isPending={isDeleting}
        onConfirm={() => deleteMessage({chatId, messageId: message.id})}
        onCancel={onDismiss}
      />
    </>
  );
};

export default MessageActions;
