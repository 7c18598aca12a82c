import {isDeepStrictEqual} from 'node:util';
import {isCallOpen} from '../../../shared/calls.js';
import {DomainError} from '../../../shared/errors.js';
import {DAY_MS} from '../../../shared/time.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {appendCallEntry} from '../chats/callEntries.js';
import {readDocument} from '../common/documents.js';
import {applyTimeouts} from './transitions.js';

export const getCallReference = ({db}, callId) => db.doc(`calls/${callId}`);

/** Names the one open call of a chat, and exists until it is finalized. */
export const getCallLockReference = ({db}, chatId) =>
  db.doc(`callLocks/${chatId}`);

const convertToDate = timeMs => (timeMs === null ? null : new Date(timeMs));

export const serializeCall = ({id, ...call}) => ({
  ...call,
  startedAt: convertToDate(call.startedAt),
  answeredAt: convertToDate(call.answeredAt),
  endedAt: convertToDate(call.endedAt),
  expiresAt: convertToDate(call.endedAt && call.endedAt + DAY_MS),
});

const sendMissedCallNotifications = async ({db, push}, call) => {
  const caller = await readDocument(db.doc(`users/${call.callerId}`));
  if (!caller) {
    return;
  }
  // The `calls` category rings, so a missed call belongs to its chat.
  const payload = {
    id: `missed-call-${call.id}`,
    category: 'chats',
    senderId: caller.id,
    title: caller.displayName,
    body: `Missed ${call.isGroup ? 'group ' : ''}${call.kind} call`,
    link: `chats/${call.chatId}`,
  };
  await Promise.all(call.missedIds.map(userId => push.send(userId, payload)));
};

/** Deletes the lock last, so that closeExpiredCalls repeats an interrupted run. */
const finalizeCall = (context, call) =>
  retryOnConflict(async () => {
    const lockReference = getCallLockReference(context, call.chatId);
    const lock = await readWithPrecondition(lockReference);
    if (lock?.callId !== call.id) {
      return;
    }
    await Promise.all([
      appendCallEntry(context, {
        chatId: call.chatId,
        callId: call.id,
        callerId: call.callerId,
        kind: call.kind,
        outcome: call.state,
        durationMs: call.endedAt - (call.answeredAt ?? call.endedAt),
      }),
      sendMissedCallNotifications(context, call),
    ]);
    await lockReference.delete(lock.precondition);
  });

/**
 * Applies the timeouts and then applyTransition(call, nowMs) by compare-and-set,
 * and returns the resulting call.
 */
export const updateCall = async (
  context,
  callId,
  applyTransition = call => call,
) => {
  const reference = getCallReference(context, callId);
  const updatedCall = await retryOnConflict(async () => {
    const stored = await readWithPrecondition(reference);
    if (!stored) {
      throw new DomainError('not-found', `callId "${callId}" does not exist`);
    }
    const {precondition, ...call} = stored;
    const nowMs = context.clock.now();
    const nextCall = await applyTransition(applyTimeouts(call, nowMs), nowMs);
    if (isDeepStrictEqual(nextCall, call)) {
      return call;
    }
    const revisedCall = {...nextCall, revision: call.revision + 1};
    await reference.update(serializeCall(revisedCall), precondition);
    return revisedCall;
  });
  if (!isCallOpen(updatedCall)) {
    await finalizeCall(context, updatedCall);
  }
  return updatedCall;
};
