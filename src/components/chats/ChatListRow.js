import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useChatProfile} from '../../hooks/chats/useChat';
import {useChatPreview} from '../../hooks/chats/useChatPreview';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {formatChatTime} from '../../utils/chatLabels';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ChatAvatar from './ChatAvatar';
import SummaryLine from './SummaryLine';
import UnreadCountBadge from './UnreadCountBadge';

export const ROW_AVATAR_SIZE = 52;

const ChatListRow = ({chat, readAt, isUnread, isMuted, todayMs}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {title} = useChatProfile(chat);
  const {timeMs, isFailed, ...summary} = useChatPreview(chat);
  const summaryColor = isUnread ? 'text' : 'secondaryText';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(ROUTES.CHAT, {chatId: chat.id})}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <ChatAvatar chat={chat} size={ROW_AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {isMuted && (
            <View accessible role="img" aria-label="Muted">
              <Icon name="bell-off-outline" size={16} color="secondaryText" />
            </View>
          )}
          <AppText
            variant="metadata"
            color={isUnread ? 'accent' : 'secondaryText'}>
            {timeMs ? formatChatTime(timeMs, todayMs) : ''}
          </AppText>
        </View>
        <View style={styles.line}>
          <SummaryLine
            {...summary}
            color={isFailed ? 'dangerText' : summaryColor}
          />
          {isUnread && (
            <UnreadCountBadge
              chatId={chat.id}
              readAt={readAt}
              isMuted={isMuted}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: {backgroundColor: colors.surfaceVariant},
    lines: {flex: 1, gap: 2},
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    title: {flex: 1},
  });

export default memo(ChatListRow);
