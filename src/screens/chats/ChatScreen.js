import {StyleSheet} from 'react-native';
import ChatHeader from '../../components/chats/ChatHeader';
import ChatLoader from '../../components/chats/ChatLoader';
import ChatThread from '../../components/chats/ChatThread';
import VerificationBanner from '../../components/chats/VerificationBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';

const ChatScreen = ({route}) => (
  <ChatLoader params={route.params}>
    {chat => (
      <Screen header={<ChatHeader chat={chat} />} hasOfflineBanner={false}>
        <OfflineBanner style={styles.offlineBanner} />
        <VerificationBanner chat={chat} />
        <ChatThread chat={chat} />
      </Screen>
    )}
  </ChatLoader>
);

const styles = StyleSheet.create({
  // Messages scroll up to the edge of the banner.
  offlineBanner: {marginBottom: 0},
});

export default ChatScreen;
