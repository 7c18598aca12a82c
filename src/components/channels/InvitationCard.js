import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import DecisionButtons from '../common/DecisionButtons';
import UserAvatar from '../common/UserAvatar';
import ChannelCard from './ChannelCard';

const InvitationCard = ({invitation, isAccepting, onAccept}) => {
  const {channel, channelId, inviterId} = invitation;
  const {displayName, handle} = useUser(inviterId);
  const [declineInvitation, isDeclining] = useOperation(
    'declineChannelInvitation',
  );
  return (
    <ChannelCard channel={channel}>
      <View style={styles.inviter}>
        <UserAvatar userId={inviterId} size={32} />
        <AppText variant="metadata" style={styles.text}>
          {handle && `Invited by ${displayName} (@${handle})`}
        </AppText>
      </View>
      <DecisionButtons
        acceptLabel="Accept"
        isAccepting={isAccepting}
        isDeclining={isDeclining}
        onAccept={() => onAccept(channelId)}
        onDecline={() => declineInvitation({channelId})}
      />
    </ChannelCard>
  );
};

const styles = StyleSheet.create({
  inviter: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});

export default memo(InvitationCard);
