import fc from 'fast-check';
import {
  applyFloorAction,
  IDLE_FLOOR,
} from '../../../functions/src/domain/radio/floorState';

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'request',
      'heartbeat',
      'release',
      'expire',
      'revoke',
    ),
    userId: fc.constantFrom('alex', 'maya'),
    transmissionId: fc.constantFrom('first', 'second'),
    gapMs: fc.integer({min: 0, max: 3500}),
  }),
  {maxLength: 80, size: 'max'},
);

const assertForEveryStep = isValid =>
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      let floor = IDLE_FLOOR;
      let nowMs = 0;
      for (const step of steps) {
        nowMs += step.gapMs;
        const before = floor;
        floor = applyFloorAction(before, {...step, nowMs});
        expect(isValid({...step, nowMs, before, after: floor})).toBe(true);
      }
    }),
    {seed: 1, numRuns: 60},
  );

test('lets nobody but its holder change a valid lease', () => {
  assertForEveryStep(
    ({userId, nowMs, before, after}) =>
      after === before ||
      [null, userId].includes(before.holderId) ||
      nowMs - before.heartbeatAt > 3000 ||
      nowMs - before.startedAt > 60000,
  );
});

test('never leaves a lapsed lease in place', () => {
  assertForEveryStep(
    ({nowMs, after}) =>
      after.holderId === null || nowMs - after.heartbeatAt <= 3000,
  );
});

test('gives the floor to a new holder only on their request', () => {
  assertForEveryStep(
    ({action, userId, before, after}) =>
      [null, before.holderId].includes(after.holderId) ||
      (action === 'request' && after.holderId === userId),
  );
});

test('ignores a late release of the holder’s previous transmission', () => {
  const floor = {
    holderId: 'alex',
    transmissionId: 'second',
    startedAt: 0,
    heartbeatAt: 0,
  };
  const release = {
    action: 'release',
    userId: 'alex',
    transmissionId: 'first',
    nowMs: 1,
  };

  expect(applyFloorAction(floor, release)).toBe(floor);
});
