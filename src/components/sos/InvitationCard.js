import {StyleSheet} from 'react-native';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import DecisionButtons from '../common/DecisionButtons';
import Section from '../common/Section';
import UserListItem from '../common/UserListItem';

const InvitationCard = ({invitation: {id: contactId, ownerId}}) => {
  const [acceptInvitation, isAccepting] = useOperation('acceptSosInvitation');
  const [declineInvitation, isDeclining] = useOperation('revokeSosConsent');
  return (
    <Section>
      <UserListItem userId={ownerId} />
      <AppText style={styles.message}>
        Asks you to be their SOS contact. You’d get their alerts and location.
      </AppText>
      <DecisionButtons
        acceptLabel="Accept"
        isAccepting={isAccepting}
        isDeclining={isDeclining}
        onAccept={() => acceptInvitation({contactId})}
        onDecline={() => declineInvitation({contactId})}
        style={styles.actions}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  message: {paddingHorizontal: spacing.lg},
  actions: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default InvitationCard;
