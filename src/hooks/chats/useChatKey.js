import {useSelector} from 'react-redux';
import {selectIdentityKey} from '../../store/chats/identitySlice';
import {getChatKey} from '../../store/chats/keyEndpoints';
import {useListener} from '../common/useListener';

/** Returns `{chatKey}`, `{errorCode}` or `{}`. message can be of any type. */
export const useChatKey = (chatId, message) => {
  const identityKey = useSelector(selectIdentityKey);
  const isEncrypted = message?.type === 'encrypted';
  const {data} = useListener(
    getChatKey,
    {chatId, keyVersion: message?.keyVersion, identityKey},
    {skip: !isEncrypted || !identityKey},
  );
  return data ?? {};
};
