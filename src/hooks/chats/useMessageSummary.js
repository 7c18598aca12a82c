import {
  getCallSummary,
  getContentSummary,
  getEventSummary,
} from '../../utils/chatLabels';
import {useUser, useUserId} from '../auth/useUser';
import {useMessageContent} from './useMessageContent';

/** Returns `{icon, text}` that describes any entry of a thread in one line. */
export const useMessageSummary = (chatId, message) => {
  const userId = useUserId();
  const result = useMessageContent(chatId, message);
  const {event, call, senderId} = message ?? {};
  const targetIds = event?.memberIds ?? [];
  const sender = useUser(event && senderId);
  const target = useUser(targetIds[0]);
  const isOutgoing = senderId === userId;

  if (call) {
    return getCallSummary(call, isOutgoing);
  }
  if (!event) {
    return getContentSummary(result);
  }
  const targetName = target.id === userId ? 'you' : target.displayName;
  return getEventSummary(event, {
    isOutgoing,
    senderName: isOutgoing ? 'You' : sender.displayName,
    targetName:
      targetIds.length > 1 ? `${targetIds.length} people` : targetName,
  });
};
