import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import StoryPage from '../../components/feed/StoryPage';
import ViewerFrame from '../../components/feed/ViewerFrame';
import {useStorySequence} from '../../hooks/feed/useStorySequence';

/** The route has `{storyIds, initialStoryId}`. */
const StoryViewerScreen = ({navigation, route}) => {
  const {entry, authorEntries, showNext, showPrevious} = useStorySequence(
    route.params,
  );
  const shouldClose = useIsFocused() && !entry;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return (
    <ViewerFrame>
      {entry && (
        <StoryPage
          key={entry.id}
          entry={entry}
          authorEntries={authorEntries}
          onNext={showNext}
          onPrevious={showPrevious}
          onClose={navigation.goBack}
        />
      )}
    </ViewerFrame>
  );
};

export default StoryViewerScreen;
