import {useState} from 'react';
import {hasRole} from '../../../functions/shared/channels';
import ChannelDetailsForm from '../../components/channels/ChannelDetailsForm';
import ChannelFrame from '../../components/channels/ChannelFrame';
import ChannelPeopleSection from '../../components/channels/ChannelPeopleSection';
import OperationDialog from '../../components/channels/OperationDialog';
import ListItem from '../../components/common/ListItem';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';
import {ROUTES} from '../../navigation/routes';

const getLeaveMessage = ({memberCount}, role) => {
  if (memberCount === 1) {
    return 'You’re the only member, so the channel and its voice clips will be deleted.';
  }
  return role === 'owner'
    ? 'The admin who joined first becomes the owner. With no admins, the member who joined first does.'
    : 'You’ll stop hearing this channel, and can’t replay its voice clips.';
};

const ChannelSettingsScreen = ({navigation, route}) => {
  const {channelId} = route.params;
  const source = useChannelWithRole(channelId);
  const {channel, role} = source;
  const [dialogProps, setDialogProps] = useState(null);

  const handleLeave = () =>
    setDialogProps({
      operationName: 'leaveChannel',
      title: `Leave “${channel.name}”?`,
      message: getLeaveMessage(channel, role),
      confirmLabel: 'Leave',
    });

  const handleDelete = () =>
    setDialogProps({
      operationName: 'deleteChannel',
      title: `Delete “${channel.name}”?`,
      message:
        'The channel and its voice clips are deleted for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
    });

  const handleReport = () =>
    navigation.navigate(ROUTES.REPORT, {
      targetType: 'channel',
      targetId: channelId,
    });

  const renderContent = () => (
    <ScrollContent>
      {hasRole(role, 'admin') && <ChannelDetailsForm channel={channel} />}
      <ChannelPeopleSection channel={channel} role={role} />
      <Section>
        <ListItem
          icon="logout"
          title="Leave channel"
          isDestructive
          onPress={handleLeave}
        />
        {role === 'owner' ? (
          <ListItem
            icon="delete-outline"
            title="Delete channel"
            isDestructive
            onPress={handleDelete}
          />
        ) : (
          <ListItem
            icon="flag-outline"
            title="Report channel"
            isDestructive
            onPress={handleReport}
          />
        )}
      </Section>
    </ScrollContent>
  );

  // The dialog is outside the frame, whose content unmounts with the membership.
  return (
    <>
      <ChannelFrame
        source={source}
        title="Channel settings"
        cardHeight={122}
        renderContent={renderContent}
      />
      {dialogProps && (
        <OperationDialog
          {...dialogProps}
          input={{channelId}}
          onSuccess={navigation.popToTop}
          onDismiss={() => setDialogProps(null)}
        />
      )}
    </>
  );
};

export default ChannelSettingsScreen;
