import {randomBytes} from 'node:crypto';
import {convertTimestamps} from '../../../shared/documents.js';
import {DomainError} from '../../../shared/errors.js';
import {commitIfUnchanged} from './compareAndSet.js';
import {applyFloorAction, IDLE_FLOOR} from './floorState.js';

const MAX_ATTEMPT_COUNT = 8;

const convertToDate = timeMs => (timeMs === null ? null : new Date(timeMs));

/** A granted request also records the grant, which createClip requires. */
const writeFloor = ({db}, snapshot, floor, {action, channelId}) => {
  const batch = db.batch();
  const startedAt = convertToDate(floor.startedAt);
  if (action === 'request') {
    batch.set(db.doc(`channels/${channelId}/grants/${floor.transmissionId}`), {
      speakerId: floor.holderId,
      startedAt,
    });
  }
  return commitIfUnchanged(batch, snapshot, {
    ...floor,
    startedAt,
    heartbeatAt: convertToDate(floor.heartbeatAt),
  });
};

/**
 * Applies an action by compare-and-set, and decides again after a conflict. A
 * transaction's lock wait under contention would outlast the lease. The action
 * `revoke` is for a removed member, and the callable's schema excludes it.
 */
export const updateFloor = async (context, userId, input) => {
  const {db, clock} = context;
  const {action, channelId} = input;
  const {transmissionId = randomBytes(12).toString('hex')} = input;

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const [snapshot, memberSnapshot] = await db.getAll(
      db.doc(`channels/${channelId}/state/floor`),
      db.doc(`channels/${channelId}/members/${userId}`),
    );
    if (!memberSnapshot.exists && action !== 'revoke') {
      throw new DomainError(
        'not-allowed',
        `userId "${userId}" is not a member of channelId "${channelId}"`,
      );
    }
    const storedFloor = convertTimestamps(snapshot.data()) ?? IDLE_FLOOR;
    const floor = applyFloorAction(storedFloor, {
      action,
      userId,
      transmissionId,
      nowMs: clock.now(),
    });
    if (
      floor === storedFloor ||
      (await writeFloor(context, snapshot, floor, input))
    ) {
      return floor.holderId === userId &&
        floor.transmissionId === transmissionId
        ? {isGranted: true, transmissionId}
        : {isGranted: false, holderId: floor.holderId};
    }
  }
  throw new DomainError(
    'unavailable',
    `The floor of channelId "${channelId}" changed during ${MAX_ATTEMPT_COUNT} attempts`,
  );
};
