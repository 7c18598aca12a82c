import {createCommunity} from '../../../dev/seed/communities.js';
import {
  MAX_VIEWER_COUNT,
  STREAM_HEARTBEAT_TIMEOUT_MS,
} from '../../../functions/shared/live.js';
import controller from '../../../functions/src/controllers/live.js';
import {GRPC_STATUS} from '../../../functions/src/domain/common/documents.js';
import {
  getStreamReference,
  requireStream,
} from '../../../functions/src/domain/live/documents.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {addViewers, createStreamUser, startStream} from '../../support/live.js';

const backend = createIsolatedBackend();
const {clock, context} = backend;
let host;
let viewer;

beforeEach(async () => {
  clock.setTime(Date.now());
  [host, viewer] = await Promise.all([
    createStreamUser(backend),
    createStreamUser(backend),
  ]);
});

const readStream = streamId => backend.readDocument(`liveStreams/${streamId}`);

const readMessages = streamId =>
  backend.readCollection(`liveStreams/${streamId}/streamMessages`);

const joinStream = streamId => viewer.call('joinStream', {streamId});

const sendMessage = streamId =>
  viewer.call('sendStreamMessage', {streamId, messageId: 'first', text: 'Hi'});

const sendHeartbeat = (streamId, disconnectedViewerIds = []) =>
  host.call('sendStreamHeartbeat', {streamId, disconnectedViewerIds});

const startWatchedStream = async () => {
  const streamId = await startStream(host);
  await joinStream(streamId);
  return streamId;
};

describe.each([
  ['followers', 'followUser', 'unfollowUser'],
  ['community', 'joinCommunity', 'leaveCommunity'],
])('the %s audience', (audience, enterOperation, exitOperation) => {
  let streamId;
  let input;

  beforeEach(async () => {
    const communityId = await createCommunity(host);
    streamId = await startStream(host, {audience, communityId});
    input = {communityId, userId: host.userId};
  });

  test('lists the stream only for its members', async () => {
    const idsBefore = await viewer.call('listFollowedStreams');
    await viewer.call(enterOperation, input);

    const idsAfter = await viewer.call('listFollowedStreams');

    expect([idsBefore, idsAfter]).toEqual([[], [streamId]]);
  });

  test.each([joinStream, sendMessage])(
    'refuses an outsider: %p',
    async send => {
      await expect(send(streamId)).rejects.toMatchObject({code: 'not-allowed'});
    },
  );

  test('removes a viewer who leaves it at the next heartbeat', async () => {
    await viewer.call(enterOperation, input);
    await joinStream(streamId);
    await viewer.call(exitOperation, input);

    await sendHeartbeat(streamId);

    expect((await readStream(streamId)).viewerIds).toEqual([]);
  });
});

describe('starting', () => {
  test('refuses a community that the host has not joined', async () => {
    const communityId = await createCommunity(viewer);

    const start = startStream(host, {audience: 'community', communityId});

    await expect(start).rejects.toMatchObject({code: 'not-community-member'});
  });

  test('requires the community rules', async () => {
    await expect(startStream(await backend.createUser())).rejects.toMatchObject(
      {
        code: 'rules-not-accepted',
      },
    );
  });

  test('stores only a rounded location', async () => {
    const location = {lat: 47.606209, lng: -122.332071};

    const stream = await readStream(await startStream(host, {location}));

    expect(stream.location).toEqual({lat: 47.606, lng: -122.332});
  });

  test('ends the host’s previous stream', async () => {
    const previousId = await startStream(host);

    await startStream(host);

    expect((await readStream(previousId)).state).toBe('ended');
  });

  test('keeps the viewers when the host resumes', async () => {
    const streamId = await startWatchedStream();

    await host.call('startStream', {streamId});

    expect((await readStream(streamId)).viewerIds).toEqual([viewer.userId]);
  });
});

