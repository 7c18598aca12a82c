import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import ChatList from '../../components/chats/ChatList';
import RestoreBanner from '../../components/chats/RestoreBanner';
import Avatar from '../../components/common/Avatar';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import ListItem from '../../components/common/ListItem';
import {useChatList} from '../../hooks/chats/useChatList';
import {
  useAreChatsLocked,
  useRecoveryPrompt,
} from '../../hooks/chats/useRecovery';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const ChatsScreen = () => {
  const navigation = useNavigation();
  const source = useChatList();
  const isLocked = useAreChatsLocked();
  const recoveryPrompt = useRecoveryPrompt();
  const requestCount = source.data?.filter(item => item.isRequest).length;

  const header = (
    <>
      {isLocked && <RestoreBanner style={styles.banner} />}
      {recoveryPrompt.isVisible && (
        <Banner
          icon="key-outline"
          message="Save your recovery code to keep your chats."
          actionLabel="Save"
          onAction={() => navigation.navigate(ROUTES.RECOVERY_CODE)}
          onDismiss={recoveryPrompt.dismissPrompt}
          style={styles.banner}
        />
      )}
      {requestCount > 0 && (
        <ListItem
          leading={
            <Avatar
              icon="message-question-outline"
              size={52}
              style={styles.avatar}
            />
          }
          title="Message requests"
          subtitle={`${requestCount} waiting for your answer`}
          hasChevron
          onPress={() =>
            navigation.navigate(ROUTES.CHAT_REQUESTS, {requestCount})
          }
        />
      )}
    </>
  );

  return (
    <ChatList
      source={source}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          icon="message-text-lock-outline"
          title="No chats yet"
          message="Find someone by their handle. Only you and they can read what you send."
          actionLabel="Start a chat"
          onAction={() => navigation.navigate(ROUTES.NEW_CHAT)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  avatar: {marginVertical: spacing.xs},
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});

export default ChatsScreen;
