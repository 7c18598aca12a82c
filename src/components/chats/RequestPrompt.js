import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useChatProfile, useLeaveGroup} from '../../hooks/chats/useChat';
import {useOperation} from '../../hooks/common/useAction';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import BlockUserDialog from '../moderation/BlockUserDialog';

const RequestPrompt = ({chat}) => {
  const navigation = useNavigation();
  const {peer} = useChatProfile(chat);
  const {inviterId} = chat.members[useUserId()];
  const sender = useUser(peer?.id ?? inviterId);
  const senderName = getFirstName(sender.displayName);
  const [isBlocking, setIsBlocking] = useState(false);
  const [acceptChat, isAccepting] = useOperation('acceptChat');
  const [leaveGroup] = useLeaveGroup();

  const handleLeave = () => {
    leaveGroup(chat.id);
    navigation.goBack();
  };

  const handleReport = () =>
    navigation.navigate(ROUTES.REPORT, {
      targetType: 'user',
      targetId: sender.id,
    });

  const buttonProps = {
    variant: 'dangerText',
    isCompact: true,
    style: styles.button,
  };

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" isCentered>
        {peer
          ? `Let ${senderName} message and call you?`
          : `${senderName} added you to this group`}
      </AppText>
      <AppText variant="metadata" color="secondaryText" isCentered>
        They won’t know you’ve seen this until you accept.
      </AppText>
      <Button
        label="Accept"
        isCompact
        isLoading={isAccepting}
        onPress={() => acceptChat({chatId: chat.id})}
        style={styles.acceptButton}
      />
      <View style={styles.buttons}>
        {!peer && (
          <Button {...buttonProps} label="Leave" onPress={handleLeave} />
        )}
        <Button
          {...buttonProps}
          label="Block"
          onPress={() => setIsBlocking(true)}
        />
        <Button {...buttonProps} label="Report" onPress={handleReport} />
      </View>
      <BlockUserDialog
        userId={sender.id}
        isVisible={isBlocking}
        onDismiss={() => setIsBlocking(false)}
        onBlocked={peer ? undefined : handleLeave}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  acceptButton: {marginTop: spacing.sm},
  buttons: {flexDirection: 'row'},
  button: {flex: 1, paddingHorizontal: 0},
});

export default RequestPrompt;
