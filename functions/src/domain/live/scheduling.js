import {DomainError} from '../../../shared/errors.js';
import {
  MAX_SCHEDULE_AHEAD_MS,
  MAX_SCHEDULED_STREAM_COUNT,
  REMINDER_LEAD_MS,
} from '../../../shared/live.js';
import {PLAN_LIMITS} from '../../../shared/plans.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {createIfAbsent} from '../common/documents.js';
import {isStaleSubmission} from '../common/resubmission.js';
import {requireUser} from '../common/users.js';
import {authorizeDetails} from './audience.js';
import {
  assertStreamState,
  createInitialFields,
  getStreamReference,
  requireOwnStream,
} from './documents.js';
import {commitClosure, queryHostedStreams} from './lifecycle.js';
import {retractReminder} from './reminders.js';

const assertScheduleTime = (scheduledAt, nowMs) => {
  if (scheduledAt <= nowMs) {
    throw new DomainError(
      'stream-time-past',
      `scheduledAt ${scheduledAt} is not after nowMs ${nowMs}`,
    );
  }
  if (scheduledAt - nowMs > MAX_SCHEDULE_AHEAD_MS) {
    throw new DomainError(
      'stream-time-too-far',
      `scheduledAt ${scheduledAt} is over ${MAX_SCHEDULE_AHEAD_MS} ms ahead`,
    );
  }
};

const assertCanSchedule = async (context, userId, streamId) => {
  const {plan} = await requireUser(context, userId);
  if (!PLAN_LIMITS[plan].canScheduleStreams) {
    throw new DomainError(
      'stream-schedule-needs-plus',
      `plan "${plan}" cannot schedule streams`,
      {canUpgrade: true},
    );
  }
  const {docs} = await queryHostedStreams(context, userId, 'scheduled')
    .limit(MAX_SCHEDULED_STREAM_COUNT)
    .get();
  const otherCount = docs.filter(({id}) => id !== streamId).length;
  if (otherCount >= MAX_SCHEDULED_STREAM_COUNT) {
    throw new DomainError(
      'stream-schedule-full',
      `userId "${userId}" already has ${otherCount} scheduled streams`,
    );
  }
};

/** A second reminder is sent only for a start that was postponed beyond it. */
const getScheduleFields = ({scheduledAt, reminder, sentReminderId}, nowMs) => {
  const remindAtMs = scheduledAt - REMINDER_LEAD_MS;
  const needsReminder = reminder && (!sentReminderId || remindAtMs > nowMs);
  return {
    scheduledAt: new Date(scheduledAt),
    startsAt: new Date(scheduledAt),
    reminder,
    remindAt: needsReminder ? new Date(remindAtMs) : null,
  };
};

const applyUpdate = async (context, stream, input) => {
  const nowMs = context.clock.now();
  assertStreamState(stream, 'scheduled');
  if (input.scheduledAt !== stream.scheduledAt) {
    assertScheduleTime(input.scheduledAt, nowMs);
  }
  await getStreamReference(context, stream.id).update(
    {
      ...(await authorizeDetails(context, stream.hostId, input)),
      ...getScheduleFields({...stream, ...input}, nowMs),
      submittedAtMs: input.submittedAtMs,
    },
    stream.precondition,
  );
  if (input.scheduledAt - nowMs > REMINDER_LEAD_MS) {
    await retractReminder(context, stream);
  }
};

export const scheduleStream = async (context, userId, input) => {
  const {streamId, submittedAtMs} = input;
  const nowMs = context.clock.now();
  await assertCanSchedule(context, userId, streamId);
  assertScheduleTime(input.scheduledAt, nowMs);
  const isCreated = await createIfAbsent(
    getStreamReference(context, streamId),
    {
      ...createInitialFields(userId, nowMs),
      ...(await authorizeDetails(context, userId, input)),
      ...getScheduleFields(input, nowMs),
      submittedAtMs,
      state: 'scheduled',
    },
  );
  if (!isCreated) {
    // A delayed request must not undo an edit that followed its timeout.
    await retryOnConflict(async () => {
      const stream = await requireOwnStream(context, userId, streamId);
      if (!isStaleSubmission(input, stream)) {
        await applyUpdate(context, stream, input);
      }
    });
  }
};

/** Does not check the plan, so a scheduled stream outlasts a downgrade. */
export const updateStream = (context, userId, input) =>
  retryOnConflict(async () => {
    const stream = await requireOwnStream(context, userId, input.streamId);
    await applyUpdate(context, stream, input);
  });

export const cancelStream = (context, userId, {streamId}) =>
  retryOnConflict(async () => {
    const stream = await requireOwnStream(context, userId, streamId);
    if (stream.state !== 'cancelled') {
      assertStreamState(stream, 'scheduled');
      await commitClosure(context, stream);
    }
    await retractReminder(context, stream);
  });
