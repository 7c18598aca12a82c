import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../functions/shared/calls.js';
import controller from '../../../functions/src/controllers/calls.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {createCallChat, dialChat} from '../../support/calls.js';

const backend = createIsolatedBackend();
const {clock, context} = backend;

beforeEach(() => clock.setTime(Date.now()));

const readNotifications = ({userId}) =>
  backend.readCollection(`users/${userId}/notifications`);

const closeExpiredCalls = () =>
  controller.schedules.closeExpiredCalls.handler(context);

const createRingingCall = async userCount => {
  const {chatId, users} = await createCallChat(backend, {userCount});
  const {id: callId} = await dialChat(users[0], chatId);
  return {
    chatId,
    callId,
    users,
    caller: users[0],
    callee: users[1],
    readCall: () => backend.readDocument(`calls/${callId}`),
    readEntry: () =>
      backend.readDocument(`chats/${chatId}/messages/call-${callId}`),
  };
};

const createActiveCall = async (userCount, participantCount = userCount) => {
  const call = await createRingingCall(userCount);
  for (const user of call.users.slice(1, participantCount)) {
    await user.call('answerCall', {callId: call.callId});
  }
  return call;
};

describe('cancelling', () => {
  const createDialer = async () => {
    const {chatId, users} = await createCallChat(backend);
    const input = {callId: createUniqueId(), chatId, kind: 'audio'};
    return {
      runOperation: name => users[0].call(name, input),
      dialAgain: () => dialChat(users[0], chatId),
      readCall: () => backend.readDocument(`calls/${input.callId}`),
    };
  };
  const CLOSED_CALL = {state: 'missed', ringingIds: []};

  test.each([
    ['startCall', 'cancelCall'],
    ['cancelCall', 'startCall'],
  ])('rings nobody after %s and then %s', async (firstName, secondName) => {
    const {runOperation, readCall} = await createDialer();

    await runOperation(firstName);
    await runOperation(secondName);

    expect(await readCall()).toMatchObject(CLOSED_CALL);
  });

  test('rings nobody after a concurrent startCall and cancelCall', async () => {
    const {runOperation, readCall} = await createDialer();

    await Promise.all(['startCall', 'cancelCall'].map(runOperation));

    expect(await readCall()).toMatchObject(CLOSED_CALL);
  });

  test('rings for the next call in the chat', async () => {
    const {runOperation, dialAgain} = await createDialer();
    await runOperation('cancelCall');

    expect(await dialAgain()).toMatchObject({state: 'ringing'});
  });
});

describe('starting', () => {
  test('connects two users who dial each other at once', async () => {
    const {chatId, users} = await createCallChat(backend);

    const calls = await Promise.all(users.map(user => dialChat(user, chatId)));

    expect(calls[0].id).toBe(calls[1].id);
    expect(calls.map(({state}) => state).sort()).toEqual(['active', 'ringing']);
  });

  test('does not ring again for a replay after the hang-up', async () => {
    const {caller, callId, chatId} = await createRingingCall();
    await caller.call('leaveCall', {callId});

    const call = await caller.call('startCall', {
      callId,
      chatId,
      kind: 'audio',
    });

    expect(call).toMatchObject({state: 'missed', ringingIds: []});
  });

  test('returns the same call to a participant who dials after a restart', async () => {
    const {callee, callId, chatId} = await createActiveCall(2);

    const call = await dialChat(callee, chatId);

    expect(call).toMatchObject({id: callId, state: 'active'});
  });

  test('refuses an answer after a block', async () => {
    const {caller, callee, callId} = await createRingingCall();
    await caller.call('blockUser', {userId: callee.userId});

    await expect(callee.call('answerCall', {callId})).rejects.toMatchObject({
      code: 'user-unreachable',
    });
  });

  test('refuses to ring a stranger', async () => {
    const [caller, {userId}] = await Promise.all([
      backend.createUser(),
      backend.createUser(),
    ]);
    const input = {callId: createUniqueId(), userId, kind: 'audio'};

    await expect(caller.call('startCall', input)).rejects.toMatchObject({
      code: 'chat-not-accepted',
    });
  });

  test('refuses a blocked caller', async () => {
    const {chatId, users} = await createCallChat(backend);
    await users[1].call('blockUser', {userId: users[0].userId});

    await expect(dialChat(users[0], chatId)).rejects.toMatchObject({
      code: 'user-unreachable',
    });
  });

  test.each(Object.keys(controller.operations))(
    'refuses %s from an outsider',
    async name => {
      const {callId, chatId} = await createRingingCall();
      const outsider = await backend.createUser();
      const input = {callId, chatId, kind: 'audio', isBusy: false};

      await expect(outsider.call(name, input)).rejects.toMatchObject({
        code: 'not-allowed',
      });
    },
  );
});

