import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useChatProfile} from '../../hooks/chats/useChat';
import {useSafetyCode} from '../../hooks/chats/useSafetyCode';
import {useOperation} from '../../hooks/common/useAction';
import {ROUTES} from '../../navigation/routes';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import BlockUserDialog from '../moderation/BlockUserDialog';

const DirectChatOptions = ({chat}) => {
  const {navigate} = useNavigation();
  const userId = useChatProfile(chat).peer.id;
  const {isVerified} = useSafetyCode(chat, userId);
  const isBlocked = useBlockedUserIds().has(userId);
  const [isBlocking, setIsBlocking] = useState(false);
  const [unblockUser] = useOperation('unblockUser');

  return (
    <>
      <Section note="Messages are end-to-end encrypted. Compare the safety code to be sure that no one else can read them.">
        <ListItem
          icon="account-outline"
          title="View profile"
          hasChevron
          onPress={() => navigate(ROUTES.USER_PROFILE, {userId})}
        />
        <ListItem
          icon={isVerified ? 'shield-check' : 'shield-key-outline'}
          title="Safety code"
          subtitle={isVerified ? 'Verified' : null}
          hasChevron
          onPress={() =>
            navigate(ROUTES.SAFETY_CODE, {chatId: chat.id, memberId: userId})
          }
        />
      </Section>
      <Section>
        <ListItem
          icon="account-cancel-outline"
          title={isBlocked ? 'Unblock' : 'Block'}
          isDestructive={!isBlocked}
          onPress={() =>
            isBlocked ? unblockUser({userId}) : setIsBlocking(true)
          }
        />
        <ListItem
          icon="flag-outline"
          title="Report"
          isDestructive
          onPress={() =>
            navigate(ROUTES.REPORT, {targetType: 'user', targetId: userId})
          }
        />
      </Section>
      <BlockUserDialog
        userId={userId}
        isVisible={isBlocking}
        onDismiss={() => setIsBlocking(false)}
      />
    </>
  );
};

export default DirectChatOptions;
