import ChannelFrame from '../../components/channels/ChannelFrame';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Spinner from '../../components/common/Spinner';
import UserSearchList from '../../components/common/UserSearchList';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';
import {useInviteUsers} from '../../hooks/channels/useInviteUsers';
import {useRecentPeerIds} from '../../hooks/chats/useRecentPeerIds';

const INDICATORS_BY_STATUS = {
  idle: (
    <AppText variant="label" color="accent">
      Invite
    </AppText>
  ),
  pending: <Spinner label="Inviting" />,
  invited: <Badge text="Invited" icon="check" fill="success" />,
};

const InviteMemberScreen = ({route}) => {
  const {channelId} = route.params;
  const {inviteUser, getStatus} = useInviteUsers(channelId);
  const recentPeerIds = useRecentPeerIds();
  return (
    <ChannelFrame
      source={useChannelWithRole(channelId)}
      title="Invite by handle"
      renderContent={() => (
        <UserSearchList
          suggestedUserIds={recentPeerIds}
          onSelect={user => inviteUser(user.id)}
          renderTrailing={user => INDICATORS_BY_STATUS[getStatus(user.id)]}
        />
      )}
    />
  );
};

export default InviteMemberScreen;
