import {useSelector} from 'react-redux';
import {
  getLatestMessages,
  getMessage,
} from '../../store/chats/messageEndpoints';
import {selectListenerValue} from '../../store/common/observers';
import {useListener} from '../common/useListener';

/** Returns `{message, isLoading}`. range is that of useMessagePages. */
export const useQuotedMessage = (range, messageId) => {
  const recentMessage = useSelector(state =>
    selectListenerValue(state, getLatestMessages, range)?.find(
      ({id}) => id === messageId,
    ),
  );
  const {data, isLoading} = useListener(
    getMessage,
    {chatId: range.chatId, messageId},
    {skip: Boolean(recentMessage)},
  );
  return {message: recentMessage ?? data, isLoading};
};
