import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useToday} from '../../hooks/chats/useToday';
import {spacing} from '../../theme/tokens';
import DataList from '../common/DataList';
import Skeleton from '../common/Skeleton';
import ChatListRow, {ROW_AVATAR_SIZE} from './ChatListRow';

const SCREEN_ROW_COUNT = 10;

/**
 * Shows either the requests or the accepted chats of a useChatList source. A page
 * holds both kinds, so it loads further pages until it has minItemCount.
 */
const ChatList = ({
  source,
  showsRequests = false,
  minItemCount = SCREEN_ROW_COUNT,
  ...props
}) => {
  const todayMs = useToday();
  const data = source.data?.filter(item => item.isRequest === showsRequests);

  useEffect(() => {
    if (data?.length < minItemCount) {
      source.loadMore();
    }
  });

  return (
    <DataList
      source={{
        ...source,
        data,
        isLoading: source.isLoading || source.isLoadingMore,
      }}
      // Each row reads a profile and unwraps a key, so few are rendered ahead.
      windowSize={3}
      maxToRenderPerBatch={4}
      renderItem={({item}) => <ChatListRow {...item} todayMs={todayMs} />}
      skeleton={
        <Skeleton avatarSize={ROW_AVATAR_SIZE} style={styles.skeleton} />
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: {gap: spacing.sm, paddingTop: spacing.xs},
});

export default ChatList;
