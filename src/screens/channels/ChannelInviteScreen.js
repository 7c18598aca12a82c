import {useState} from 'react';
import {canInvite, hasRole} from '../../../functions/shared/channels';
import ChannelFrame from '../../components/channels/ChannelFrame';
import InviteCodeCard from '../../components/channels/InviteCodeCard';
import OperationDialog from '../../components/channels/OperationDialog';
import Button from '../../components/common/Button';
import ListItem from '../../components/common/ListItem';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import {useChannelWithRole} from '../../hooks/channels/useChannelWithRole';
import {ROUTES} from '../../navigation/routes';

const ChannelInviteScreen = ({navigation, route}) => {
  const {channelId} = route.params;
  const source = useChannelWithRole(channelId);
  const {channel, role} = source;
  const [isConfirmingRotation, setIsConfirmingRotation] = useState(false);

  const renderContent = () => (
    <ScrollContent>
      <InviteCodeCard channel={channel} />
      {canInvite(role, channel.type) && (
        <Section>
          <ListItem
            icon="at"
            title="Invite by handle"
            hasChevron
            onPress={() =>
              navigation.navigate(ROUTES.INVITE_MEMBER, {channelId})
            }
          />
          {hasRole(role, 'admin') && channel.type !== 'public' && (
            <ListItem
              icon="refresh"
              title="Get a new code"
              onPress={() => setIsConfirmingRotation(true)}
            />
          )}
        </Section>
      )}
      {isConfirmingRotation && (
        <OperationDialog
          operationName="rotateInviteCode"
          input={{channelId}}
          title="Replace the code?"
          message="The current code and link stop working. Everyone who has joined stays in the channel."
          confirmLabel="Replace code"
          onDismiss={() => setIsConfirmingRotation(false)}
        />
      )}
    </ScrollContent>
  );

  return (
    <ChannelFrame
      source={source}
      title="Invite people"
      cardHeight={176}
      footer={<Button label="Done" onPress={navigation.goBack} />}
      renderContent={renderContent}
    />
  );
};

export default ChannelInviteScreen;
