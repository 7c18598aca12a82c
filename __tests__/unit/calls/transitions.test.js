import fc from 'fast-check';
import {
  isCallOpen,
  MAX_CALL_PARTICIPANT_COUNT,
} from '../../../functions/shared/calls';
import * as transitions from '../../../functions/src/domain/calls/transitions';

const USER_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

const TRANSITIONS = [
  (call, userId, nowMs) =>
    call.participantIds.length < MAX_CALL_PARTICIPANT_COUNT
      ? transitions.addParticipant(call, userId, nowMs)
      : call,
  (call, userId, nowMs) =>
    transitions.removeParticipants(call, [userId], nowMs),
  transitions.recordBusy,
  transitions.recordDecline,
  transitions.recordHeartbeat,
];

const stepsArbitrary = fc.array(
  fc.record({
    applyTransition: fc.constantFrom(...TRANSITIONS),
    userId: fc.constantFrom(...USER_IDS),
    delayMs: fc.nat(10000),
  }),
  {minLength: 20, maxLength: 40},
);

/** Calls checkStep(call, previousCall) after each of many random transitions. */
const checkHistories = checkStep =>
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const [callerId, ...calleeIds] = USER_IDS;
      const chat = {id: 'chat', kind: 'group'};
      let nowMs = 1;
      let call = transitions.createRingingCall(
        {chat, callerId, calleeIds},
        nowMs,
      );
      for (const {applyTransition, userId, delayMs} of steps) {
        const previousCall = call;
        nowMs += delayMs;
        call = transitions.applyTimeouts(call, nowMs);
        call = applyTransition(call, userId, nowMs);
        checkStep(call, previousCall);
      }
    }),
    {seed: 1},
  );

test('a closed call never changes', () => {
  checkHistories((call, previousCall) => {
    if (!isCallOpen(previousCall)) {
      expect(call).toEqual(previousCall);
    }
  });
});

test('a call is open exactly while two users take part or ring', () => {
  checkHistories(call => {
    const userCount = call.participantIds.length + call.ringingIds.length;
    expect(isCallOpen(call) ? userCount >= 2 : userCount === 0).toBe(true);
  });
});

test('a user is at most one of participating, ringing and missed', () => {
  checkHistories(({participantIds, ringingIds, missedIds}) => {
    const userIds = [...participantIds, ...ringingIds, ...missedIds];
    expect(new Set(userIds).size).toBe(userIds.length);
  });
});
