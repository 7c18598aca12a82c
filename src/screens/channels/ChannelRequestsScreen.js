import ChannelFrame from '../../components/channels/ChannelFrame';
import JoinRequestCard from '../../components/channels/JoinRequestCard';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import {useJoinRequests} from '../../hooks/channels/useChannelAccess';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';
import {useSuppressNotifications} from '../../hooks/notifications/useSuppressNotifications';
import {ROUTES} from '../../navigation/routes';

const CARD_HEIGHT = 138;

const ChannelRequestsScreen = ({navigation, route}) => {
  const {channelId} = route.params;
  useSuppressNotifications(`channels/${channelId}/requests`);
  const source = useChannelWithRole(channelId);
  const requests = useJoinRequests(channelId, source.role);

  return (
    <ChannelFrame
      source={source}
      title="Requests to join"
      minimumRole="admin"
      cardHeight={CARD_HEIGHT}
      renderContent={() => (
        <DataList
          source={requests}
          cardHeight={CARD_HEIGHT}
          renderItem={({item}) => <JoinRequestCard request={item} />}
          emptyState={
            <EmptyState
              icon="account-check-outline"
              message="No one is waiting to join."
              actionLabel="Invite people"
              onAction={() =>
                navigation.navigate(ROUTES.CHANNEL_INVITE, {channelId})
              }
            />
          }
        />
      )}
    />
  );
};

export default ChannelRequestsScreen;
