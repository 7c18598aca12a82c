import {StyleSheet, View} from 'react-native';
import {useChatProfile} from '../../hooks/chats/useChat';
import {useChatMute} from '../../hooks/chats/useChatMute';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Section from '../common/Section';
import SwitchListItem from '../common/SwitchListItem';
import ChatAvatar from './ChatAvatar';

const ChatOverview = ({chat}) => {
  const {title, subtitle} = useChatProfile(chat);
  const {isMuted, setMuted} = useChatMute(chat.id);
  return (
    <>
      <View style={styles.profile}>
        <ChatAvatar chat={chat} size={88} />
        <AppText variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText">{subtitle}</AppText>
      </View>
      <Section>
        <SwitchListItem
          icon="bell-off-outline"
          title="Mute notifications"
          value={isMuted}
          onChange={setMuted}
        />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  profile: {alignItems: 'center', gap: spacing.xs},
  title: {marginTop: spacing.sm, fontSize: 22, lineHeight: 28},
});

export default ChatOverview;
