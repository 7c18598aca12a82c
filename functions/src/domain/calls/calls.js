import {isCallOpen} from '../../../shared/calls.js';
import {DomainError} from '../../../shared/errors.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {requireCallees} from '../chats/callEntries.js';
import {requireChat} from '../chats/chatDocuments.js';
import {openDirectChat} from '../chats/directChats.js';
import {forEachSnapshot, readDocument} from '../common/documents.js';
import {assertNotBlocked} from '../common/users.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {
  getCallLockReference,
  getCallReference,
  serializeCall,
  updateCall,
} from './callDocuments.js';
import {
  addParticipant,
  createCancelledCall,
  createRingingCall,
  recordBusy,
  recordDecline,
  recordHeartbeat,
  removeMembers,
  removeParticipants,
} from './transitions.js';

const updateCallAsMember = (context, userId, callId, applyTransition) =>
  updateCall(context, callId, (call, nowMs) => {
    if (!call.memberIds.includes(userId)) {
      throw new DomainError(
        'not-allowed',
        `userId "${userId}" is not a member of callId "${callId}"`,
      );
    }
    return applyTransition(call, nowMs);
  });

/** Returns the open call of chatId with userId in it, or null if there is none. */
const joinOpenCall = async (context, userId, chatId) => {
  const lock = await readDocument(getCallLockReference(context, chatId));
  if (!lock) {
    return null;
  }
  const call = await updateCall(context, lock.callId, (openCall, nowMs) =>
    addParticipant(openCall, userId, nowMs),
  );
  return isCallOpen(call) ? call : null;
};

const createCall = async (context, callId, details) => {
  const call = createRingingCall(details, context.clock.now());
  await context.db
    .batch()
    .create(getCallLockReference(context, call.chatId), {callId})
    .create(getCallReference(context, callId), serializeCall(call))
    .commit();
  return {...call, id: callId};
};

/** Records a participant's heartbeat, and removes users who left the chat. */
export const refreshCall = (context, userId, {callId}) =>
  updateCallAsMember(context, userId, callId, async (call, nowMs) => {
    const chat = await readDocument(context.db.doc(`chats/${call.chatId}`));
    const formerIds = call.memberIds.filter(
      id => !chat?.memberIds.includes(id),
    );
    return recordHeartbeat(
      removeMembers(call, formerIds, nowMs),
      userId,
      nowMs,
    );
  });

/**
 * Returns a new call with callId, or joins the chat's open call. Two users who
 * dial each other at once are therefore connected.
 */
export const startCall = async (context, userId, input) => {
  const {callId, kind} = input;
  const {chatId} = input.chatId
    ? input
    : await openDirectChat(context, userId, input);
  const [{chat, calleeIds}] = await Promise.all([
    requireCallees(context, userId, chatId),
    requireActiveUser(context, userId),
  ]);

  return retryOnConflict(async () => {
    const isReplay = (await getCallReference(context, callId).get()).exists;
    if (isReplay) {
      return refreshCall(context, userId, {callId});
    }
    return (
      (await joinOpenCall(context, userId, chatId)) ??
      createCall(context, callId, {chat, kind, callerId: userId, calleeIds})
    );
  });
};

export const answerCall = (context, userId, {callId}) =>
  updateCallAsMember(context, userId, callId, async (call, nowMs) => {
    await Promise.all([
      requireChat(context, userId, call.chatId),
      !call.isGroup && assertNotBlocked(context, userId, call.callerId),
    ]);
    return addParticipant(call, userId, nowMs);
  });

export const declineCall = (context, userId, {callId, isBusy}) =>
  updateCallAsMember(context, userId, callId, (call, nowMs) =>
    (isBusy ? recordBusy : recordDecline)(call, userId, nowMs),
  );

export const leaveCall = (context, userId, {callId}) =>
  updateCallAsMember(context, userId, callId, (call, nowMs) =>
    removeParticipants(call, [userId], nowMs),
  );

/**
 * Reverts a startCall whose result the caller does not know. If that request is
 * still pending, it finds callId closed and rings nobody.
 */
export const cancelCall = (context, userId, {callId, chatId, kind}) =>
  retryOnConflict(async () => {
    const reference = getCallReference(context, callId);
    if ((await reference.get()).exists) {
      return leaveCall(context, userId, {callId});
    }
    const details = {chatId, kind, callerId: userId};
    const call = createCancelledCall(details, context.clock.now());
    await reference.create(serializeCall(call));
    return {...call, id: callId};
  });

/** Closes the calls that no phone is left to close. */
export const closeExpiredCalls = context =>
  forEachSnapshot(context.db.collection('callLocks'), lock =>
    updateCall(context, lock.get('callId')),
  );

/** A group call that continues loses the user, and expires a day after its end. */
export const deleteUserData = (context, userId) =>
  forEachSnapshot(
    context.db.collection('calls').where('memberIds', 'array-contains', userId),
    async snapshot => {
      const call = await updateCall(context, snapshot.id, (current, nowMs) =>
        removeMembers(current, [userId], nowMs),
      );
      if (!isCallOpen(call)) {
        await snapshot.ref.delete();
      }
    },
  );
