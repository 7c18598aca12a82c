import ChannelBanItem from '../../components/channels/ChannelBanItem';
import ChannelFrame from '../../components/channels/ChannelFrame';
import DataList from '../../components/common/DataList';
import EmptyState from '../../components/common/EmptyState';
import {useChannelBans} from '../../hooks/channels/useChannelAccess';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';

const ChannelBansScreen = ({route}) => {
  const {channelId} = route.params;
  const source = useChannelWithRole(channelId);
  const bans = useChannelBans(channelId, source.role);

  return (
    <ChannelFrame
      source={source}
      title="Banned people"
      minimumRole="admin"
      renderContent={() => (
        <DataList
          source={bans}
          renderItem={({item}) => <ChannelBanItem ban={item} />}
          emptyState={
            <EmptyState
              icon="shield-check-outline"
              message="No one is banned. To ban someone, tap their name in the member list."
            />
          }
        />
      )}
    />
  );
};

export default ChannelBansScreen;
