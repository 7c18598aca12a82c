import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUser} from '../../hooks/auth/useUser';
import {useOperation} from '../../hooks/common/useAction';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import {spacing} from '../../theme/tokens';
import {getBanDialogProps} from '../../utils/channels';
import Card from '../common/Card';
import DecisionButtons from '../common/DecisionButtons';
import IconButton from '../common/IconButton';
import UserListItem from '../common/UserListItem';
import OperationDialog from './OperationDialog';

const JoinRequestCard = ({request: {channelId, userId}}) => {
  const {displayName} = useUser(userId);
  const [approveRequest, isApproving] = useOperation('approveJoinRequest');
  const [declineRequest, isDeclining] = useOperation('declineJoinRequest');
  const [isConfirmingBan, setIsConfirmingBan] = useState(false);
  const input = {channelId, memberId: userId};

  return (
    <Card isPadded={false} style={styles.card}>
      <UserListItem
        userId={userId}
        onPress={useOpenProfile(userId)}
        action={
          <IconButton
            icon="cancel"
            label={`Ban ${displayName}`}
            color="secondaryText"
            onPress={() => setIsConfirmingBan(true)}
            style={styles.banButton}
          />
        }
      />
      <DecisionButtons
        acceptLabel="Approve"
        isAccepting={isApproving}
        isDeclining={isDeclining}
        onAccept={() => approveRequest(input)}
        onDecline={() => declineRequest(input)}
        style={styles.buttons}
      />
      {isConfirmingBan && (
        <OperationDialog
          {...getBanDialogProps(input, displayName)}
          onDismiss={() => setIsConfirmingBan(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.sm},
  banButton: {marginRight: -spacing.md},
  buttons: {padding: spacing.lg, paddingTop: spacing.xs},
});

export default memo(JoinRequestCard);
