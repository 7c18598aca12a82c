import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {getStoryMedia} from '../../../functions/shared/feed';
import {useUserId} from '../../hooks/auth/useUser';
import {useMediaConcealment} from '../../hooks/feed/useMediaConcealment';
import {useViewedStory} from '../../hooks/feed/useStories';
import {radii, spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';
import {isTransientError} from '../../utils/errors';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ToastAnchor from '../common/ToastAnchor';
import AuthorLink from './AuthorLink';
import ConcealedMedia from './ConcealedMedia';
import ContentMenuButton from './ContentMenuButton';
import MediaStatus from './MediaStatus';
import StoryPlayer from './StoryPlayer';
import StoryProgress from './StoryProgress';
import StoryTapAreas from './StoryTapAreas';

/** One story. authorEntries holds the entries of all stories by its author. */
const StoryPage = ({entry, authorEntries, onNext, onPrevious, onClose}) => {
  const {data: story, isLoading, error, retry} = useViewedStory(entry);
  const concealment = useMediaConcealment({
    isOwn: entry.authorId === useUserId(),
  });
  const [progress] = useState(() => new Animated.Value(0));
  const [isPaused, setIsPaused] = useState(false);
  const item = story && getStoryMedia(story);
  const reason = item && concealment.getReason(item);

  const renderMedia = () => {
    if (isLoading) {
      return <MediaStatus />;
    }
    if (!story) {
      return error && isTransientError(error) ? (
        <MediaStatus message={getErrorMessage(error)} onRetry={retry} />
      ) : (
        <MediaStatus message="This story is no longer available." />
      );
    }
    return reason ? (
      <ConcealedMedia
        item={item}
        reason={reason}
        onReveal={() => concealment.revealItem(item)}
      />
    ) : (
      <StoryPlayer
        item={item}
        progress={progress}
        isPaused={isPaused}
        onEnd={onNext}
      />
    );
  };

  return (
    <>
      <ToastAnchor>
        <StoryProgress
          storyCount={authorEntries.length}
          currentIndex={authorEntries.indexOf(entry)}
          progress={progress}
        />
        <View style={styles.header}>
          <AuthorLink content={entry} detailText="" isOnMedia />
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume story' : 'Pause story'}
            color="onFill"
            onPress={() => setIsPaused(!isPaused)}
          />
          <ContentMenuButton
            targetType="story"
            content={entry}
            color="onFill"
            onOpenChange={setIsPaused}
          />
          <IconButton
            icon="close"
            label="Close stories"
            color="onFill"
            onPress={onClose}
          />
        </View>
      </ToastAnchor>
      <View style={styles.media}>
        {renderMedia()}
        {reason ? (
          <Button
            label="Skip"
            variant="onFill"
            isCompact
            onPress={onNext}
            style={styles.skipButton}
          />
        ) : (
          <StoryTapAreas
            onPrevious={onPrevious}
            onNext={onNext}
            onHoldChange={setIsPaused}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  media: {flex: 1, borderRadius: radii.card, overflow: 'hidden'},
  skipButton: {
    position: 'absolute',
    bottom: spacing.xl,
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
  },
});

export default StoryPage;