describe('viewers', () => {
  test('admits one of two users who compete for the last vacancy', async () => {
    const streamId = await startStream(host);
    await addViewers(backend, streamId, MAX_VIEWER_COUNT - 1);
    const users = [viewer, await backend.createUser()];

    const results = await Promise.allSettled(
      users.map(user => user.call('joinStream', {streamId})),
    );

    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual([
      'stream-full',
    ]);
  });

  test('removes a viewer whom the host reports as disconnected', async () => {
    const streamId = await startWatchedStream();

    await sendHeartbeat(streamId, [viewer.userId]);

    expect((await readStream(streamId)).viewerIds).toEqual([]);
  });

  test('refuses a user whom the host has blocked', async () => {
    await host.call('blockUser', {userId: viewer.userId});

    await expect(startWatchedStream()).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test('refuses the return of a removed viewer', async () => {
    const streamId = await startWatchedStream();

    await host.call('removeStreamViewer', {streamId, viewerId: viewer.userId});

    await expect(joinStream(streamId)).rejects.toMatchObject({
      code: 'stream-viewer-removed',
    });
  });

  test('a removal fails the commit of a concurrent join', async () => {
    const streamId = await startStream(host);
    const {precondition} = await requireStream(context, streamId);
    await host.call('removeStreamViewer', {streamId, viewerId: viewer.userId});

    const commit = getStreamReference(context, streamId).update(
      {viewerIds: [viewer.userId]},
      precondition,
    );

    await expect(commit).rejects.toMatchObject({
      code: GRPC_STATUS.FAILED_PRECONDITION,
    });
  });

  test.each([
    'endStream',
    'removeStreamViewer',
    'sendStreamHeartbeat',
    'setStreamChat',
  ])('refuses %s from a viewer', async name => {
    const request = viewer.call(name, {
      streamId: await startWatchedStream(),
      viewerId: viewer.userId,
      disconnectedViewerIds: [],
      isChatEnabled: false,
    });

    await expect(request).rejects.toMatchObject({code: 'not-allowed'});
  });
});

describe('chat', () => {
  test('stores a replayed message once', async () => {
    const streamId = await startWatchedStream();

    await sendMessage(streamId);
    await sendMessage(streamId);

    expect(await readMessages(streamId)).toHaveLength(1);
  });

  test.each([
    ['follows', [1, 2]],
    ['precedes', [2, 1]],
  ])(
    'keeps one message with the edit that %s the first request',
    async (_, times) => {
      const streamId = await startWatchedStream();

      for (const submittedAtMs of times) {
        await viewer.call('sendStreamMessage', {
          streamId,
          messageId: 'first',
          text: `Version ${submittedAtMs}`,
          submittedAtMs,
        });
      }

      expect(await readMessages(streamId)).toMatchObject([{text: 'Version 2'}]);
    },
  );

  test('refuses the messageId of another user', async () => {
    const streamId = await startWatchedStream();
    await sendMessage(streamId);

    const request = host.call('sendStreamMessage', {
      streamId,
      messageId: 'first',
      text: 'Changed',
      submittedAtMs: 1,
    });

    await expect(request).rejects.toMatchObject({code: 'not-allowed'});
  });

  test('refuses a message while chat is off', async () => {
    const streamId = await startWatchedStream();

    await host.call('setStreamChat', {streamId, isChatEnabled: false});

    await expect(sendMessage(streamId)).rejects.toMatchObject({
      code: 'stream-chat-disabled',
    });
  });

  test('refuses a user who is not watching', async () => {
    await expect(sendMessage(await startStream(host))).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });
});

describe('ending', () => {
  test('deletes the location, viewers and chat', async () => {
    const streamId = await startStream(host, {location: {lat: 1, lng: 1}});
    await joinStream(streamId);
    await sendMessage(streamId);

    await host.call('endStream', {streamId});

    expect(await readMessages(streamId)).toEqual([]);
    expect(await readStream(streamId)).toMatchObject({
      state: 'ended',
      location: null,
      viewerIds: [],
    });
  });

  test.each([
    [STREAM_HEARTBEAT_TIMEOUT_MS, 'live'],
    [STREAM_HEARTBEAT_TIMEOUT_MS + 1, 'ended'],
  ])('%i ms after a heartbeat the stream is %s', async (delayMs, expected) => {
    const streamId = await startStream(host);
    clock.advance(30000);
    await sendHeartbeat(streamId);
    clock.advance(delayMs);
    const {handler} = controller.schedules.closeExpiredStreams;

    // A schedule can be delivered twice.
    await Promise.all([handler(context), handler(context)]);

    expect((await readStream(streamId)).state).toBe(expected);
  });

  test('ends an expired stream on a viewer’s request', async () => {
    const streamId = await startWatchedStream();
    clock.advance(STREAM_HEARTBEAT_TIMEOUT_MS + 1);

    await expect(joinStream(streamId)).rejects.toMatchObject({
      code: 'stream-not-live',
    });

    expect((await readStream(streamId)).state).toBe('ended');
  });
});

describe('account deletion', () => {
  test('deletes the streams of a host', async () => {
    const streamId = await startWatchedStream();

    await controller.deleteUserData(context, host.userId);

    expect(await readStream(streamId)).toBeNull();
  });

  test('removes a viewer and their messages', async () => {
    const streamId = await startWatchedStream();
    await sendMessage(streamId);

    await controller.deleteUserData(context, viewer.userId);

    expect(await readMessages(streamId)).toEqual([]);
    expect((await readStream(streamId)).viewerIds).toEqual([]);
  });
});
