import {FieldValue} from 'firebase-admin/firestore';
import {DomainError} from '../../../shared/errors.js';
import {
  MAX_VIEWER_COUNT,
  STREAM_HEARTBEAT_TIMEOUT_MS,
} from '../../../shared/live.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {deleteMatches, readDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {assertCanWatch, canWatchStream} from './audience.js';
import {
  assertStreamState,
  getBanReference,
  getHeartbeatReference,
  getStreamReference,
  requireOwnStream,
  requireStream,
} from './documents.js';
import {closeStream} from './lifecycle.js';

const getRemovalFields = viewerIds => ({
  viewerIds: FieldValue.arrayRemove(...viewerIds),
});

/** Ends the stream first if the host's heartbeat has expired. */
const requireLiveStream = async (context, streamId) => {
  const [stream, heartbeat] = await Promise.all([
    requireStream(context, streamId),
    readDocument(getHeartbeatReference(context, streamId)),
  ]);
  const isExpired =
    heartbeat !== null &&
    context.clock.now() - heartbeat.heartbeatAt > STREAM_HEARTBEAT_TIMEOUT_MS;
  if (isExpired) {
    await closeStream(context, streamId);
  }
  assertStreamState(isExpired ? {...stream, state: 'ended'} : stream, 'live');
  return stream;
};

/** Idempotent. A viewer without a connection repeats it to detect the end. */
export const joinStream = (context, userId, {streamId}) =>
  retryOnConflict(async () => {
    const stream = await requireLiveStream(context, streamId);
    const [ban] = await Promise.all([
      readDocument(getBanReference(context, streamId, userId)),
      requireUser(context, userId),
      assertCanWatch(context, userId, stream),
    ]);
    if (ban) {
      throw new DomainError(
        'stream-viewer-removed',
        `userId "${userId}" was removed from streamId "${streamId}"`,
      );
    }
    if (userId === stream.hostId || stream.viewerIds.includes(userId)) {
      return;
    }
    if (stream.viewerIds.length >= MAX_VIEWER_COUNT) {
      throw new DomainError(
        'stream-full',
        `streamId "${streamId}" already has ${MAX_VIEWER_COUNT} viewers`,
      );
    }
    await getStreamReference(context, streamId).update(
      {viewerIds: [...stream.viewerIds, userId]},
      stream.precondition,
    );
  });

export const leaveStream = async (context, userId, {streamId}) => {
  const {viewerIds} = await requireStream(context, streamId);
  if (viewerIds.includes(userId)) {
    await getStreamReference(context, streamId).update(
      getRemovalFields([userId]),
    );
  }
};

/** Removes viewerId and their chat messages for the rest of the stream. */
export const removeStreamViewer = async (
  context,
  userId,
  {streamId, viewerId},
) => {
  const reference = getStreamReference(context, streamId);
  assertStreamState(await requireOwnStream(context, userId, streamId), 'live');
  await context.db
    .batch()
    .set(getBanReference(context, streamId, viewerId), {userId: viewerId})
    .update(reference, {
      ...getRemovalFields([viewerId]),
      // Fails the precondition of a joinStream that has already read the ban,
      // even if viewerIds is unchanged.
      banRevision: FieldValue.increment(1),
    })
    .commit();
  await deleteMatches(
    reference.collection('streamMessages').where('authorId', '==', viewerId),
  );
};

/** Also removes viewers who are disconnected or no longer in the audience. */
export const sendStreamHeartbeat = async (
  context,
  userId,
  {streamId, disconnectedViewerIds},
) => {
  const stream = await requireOwnStream(context, userId, streamId);
  assertStreamState(stream, 'live');
  await getHeartbeatReference(context, streamId).set({
    heartbeatAt: new Date(context.clock.now()),
  });
  const permissions = await Promise.all(
    stream.viewerIds.map(viewerId => canWatchStream(context, viewerId, stream)),
  );
  const removedIds = stream.viewerIds.filter(
    (viewerId, index) =>
      !permissions[index] || disconnectedViewerIds.includes(viewerId),
  );
  if (removedIds.length > 0) {
    await getStreamReference(context, streamId).update(
      getRemovalFields(removedIds),
    );
  }
};
