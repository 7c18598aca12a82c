import {getAreaCell} from '../../../shared/liveAreas.js';
import {roundCoordinates} from '../../../shared/geo.js';
import {
  isStreamOpen,
  MAX_START_DELAY_MS,
  STREAM_HEARTBEAT_TIMEOUT_MS,
} from '../../../shared/live.js';
import {DAY_MS} from '../../../shared/time.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {forEachSnapshot} from '../common/documents.js';
import {authorizeDetails} from './audience.js';
import {
  assertStreamState,
  createInitialFields,
  getHeartbeatReference,
  getStreamReference,
  requireOwnStream,
} from './documents.js';

const RETENTION_MS = 30 * DAY_MS;

export const queryHostedStreams = ({db}, hostId, state) =>
  db
    .collection('liveStreams')
    .where('hostId', '==', hostId)
    .where('state', '==', state);

/** Fails with a conflict if stream has changed since it was read. */
export const commitClosure = (context, stream) => {
  const nowMs = context.clock.now();
  return getStreamReference(context, stream.id).update(
    {
      state: stream.state === 'live' ? 'ended' : 'cancelled',
      listingKey: null,
      remindAt: null,
      location: null,
      areaCell: null,
      viewerIds: [],
      endedAt: new Date(nowMs),
      expiresAt: new Date(nowMs + RETENTION_MS),
    },
    stream.precondition,
  );
};

/**
 * Ends a live stream or cancels a scheduled one. The heartbeat is deleted last,
 * so closeExpiredStreams completes an interrupted call.
 */
export const closeStream = async (context, streamId) => {
  const reference = getStreamReference(context, streamId);
  await retryOnConflict(async () => {
    const stream = await readWithPrecondition(reference);
    if (stream && isStreamOpen(stream)) {
      await commitClosure(context, stream);
    }
  });
  await context.db.recursiveDelete(reference.collection('streamMessages'));
  await context.db.recursiveDelete(reference.collection('streamBans'));
  await getHeartbeatReference(context, streamId).delete();
};

const getLocationFields = coordinates => {
  const location = coordinates && roundCoordinates(coordinates);
  return {location, areaCell: location && getAreaCell(location)};
};

const commitStart = async (context, userId, {streamId, details, location}) => {
  const now = new Date(context.clock.now());
  const reference = getStreamReference(context, streamId);
  const liveFields = {...getLocationFields(location), state: 'live'};
  const batch = context.db
    .batch()
    .set(getHeartbeatReference(context, streamId), {heartbeatAt: now});

  if (details && !(await reference.get()).exists) {
    batch.create(reference, {
      ...createInitialFields(userId, now.getTime()),
      ...(await authorizeDetails(context, userId, details)),
      ...liveFields,
      startsAt: now,
    });
  } else {
    const stream = await requireOwnStream(context, userId, streamId);
    const isScheduled = stream.state === 'scheduled';
    if (!isScheduled) {
      assertStreamState(stream, 'live');
    }
    await authorizeDetails(context, userId, stream);
    batch.update(
      reference,
      {...liveFields, remindAt: null, ...(isScheduled && {startsAt: now})},
      stream.precondition,
    );
  }
  await batch.commit();
};

/** Starts a new or scheduled stream, or resumes one, and ends any other. */
export const startStream = async (context, userId, input) => {
  await retryOnConflict(() => commitStart(context, userId, input));
  await forEachSnapshot(
    queryHostedStreams(context, userId, 'live'),
    ({id}) => id !== input.streamId && closeStream(context, id),
  );
};

export const endStream = async (context, userId, {streamId}) => {
  const stream = await requireOwnStream(context, userId, streamId);
  if (stream.state === 'live') {
    await closeStream(context, streamId);
  }
};

/** Closes streams whose host stopped sending heartbeats or never started. */
export const closeExpiredStreams = async context => {
  const {db, clock} = context;
  const getCutoff = timeoutMs => new Date(clock.now() - timeoutMs);
  const queries = [
    db
      .collection('streamHeartbeats')
      .where('heartbeatAt', '<', getCutoff(STREAM_HEARTBEAT_TIMEOUT_MS)),
    db
      .collection('liveStreams')
      .where('state', '==', 'scheduled')
      .where('startsAt', '<', getCutoff(MAX_START_DELAY_MS)),
  ];
  for (const query of queries) {
    await forEachSnapshot(query, ({id}) => closeStream(context, id));
  }
};
