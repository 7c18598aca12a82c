import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {ROUTES} from '../../navigation/routes';
import Badge from '../common/Badge';
import ConfirmDialog from '../common/ConfirmDialog';
import ListItem from '../common/ListItem';
import Section from '../common/Section';
import UserListItem from '../common/UserListItem';
import GroupMemberActions from './GroupMemberActions';

const COLLAPSED_MEMBER_COUNT = 6;

const GroupOptions = ({chat, isLeaving, onLeave}) => {
  const {navigate} = useNavigation();
  const userId = useUserId();
  const [selectedId, setSelectedId] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const params = {chatId: chat.id};
  const visibleIds = isExpanded
    ? chat.memberIds
    : chat.memberIds.slice(0, COLLAPSED_MEMBER_COUNT);

  const renderRole = memberId => {
    const isAdmin = memberId === chat.adminId;
    return isAdmin || chat.pendingIds.includes(memberId) ? (
      <Badge
        text={isAdmin ? 'Admin' : 'Invited'}
        fill="primaryContainer"
        color="accent"
      />
    ) : null;
  };

  return (
    <>
      <Section>
        <ListItem
          icon="pencil-outline"
          title="Rename group"
          hasChevron
          onPress={() => navigate(ROUTES.RENAME_CHAT, params)}
        />
        <ListItem
          icon="account-plus-outline"
          title="Add people"
          hasChevron
          onPress={() => navigate(ROUTES.ADD_CHAT_MEMBERS, params)}
        />
        <ListItem
          icon="logout"
          title="Leave group"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      <Section title="Members" note="New members can’t read earlier messages.">
        {visibleIds.map(memberId => (
          <UserListItem
            key={memberId}
            userId={memberId}
            trailing={renderRole(memberId)}
            onPress={memberId === userId ? null : () => setSelectedId(memberId)}
          />
        ))}
        {visibleIds.length < chat.memberIds.length && (
          <ListItem
            icon="chevron-down"
            title={`Show all ${chat.memberIds.length} members`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Section>
      {selectedId && (
        <GroupMemberActions
          chat={chat}
          memberId={selectedId}
          onDismiss={() => setSelectedId(null)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Leave ${chat.title}?`}
        message="You’ll no longer see its messages. A member can add you again."
        confirmLabel="Leave"
        isPending={isLeaving}
        onConfirm={onLeave}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default GroupOptions;
