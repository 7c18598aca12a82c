import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
} from 'firebase/firestore';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToDocument, subscribeToQuery} from './common/listeners';

const MAX_STORY_ENTRY_COUNT = 300;

export const createStoryRepository = ({db, userId}) => {
  const getEntries = () => collection(db, 'users', userId, 'storyTimeline');
  return {
    subscribeToStoryEntries: observer =>
      subscribeToQuery(
        query(
          getEntries(),
          orderBy('createdAt', 'desc'),
          limit(MAX_STORY_ENTRY_COUNT),
        ),
        observer,
      ),

    subscribeToStory: (storyId, observer) =>
      subscribeToDocument(doc(db, 'stories', storyId), observer),

    markStorySeen: storyId =>
      awaitRequest(updateDoc(doc(getEntries(), storyId), {isSeen: true})),
  };
};
