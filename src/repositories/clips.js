import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {MAX_CLIP_COUNT} from '../../functions/shared/radio';
import {awaitRequest} from './common/firebaseErrors';
import {subscribeToQuery} from './common/listeners';
import {fetchDocument} from './common/reads';

export const createClipRepository = ({db, userId}) => {
  const getCursorReference = channelId =>
    doc(db, 'channels', channelId, 'cursors', userId);

  const subscribeToClipsAfter = (channelId, afterMs, observer) =>
    subscribeToQuery(
      query(
        collection(db, 'channels', channelId, 'voiceClips'),
        where('createdAt', '>', new Date(afterMs)),
        orderBy('createdAt', 'desc'),
        limit(MAX_CLIP_COUNT),
      ),
      observer,
    );

  // The session listens to this document, so reading it sends no request.
  const fetchJoinTime = async channelId => {
    const list = await fetchDocument(doc(db, 'channelLists', userId));
    return list?.entries.find(entry => entry.channelId === channelId)?.joinedAt;
  };

  const fetchCursor = async channelId =>
    (await fetchDocument(getCursorReference(channelId)))?.heardThroughAt ??
    (await fetchJoinTime(channelId)) ??
    0;

  return {
    /** Emits the latest clips, newest first. */
    subscribeToClips: (channelId, observer) =>
      subscribeToClipsAfter(channelId, 0, observer),

    /** Like subscribeToClips, for those after the user's stored cursor. */
    subscribeToNewClips: (channelId, observer) => {
      let unsubscribe = null;
      let isClosed = false;
      fetchCursor(channelId).then(
        cursorMs => {
          unsubscribe = isClosed
            ? null
            : subscribeToClipsAfter(channelId, cursorMs, observer);
        },
        error => !isClosed && observer.onError(error),
      );
      return () => {
        isClosed = true;
        unsubscribe?.();
      };
    },

    writeCursor: (channelId, heardThroughMs) =>
      awaitRequest(
        setDoc(getCursorReference(channelId), {
          heardThroughAt: new Date(heardThroughMs),
        }),
      ),
  };
};
