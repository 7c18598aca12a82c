import {StyleSheet, View} from 'react-native';
import {useOperation} from '../../hooks/common/useAction';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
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
      <View style={styles.actions}>
        <Button
          label="Decline"
          variant="secondary"
          isCompact
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={() => declineInvitation({contactId})}
          style={styles.action}
        />
        <Button
          label="Accept"
          isCompact
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={() => acceptInvitation({contactId})}
          style={styles.action}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  message: {paddingHorizontal: spacing.lg},
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {flex: 1},
});

export default InvitationCard;
