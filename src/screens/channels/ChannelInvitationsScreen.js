import {useCallback, useState} from 'react';
import InvitationCard from '../../components/channels/InvitationCard';
import SentRequestCard from '../../components/channels/SentRequestCard';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {
  useChannelInvitations,
  useSentJoinRequests,
} from '../../hooks/channels/useChannelAccess';
import {useMembershipOperation} from '../../hooks/channels/useMembershipOperation';
import {useSuppressNotifications} from '../../hooks/notifications/useSuppressNotifications';
import {ROUTES} from '../../navigation/routes';

// An invitation and a request for the same channel have the same id.
const getItemKey = ({id, inviterId}) => `${id}/${inviterId ?? 'request'}`;

const ChannelInvitationsScreen = ({navigation}) => {
  useSuppressNotifications('invitations');
  const invitations = useChannelInvitations();
  const {data: requests = []} = useSentJoinRequests();
  const [acceptedChannelId, setAcceptedChannelId] = useState(null);
  const [acceptInvitation, isAccepting] = useMembershipOperation(
    'acceptChannelInvitation',
    {
      onSuccess: ({channelId}) =>
        navigation.replace(ROUTES.CHANNEL, {channelId}),
    },
  );

  const handleAccept = useCallback(
    channelId => {
      if (!isAccepting) {
        setAcceptedChannelId(channelId);
        acceptInvitation({channelId});
      }
    },
    [acceptInvitation, isAccepting],
  );

  const renderItem = ({item}) =>
    item.inviterId ? (
      <InvitationCard
        invitation={item}
        isAccepting={isAccepting && item.channelId === acceptedChannelId}
        onAccept={handleAccept}
      />
    ) : (
      <SentRequestCard request={item} />
    );

  return (
    <Screen header={<ScreenHeader title="Invitations" />}>
      <DataList
        source={{...invitations, data: invitations.data?.concat(requests)}}
        cardHeight={200}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="email-open-outline"
            message="You have no invitations right now."
            actionLabel="Join with code"
            onAction={() => navigation.replace(ROUTES.JOIN_CHANNEL)}
          />
        }
      />
    </Screen>
  );
};

export default ChannelInvitationsScreen;
