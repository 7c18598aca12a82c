import {createCommunity} from '../../../dev/seed/communities.js';
import {
  MAX_SCHEDULE_AHEAD_MS,
  MAX_SCHEDULED_STREAM_COUNT,
  MAX_START_DELAY_MS,
  REMINDER_LEAD_MS,
} from '../../../functions/shared/live.js';
import {HOUR_MS, MINUTE_MS} from '../../../functions/shared/time.js';
import controller from '../../../functions/src/controllers/live.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {createStreamUser, scheduleStream} from '../../support/live.js';

const backend = createIsolatedBackend();
const {clock, context} = backend;
let host;

beforeEach(async () => {
  clock.setTime(Date.now());
  host = await createStreamUser(backend, {displayName: 'Priya', plan: 'plus'});
});

const readStream = ({streamId}) =>
  backend.readDocument(`liveStreams/${streamId}`);

const runScheduleAt = (name, timeMs) => {
  clock.setTime(timeMs);
  return controller.schedules[name].handler(context);
};

test('refuses to schedule on the free plan', async () => {
  const freeHost = await createStreamUser(backend);

  await expect(scheduleStream(freeHost)).rejects.toMatchObject({
    code: 'stream-schedule-needs-plus',
    details: {canUpgrade: true},
  });
});

test.each([
  ['follows', [1, 2]],
  ['precedes', [2, 1]],
])('keeps the edit that %s an earlier scheduling request', async (_, times) => {
  const input = await scheduleStream(host);

  for (const submittedAtMs of times) {
    await host.call('scheduleStream', {
      ...input,
      title: `Version ${submittedAtMs}`,
      submittedAtMs,
    });
  }

  expect((await readStream(input)).title).toBe('Version 2');
});

test('ignores a start time that is passed to startStream', async () => {
  const freeHost = await createStreamUser(backend);
  const streamId = createUniqueId();
  const scheduledAt = clock.now() + HOUR_MS;

  await freeHost.call('startStream', {
    streamId,
    details: {title: 'Later', audience: 'public', scheduledAt},
  });

  expect(await readStream({streamId})).toMatchObject({
    state: 'live',
    scheduledAt: null,
  });
});

test.each([
  [0, 'stream-time-past'],
  [MAX_SCHEDULE_AHEAD_MS + 1, 'stream-time-too-far'],
])('refuses a start in %i ms with %s', async (delayMs, code) => {
  const scheduledAt = clock.now() + delayMs;

  await expect(scheduleStream(host, {scheduledAt})).rejects.toMatchObject({
    code,
  });
});

test('refuses an edit to a past time', async () => {
  const input = await scheduleStream(host);

  const update = host.call('updateStream', {...input, scheduledAt: 1});

  await expect(update).rejects.toMatchObject({code: 'stream-time-past'});
});

test('limits the scheduled streams of a host', async () => {
  await Promise.all(
    Array.from({length: MAX_SCHEDULED_STREAM_COUNT}, () =>
      scheduleStream(host),
    ),
  );

  await expect(scheduleStream(host)).rejects.toMatchObject({
    code: 'stream-schedule-full',
  });
});

test('edits and starts a scheduled stream after a downgrade', async () => {
  const input = await scheduleStream(host);
  await backend.db.doc(`users/${host.userId}`).update({plan: 'free'});

  await host.call('updateStream', {...input, title: 'Encore'});
  await host.call('startStream', input);

  expect(await readStream(input)).toMatchObject({
    title: 'Encore',
    state: 'live',
  });
});

test.each(['scheduleStream', 'updateStream', 'cancelStream'])(
  'refuses %s once the stream is live',
  async name => {
    const input = await scheduleStream(host);
    await host.call('startStream', input);

    await expect(host.call(name, input)).rejects.toMatchObject({
      code: 'stream-not-scheduled',
    });
  },
);

test.each(['scheduleStream', 'updateStream', 'cancelStream', 'startStream'])(
  'refuses %s for the stream of another host',
  async name => {
    const input = await scheduleStream(host);
    const otherHost = await createStreamUser(backend, {plan: 'plus'});

    await expect(otherHost.call(name, input)).rejects.toMatchObject({
      code: 'not-allowed',
    });
  },
);

