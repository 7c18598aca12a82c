import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import FeedSummaryCard from '../../components/feed/FeedSummaryCard';
import PostList from '../../components/feed/PostList';
import StoryRow from '../../components/feed/StoryRow';
import {useUserId} from '../../hooks/auth/useUser';
import {useStatusFeed} from '../../hooks/feed/useStatusFeed';
import {ROUTES} from '../../navigation/routes';
import {radii, spacing} from '../../theme/tokens';

const StatusFeedScreen = () => {
  const navigation = useNavigation();
  const userId = useUserId();
  const listRef = useRef(null);
  const {source, summary, hasNewPosts, showNewPosts} = useStatusFeed(listRef);
  useScrollToTop(listRef);

  return (
    <>
      <PostList
        ref={listRef}
        source={source}
        destination={{scope: 'status'}}
        isPostUnread={({id, authorId, createdAt}) =>
          (authorId !== userId && createdAt > summary?.feedSeenAt) ||
          summary?.latePostIds.includes(id) === true
        }
        header={
          <>
            <StoryRow />
            {summary?.postCount > 0 && <FeedSummaryCard summary={summary} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="account-heart-outline"
            message="Follow people to see their posts here."
            actionLabel="Find people to follow"
            onAction={() => navigation.navigate(ROUTES.PEOPLE_SEARCH)}
          />
        }
      />
      {hasNewPosts && (
        <Button
          label="New posts"
          icon="arrow-up"
          isCompact
          onPress={showNewPosts}
          style={styles.newPostsButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  newPostsButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.full,
  },
});

export default StatusFeedScreen;
