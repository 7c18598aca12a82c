import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useMediaPicker} from '../../hooks/feed/usePublishing';
import {useStoryEntries} from '../../hooks/feed/useStories';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {groupStoryEntries} from '../../utils/storyGroups';
import Icon from '../common/Icon';
import Spinner from '../common/Spinner';
import StoryGroupButton from './StoryGroupButton';
import StoryRing from './StoryRing';

const StoryRow = () => {
  const navigation = useNavigation();
  const userId = useUserId();
  const storyEntries = useStoryEntries();
  const groups = useMemo(
    () => groupStoryEntries(storyEntries, userId),
    [storyEntries, userId],
  );
  const [pickMedia, isPicking] = useMediaPicker(media =>
    navigation.navigate(ROUTES.COMPOSE_STORY, {media}),
  );

  const handleOpen = ({entries}) =>
    navigation.navigate(ROUTES.STORY_VIEWER, {
      storyIds: groups.flatMap(group => group.entries.map(({id}) => id)),
      initialStoryId: (entries.find(({isSeen}) => !isSeen) ?? entries[0]).id,
    });

  return (
    <FlatList
      horizontal
      data={groups}
      renderItem={({item: group}) => (
        <StoryGroupButton
          group={group}
          isOwn={group.id === userId}
          onPress={() => handleOpen(group)}
        />
      )}
      ListHeaderComponent={
        <StoryRing
          variant="add"
          caption={groups[0]?.id === userId ? 'Add' : 'Your story'}
          label="Add to your story"
          onPress={() => pickMedia({types: ['image', 'video'], maxCount: 1})}>
          {isPicking ? (
            <Spinner />
          ) : (
            <Icon name="plus" size={28} color="secondaryText" />
          )}
        </StoryRing>
      }
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.md},
});

export default memo(StoryRow);
