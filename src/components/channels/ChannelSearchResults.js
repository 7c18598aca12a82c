import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUserId} from '../../hooks/auth/useUser';
import {useJoinedChannels} from '../../hooks/channels/useChannels';
import {useChannelSearch} from '../../hooks/channels/useChannelSearch';
import {useInviteSharing} from '../../hooks/channels/useInviteSharing';
import {ROUTES} from '../../navigation/routes';
import ActionSheet from '../common/ActionSheet';
import DataList from '../common/DataList';
import EmptyState from '../common/EmptyState';
import ChannelSearchResult from './ChannelSearchResult';

const ChannelSearchResults = ({searchText, onOpen}) => {
  const navigation = useNavigation();
  const search = useChannelSearch(searchText);
  const {data: joinedChannels = []} = useJoinedChannels();
  const [selectedChannel, setSelectedChannel] = useState(null);
  const {shareInvite} = useInviteSharing(selectedChannel);
  const isOwner = useUserId() === selectedChannel?.ownerId;

  const handleReport = () =>
    navigation.navigate(ROUTES.REPORT, {
      targetType: 'channel',
      targetId: selectedChannel.id,
    });

  return (
    <>
      <DataList
        source={search}
        keyboardDismissMode="on-drag"
        renderItem={({item}) => (
          <ChannelSearchResult
            channel={item}
            isJoined={joinedChannels.some(({id}) => id === item.id)}
            onOpen={onOpen}
            onSelect={setSelectedChannel}
          />
        )}
        emptyState={
          <EmptyState
            icon="magnify"
            message="No public channel matches that."
            actionLabel="Create a channel"
            onAction={() => navigation.navigate(ROUTES.CREATE_CHANNEL)}
          />
        }
      />
      <ActionSheet
        isVisible={selectedChannel !== null}
        title={selectedChannel?.name}
        onDismiss={() => setSelectedChannel(null)}
        actions={[
          {
            icon: 'share-variant-outline',
            title: 'Share channel',
            onPress: shareInvite,
          },
          !isOwner && {
            icon: 'flag-outline',
            title: 'Report channel',
            isDestructive: true,
            onPress: handleReport,
          },
        ]}
      />
    </>
  );
};

export default ChannelSearchResults;
