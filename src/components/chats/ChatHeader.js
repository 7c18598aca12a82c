import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useBlockedUserIds} from '../../hooks/auth/useBlockedUserIds';
import {useUserId} from '../../hooks/auth/useUser';
import {useChatProfile} from '../../hooks/chats/useChat';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {isChatRequest} from '../../utils/chatThread';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';
import ChatAvatar from './ChatAvatar';

const ChatHeader = ({chat}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {title, subtitle, peer} = useChatProfile(chat);
  const isRequest = isChatRequest(chat, useUserId());
  const isPeerBlocked = useBlockedUserIds().has(peer?.id);
  const canCall = !isRequest && !isPeerBlocked && !chat.deletedMemberId;
  const chatId = chat.id;
  const startCall = kind => navigation.navigate(ROUTES.CALL, {chatId, kind});

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leading={<ChatAvatar chat={chat} size={40} />}
        pressLabel={`Chat details, ${title}`}
        onPress={() => navigation.navigate(ROUTES.CHAT_DETAILS, {chatId})}>
        {canCall && (
          <>
            <IconButton
              icon="phone-outline"
              label="Audio call"
              onPress={() => startCall('audio')}
            />
            <IconButton
              icon="video-outline"
              label="Video call"
              onPress={() => startCall('video')}
            />
          </>
        )}
      </ScreenHeader>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {
      paddingBottom: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.outline,
    },
  });

export default ChatHeader;
