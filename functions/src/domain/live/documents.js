import {DomainError} from '../../../shared/errors.js';
import {readWithPrecondition} from '../common/compareAndSet.js';

export const getStreamReference = ({db}, streamId) =>
  db.doc(`liveStreams/${streamId}`);

/** Separate from the stream, so that a heartbeat notifies no listener. */
export const getHeartbeatReference = ({db}, streamId) =>
  db.doc(`streamHeartbeats/${streamId}`);

export const getBanReference = ({db}, streamId, userId) =>
  db.doc(`liveStreams/${streamId}/streamBans/${userId}`);

/** Returns the stream with the precondition for a compare-and-set. */
export const requireStream = async (context, streamId) => {
  const stream = await readWithPrecondition(
    getStreamReference(context, streamId),
  );
  if (!stream) {
    throw new DomainError('not-found', `streamId "${streamId}" does not exist`);
  }
  return stream;
};

export const requireOwnStream = async (context, userId, streamId) => {
  const stream = await requireStream(context, streamId);
  if (stream.hostId !== userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not the host of streamId "${streamId}"`,
    );
  }
  return stream;
};

/** Throws `stream-not-live` or `stream-not-scheduled`. */
export const assertStreamState = (stream, expectedState) => {
  if (stream.state !== expectedState) {
    throw new DomainError(
      `stream-not-${expectedState}`,
      `streamId "${stream.id}" has state "${stream.state}"`,
    );
  }
};

export const createInitialFields = (hostId, nowMs) => ({
  hostId,
  scheduledAt: null,
  reminder: false,
  remindAt: null,
  sentReminderId: null,
  location: null,
  areaCell: null,
  viewerIds: [],
  isChatEnabled: true,
  createdAt: new Date(nowMs),
});
