import {deleteMatches, forEachSnapshot} from '../common/documents.js';
import {closeStream} from './lifecycle.js';
import {leaveStream} from './viewers.js';

export const deleteUserData = async (context, userId) => {
  const {db} = context;
  const streams = db.collection('liveStreams');
  await forEachSnapshot(streams.where('hostId', '==', userId), async stream => {
    await closeStream(context, stream.id);
    await stream.ref.delete();
  });
  await forEachSnapshot(
    streams.where('viewerIds', 'array-contains', userId),
    ({id}) => leaveStream(context, userId, {streamId: id}),
  );
  await deleteMatches(
    db.collectionGroup('streamMessages').where('authorId', '==', userId),
  );
  await deleteMatches(
    db.collectionGroup('streamBans').where('userId', '==', userId),
  );
};
