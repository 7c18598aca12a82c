import {useMessageSummary} from '../../hooks/chats/useMessageSummary';
import {formatClockTime} from '../../utils/format';
import ThreadPill from './ThreadPill';

/** A call or an event that the server added to the thread. */
const SystemEntry = ({chatId, message}) => {
  const {icon, text} = useMessageSummary(chatId, message);
  return (
    <ThreadPill
      icon={icon}
      text={
        message.call ? `${text} · ${formatClockTime(message.sentAt)}` : text
      }
    />
  );
};

export default SystemEntry;
