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

export const createStoryRepository = ({db, userId}) => {
  const getEntries = () => collection(db, 'users', userId, 'storyTimeline');
  return {
    subscribeToStoryEntries: (entryCount, observer) =>
      subscribeToQuery(
        query(getEntries(), orderBy('createdAt', 'desc'), limit(entryCount)),
        observer,
      ),

    subscribeToStory: (storyId, observer) =>
      subscribeToDocument(doc(db, 'stories', storyId), observer),

    markStorySeen: storyId =>
      awaitRequest(updateDoc(doc(getEntries(), storyId), {isSeen: true})),
  };
};
