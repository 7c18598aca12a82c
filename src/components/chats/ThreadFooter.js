import {StyleSheet, View} from 'react-native';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useUserId} from '../../hooks/auth/useUser';
import {useChatProfile} from '../../hooks/chats/useChat';
import {useAreChatsLocked} from '../../hooks/chats/useRecovery';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import {isChatRequest} from '../../utils/chatThread';
import Banner from '../common/Banner';
import Composer from './Composer';
import RequestPrompt from './RequestPrompt';
import RestoreBanner from './RestoreBanner';

/** The composer, or the reason why the user cannot write to chat. */
const ThreadFooter = ({chat, ...composerProps}) => {
  const userId = useUserId();
  const {peer} = useChatProfile(chat);
  const isPeerBlocked = useBlockedUserIds().has(peer?.id);
  const isLocked = useAreChatsLocked();
  const [unblockUser] = useOperation('unblockUser');

  const renderContent = () => {
    if (chat.deletedMemberId) {
      return <Banner message="This account was deleted, so you can’t reply." />;
    }
    if (isPeerBlocked) {
      return (
        <Banner
          icon="account-cancel-outline"
          message="You blocked this person."
          actionLabel="Unblock"
          onAction={() => unblockUser({userId: peer.id})}
        />
      );
    }
    if (isLocked) {
      return <RestoreBanner />;
    }
    return isChatRequest(chat, userId) ? (
      <RequestPrompt chat={chat} />
    ) : (
      <Composer {...composerProps} />
    );
  };

  return <View style={styles.footer}>{renderContent()}</View>;
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default ThreadFooter;
