import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChannelFrame from '../../components/channels/ChannelFrame';
import ChannelMemberItem from '../../components/channels/ChannelMemberItem';
import ChannelMemberSheet from '../../components/channels/ChannelMemberSheet';
import Banner from '../../components/common/Banner';
import DataList from '../../components/common/DataList';
import IconButton from '../../components/common/IconButton';
import {useUserId} from '../../hooks/auth/useUser';
import {useJoinRequests} from '../../hooks/channels/useChannelAccess';
import {useChannelMembers} from '../../hooks/channels/useChannelMembers';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatCount} from '../../utils/format';

const ChannelMembersScreen = ({navigation, route}) => {
  const {channelId} = route.params;
  const userId = useUserId();
  const source = useChannelWithRole(channelId);
  const {channel, role} = source;
  const members = useChannelMembers(channelId);
  const requestCount = useJoinRequests(channelId, role).data?.length;
  const [selectedMember, setSelectedMember] = useState(null);

  const requestsBanner = requestCount ? (
    <Banner
      icon="account-clock-outline"
      message={`${formatCount(requestCount, 'person', 'people')} asked to join.`}
      actionLabel="Review"
      onAction={() => navigation.navigate(ROUTES.CHANNEL_REQUESTS, {channelId})}
      style={styles.banner}
    />
  ) : null;

  const renderContent = () => (
    <>
      <DataList
        source={members}
        ListHeaderComponent={requestsBanner}
        renderItem={({item}) => (
          <ChannelMemberItem
            member={item}
            isCurrentUser={item.userId === userId}
            onSelect={setSelectedMember}
          />
        )}
      />
      <ChannelMemberSheet
        channel={channel}
        role={role}
        member={selectedMember}
        onDismiss={() => setSelectedMember(null)}
      />
    </>
  );

  return (
    <ChannelFrame
      source={source}
      title={channel ? formatCount(channel.memberCount, 'member') : 'Members'}
      headerAction={
        <IconButton
          icon="account-plus-outline"
          label="Invite people"
          onPress={() =>
            navigation.navigate(ROUTES.CHANNEL_INVITE, {channelId})
          }
        />
      }
      renderContent={renderContent}
    />
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});

export default ChannelMembersScreen;
