import {randomBytes} from 'node:crypto';
import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {tryCommitBatch} from '../common/batches.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {appendCompareAndSet, appendPrecondition} from './compareAndSet.js';
import {applyFloorAction, IDLE_FLOOR} from './floorState.js';

/**
 * lock decides who holds the floor, and has no listeners for a grant to wait for.
 * Members listen to its copy, published. An idle floor has neither document.
 */
const getReferences = (db, {channelId, userId, transmissionId}) => ({
  lock: db.doc(`channels/${channelId}/locks/floor`),
  published: db.doc(`channels/${channelId}/state/floor`),
  grant: db.doc(`channels/${channelId}/grants/${transmissionId}`),
  member: db.doc(`channels/${channelId}/members/${userId}`),
  listener: db.doc(`channels/${channelId}/listeners/${userId}`),
});

const getFloorFields = floor => ({
  ...floor,
  startedAt: new Date(floor.startedAt),
  heartbeatAt: new Date(floor.heartbeatAt),
});

/** createClip requires this record of a granted request. */
const getGrantFields = floor => ({
  speakerId: floor.holderId,
  startedAt: new Date(floor.startedAt),
});

/**
 * Grants an idle floor to an online member in one commit, without a read. Their
 * first heartbeat publishes it. Returns the floor, or null if it was not granted.
 */
const tryGrantIdleFloor = async ({db, clock}, request) => {
  const {lock, grant, listener} = getReferences(db, request);
  const floor = applyFloorAction(IDLE_FLOOR, {...request, nowMs: clock.now()});
  const batch = db
    .batch()
    .create(lock, getFloorFields(floor))
    .set(grant, getGrantFields(floor));
  // A removal deletes this document in the same commit as the member's.
  appendPrecondition(batch, listener, {exists: true});
  return (await tryCommitBatch(batch)) ? floor : null;
};

/** Stores and publishes floor. Throws if the lock changed after lockSnapshot. */
const writeFloor = (db, request, floor, lockSnapshot) => {
  const {published, grant} = getReferences(db, request);
  const batch = db.batch();
  if (floor === IDLE_FLOOR) {
    appendCompareAndSet(batch, lockSnapshot, null).delete(published);
  } else {
    const fields = getFloorFields(floor);
    appendCompareAndSet(batch, lockSnapshot, fields).set(published, fields);
  }
  if (request.action === 'request') {
    batch.set(grant, getGrantFields(floor));
  }
  return batch.commit();
};

/** Returns the floor after request. Throws if the lock changes meanwhile. */
const applyToStoredFloor = async ({db, clock}, request) => {
  const {action, channelId, userId} = request;
  const {lock, published, member} = getReferences(db, request);
  const [lockSnapshot, publishedSnapshot, memberSnapshot] = await db.getAll(
    lock,
    published,
    member,
  );
  if (!memberSnapshot.exists && action !== 'revoke') {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not a member of channelId "${channelId}"`,
    );
  }
  // An earlier version stored only the published floor.
  const storedFloor =
    convertTimestamps(lockSnapshot.data() ?? publishedSnapshot.data()) ??
    IDLE_FLOOR;
  const floor = applyFloorAction(storedFloor, {...request, nowMs: clock.now()});
  if (floor !== storedFloor) {
    await writeFloor(db, request, floor, lockSnapshot);
  }
  return floor;
};

/**
 * Applies an action by compare-and-set, and decides again after a conflict. A
 * transaction's lock wait under contention would outlast the lease. The action
 * `revoke` is for a removed member, and the callable's schema excludes it.
 */
export const updateFloor = async (context, userId, input) => {
  const {action, transmissionId = randomBytes(12).toString('hex')} = input;
  const request = {...input, userId, transmissionId};
  const floor =
    (action === 'request' && (await tryGrantIdleFloor(context, request))) ||
    (await retryOnConflict(() => applyToStoredFloor(context, request)));
  return floor.holderId === userId && floor.transmissionId === transmissionId
    ? {isGranted: true, transmissionId}
    : {isGranted: false, holderId: floor.holderId};
};