describe('ending', () => {
  test('adds the duration of an answered call to the thread', async () => {
    const {callee, callId, readEntry} = await createActiveCall(2);
    clock.advance(12000);

    await callee.call('leaveCall', {callId});

    expect((await readEntry()).call).toEqual({
      kind: 'audio',
      outcome: 'ended',
      durationMs: 12000,
    });
  });

  test.each([
    [false, 'declined', []],
    [true, 'missed', ['Missed audio call']],
  ])(
    'records a decline with isBusy %s as %s',
    async (isBusy, state, bodies) => {
      const {callee, callId, readEntry} = await createRingingCall();

      const call = await callee.call('declineCall', {callId, isBusy});

      expect(call).toMatchObject({state, isBusy});
      expect((await readEntry()).call.outcome).toBe(state);
      expect((await readNotifications(callee)).map(({body}) => body)).toEqual(
        bodies,
      );
    },
  );

  test.each([
    [RING_TIMEOUT_MS - 1, 'active'],
    [RING_TIMEOUT_MS, 'missed'],
  ])('an answer after %i ms leaves the call %s', async (delayMs, expected) => {
    const {caller, callee, callId} = await createRingingCall();
    clock.advance(30000);
    await caller.call('refreshCall', {callId});
    clock.advance(delayMs - 30000);

    const {state} = await callee.call('answerCall', {callId});

    expect(state).toBe(expected);
  });

  test('ends a call whose other participant stops sending heartbeats', async () => {
    const {caller, callId} = await createActiveCall(2);
    clock.advance(CALL_HEARTBEAT_TIMEOUT_MS);
    await caller.call('refreshCall', {callId});
    clock.advance(1);

    const {state} = await caller.call('refreshCall', {callId});

    expect(state).toBe('ended');
  });

  test('ends a call without any heartbeat on the schedule', async () => {
    const {readEntry} = await createActiveCall(2);
    clock.advance(CALL_HEARTBEAT_TIMEOUT_MS + 1);

    await closeExpiredCalls();

    expect((await readEntry()).call.outcome).toBe('ended');
  });

  test('records a missed call once when the schedule runs twice at once', async () => {
    const {callee, chatId} = await createRingingCall();
    clock.advance(RING_TIMEOUT_MS);

    await Promise.all([closeExpiredCalls(), closeExpiredCalls()]);

    expect(await readNotifications(callee)).toHaveLength(1);
    expect(
      await backend.readCollection(`chats/${chatId}/messages`),
    ).toHaveLength(1);
  });

  test('replaces an expired call when a member dials', async () => {
    const {callee, caller, chatId} = await createRingingCall();
    clock.advance(RING_TIMEOUT_MS);

    const call = await dialChat(callee, chatId);

    expect(call).toMatchObject({state: 'ringing', ringingIds: [caller.userId]});
  });

  test('sends a missed-call notification that failed at first', async () => {
    const {caller, callee, callId} = await createRingingCall();
    const {push} = context;
    context.push = {send: () => Promise.reject(new Error('Push failed'))};
    await expect(caller.call('leaveCall', {callId})).rejects.toThrow();
    context.push = push;

    await closeExpiredCalls();

    expect(await readNotifications(callee)).toHaveLength(1);
  });
});

describe('in a group', () => {
  test('keeps ringing the others after one declines', async () => {
    const {callee, callId, users} = await createRingingCall(3);

    const call = await callee.call('declineCall', {callId, isBusy: false});

    expect(call.ringingIds).toEqual([users[2].userId]);
  });

  test('admits three of four members who answer at once', async () => {
    const {callId, users} = await createRingingCall(5);

    const results = await Promise.allSettled(
      users.slice(1).map(user => user.call('answerCall', {callId})),
    );

    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual([
      'call-full',
    ]);
  });

  test('continues after the caller leaves', async () => {
    const {caller, callId} = await createActiveCall(3);

    const {state} = await caller.call('leaveCall', {callId});

    expect(state).toBe('active');
  });

  test('adds a member who dials to the call in progress', async () => {
    const {callId, chatId, users} = await createActiveCall(3, 2);

    const call = await dialChat(users[2], chatId);

    expect(call).toMatchObject({
      id: callId,
      participantIds: users.map(({userId}) => userId),
    });
  });

  test('removes a participant who is no longer in the chat', async () => {
    const {caller, callee, callId, chatId} = await createActiveCall(3);
    const memberIds = [caller.userId, callee.userId];
    await backend.db.doc(`chats/${chatId}`).update({memberIds});

    const {participantIds} = await caller.call('refreshCall', {callId});

    expect(participantIds).toEqual(memberIds);
  });
});

describe('account deletion', () => {
  test('deletes a direct call', async () => {
    const {callee, readCall} = await createActiveCall(2);

    await controller.deleteUserData(context, callee.userId);

    expect(await readCall()).toBeNull();
  });

  test('removes the user from a group call that continues', async () => {
    const {callee, readCall} = await createActiveCall(3);

    await controller.deleteUserData(context, callee.userId);

    const call = await readCall();
    expect(call.state).toBe('active');
    expect(JSON.stringify(call)).not.toContain(callee.userId);
  });
});