test('cancels a stream that its host never starts', async () => {
  const input = await scheduleStream(host);

  await runScheduleAt(
    'closeExpiredStreams',
    input.scheduledAt + MAX_START_DELAY_MS + 1,
  );

  expect((await readStream(input)).state).toBe('cancelled');
});

describe('reminders', () => {
  let follower;

  beforeEach(async () => {
    follower = await backend.createUser();
    await follower.call('followUser', {userId: host.userId});
  });

  const sendReminders = ({scheduledAt}, offsetMs = 0) =>
    runScheduleAt(
      'sendStreamReminders',
      scheduledAt - REMINDER_LEAD_MS + offsetMs,
    );

  const readReminders = async ({userId} = follower) =>
    (await backend.readCollection(`users/${userId}/notifications`)).filter(
      ({category}) => category === 'live',
    );

  test('are not sent earlier than 10 minutes before the start', async () => {
    await sendReminders(await scheduleStream(host), -1);

    expect(await readReminders()).toEqual([]);
  });

  test('are sent once, also by overlapping runs', async () => {
    const input = await scheduleStream(host);

    await Promise.all([sendReminders(input), sendReminders(input)]);

    expect(await readReminders()).toMatchObject([
      {title: 'Priya goes live in 10 min', link: `live/${input.streamId}`},
    ]);
  });

  test('follow an edit of the time and title', async () => {
    const input = await scheduleStream(host);
    const scheduledAt = input.scheduledAt + HOUR_MS;
    await host.call('updateStream', {...input, scheduledAt, title: 'Encore'});

    await sendReminders(input);
    await sendReminders({scheduledAt});

    expect(await readReminders()).toMatchObject([
      {title: 'Priya goes live in 10 min', body: 'Encore'},
    ]);
  });

  test('are not repeated after a small change of the time', async () => {
    const input = await scheduleStream(host);
    await sendReminders(input);
    const scheduledAt = input.scheduledAt - MINUTE_MS;
    await host.call('updateStream', {...input, scheduledAt});

    await sendReminders(input, MINUTE_MS);

    expect(await readReminders()).toHaveLength(1);
  });

  test.each(['cancelStream', 'startStream', 'updateStream'])(
    'stop after %s with the reminder off',
    async name => {
      const input = await scheduleStream(host);
      await host.call(name, {...input, reminder: false});

      await sendReminders(input);

      expect(await readReminders()).toEqual([]);
    },
  );

  describe.each([
    ['cancelled', 'cancelStream'],
    ['postponed', 'updateStream'],
  ])('of a %s stream', (_, name) => {
    const changeStream = input =>
      host.call(name, {...input, scheduledAt: input.scheduledAt + HOUR_MS});

    test('are retracted after they were sent', async () => {
      const input = await scheduleStream(host);
      await sendReminders(input);

      await changeStream(input);

      expect(await readReminders()).toEqual([]);
    });

    test('are retracted while they are being sent', async () => {
      const input = await scheduleStream(host);
      const send = async (userId, payload) => {
        if (userId === follower.userId) {
          await changeStream(input);
        }
        await context.push.send(userId, payload);
      };
      clock.setTime(input.scheduledAt - REMINDER_LEAD_MS);

      await controller.schedules.sendStreamReminders.handler({
        ...context,
        push: {...context.push, send},
      });

      expect((await readStream(input)).sentReminderId).not.toBeNull();
      expect(await readReminders()).toEqual([]);
    });
  });

  test('reach only the followers who are in the community', async () => {
    const member = await backend.createUser();
    const communityId = await createCommunity(host, {members: [member]});
    await member.call('followUser', {userId: host.userId});

    await sendReminders(
      await scheduleStream(host, {audience: 'community', communityId}),
    );

    expect(await readReminders(member)).toHaveLength(1);
    expect(await readReminders(follower)).toEqual([]);
  });
});
