import {randomBytes} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {tryCommitBatch} from '../common/batches.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {applyFloorAction, IDLE_FLOOR} from './floorState.js';

const getFloorReference = (db, channelId) =>
  db.doc(`channels/${channelId}/state/floor`);

/**
 * Returns a batch that stores floor, unless the document differs from snapshot.
 * An idle floor has no document. A granted request also records the grant, which
 * createClip requires.
 */
const createFloorBatch = (db, {action, channelId}, floor, snapshot) => {
  const reference = getFloorReference(db, channelId);
  const precondition = {lastUpdateTime: snapshot.updateTime};
  const batch = db.batch();
  if (floor === IDLE_FLOOR) {
    return batch.delete(reference, precondition);
  }
  const startedAt = new Date(floor.startedAt);
  const heartbeatAt = new Date(floor.heartbeatAt);
  const fields = {...floor, startedAt, heartbeatAt};
  if (action === 'request') {
    batch.set(db.doc(`channels/${channelId}/grants/${floor.transmissionId}`), {
      speakerId: floor.holderId,
      startedAt,
    });
  }
  return snapshot.exists
    ? batch.update(reference, fields, precondition)
    : batch.create(reference, fields);
};

/**
 * Grants an idle floor to an online member in one commit, without a read.
 * Returns the floor, or null if either precondition fails.
 */
const tryGrantIdleFloor = async ({db, clock}, request) => {
  const {channelId, userId} = request;
  const floor = applyFloorAction(IDLE_FLOOR, {...request, nowMs: clock.now()});
  const batch = createFloorBatch(db, request, floor, {exists: false});
  // Changes nothing, but fails without this document, which only a member has.
  batch.update(db.doc(`channels/${channelId}/listeners/${userId}`), {
    absentField: FieldValue.delete(),
  });
  return (await tryCommitBatch(batch)) ? floor : null;
};

/** Returns the floor after request. Throws if the floor changes meanwhile. */
const applyToStoredFloor = async ({db, clock}, request) => {
  const {action, channelId, userId} = request;
  const [snapshot, memberSnapshot] = await db.getAll(
    getFloorReference(db, channelId),
    db.doc(`channels/${channelId}/members/${userId}`),
  );
  if (!memberSnapshot.exists && action !== 'revoke') {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not a member of channelId "${channelId}"`,
    );
  }
  const storedFloor = convertTimestamps(snapshot.data()) ?? IDLE_FLOOR;
  const floor = applyFloorAction(storedFloor, {...request, nowMs: clock.now()});
  if (floor !== storedFloor) {
    await createFloorBatch(db, request, floor, snapshot).commit();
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
