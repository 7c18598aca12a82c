import {jest} from '@jest/globals';
import {Query} from 'firebase-admin/firestore';
import {createCommunity} from '../../../dev/seed/communities.js';
import {getFollowId} from '../../../functions/shared/people.js';
import {HOUR_MS} from '../../../functions/shared/time.js';
import {listFollowedStreams} from '../../../functions/src/domain/live/listing.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {writeDocuments} from '../../support/documents.js';
import {
  createStreamUser,
  scheduleStream,
  startStream,
} from '../../support/live.js';

const OPEN_STREAM_COUNT = 4;

const backend = createIsolatedBackend();
let host;
let communityId;
let expectedIds;

const scheduleStreamId = async (user, hourCount, fields) => {
  const scheduledAt = Date.now() + hourCount * HOUR_MS;
  return (await scheduleStream(user, {scheduledAt, ...fields})).streamId;
};

beforeAll(async () => {
  host = await createStreamUser(backend, {plan: 'plus'});
  const otherHost = await createStreamUser(backend, {plan: 'plus'});
  communityId = await createCommunity(otherHost);
  expectedIds = [
    await scheduleStreamId(host, 1, {audience: 'followers'}),
    await scheduleStreamId(otherHost, 2, {audience: 'community', communityId}),
  ];
  await scheduleStreamId(otherHost, 3, {audience: 'followers'});
  await scheduleStreamId(host, 4, {
    audience: 'community',
    communityId: await createCommunity(host),
  });
  await host.call('endStream', {streamId: await startStream(host)});
});

afterEach(() => jest.restoreAllMocks());

/** Returns a member of the community who follows host, among followeeCount. */
const createViewer = async followeeCount => {
  const viewer = await createStreamUser(backend);
  await viewer.call('joinCommunity', {communityId});
  const followerId = viewer.userId;
  await writeDocuments(backend.db, followeeCount, index => {
    const followeeId = index === 0 ? host.userId : `followee-${index}`;
    return [
      `follows/${getFollowId(followerId, followeeId)}`,
      {followerId, followeeId},
    ];
  });
  return viewer;
};

/** Returns a function that resolves with the number of documents read since. */
const trackDocumentReads = () => {
  const spies = [
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(backend.db, 'getAll'),
  ];
  return async () => {
    const responses = await Promise.all(
      spies.flatMap(spy => spy.mock.results.map(({value}) => value)),
    );
    return responses.flatMap(response => response.docs ?? response).length;
  };
};

test.each([1, 50])(
  'lists the followed and joined streams by start time, with %i followees',
  async followeeCount => {
    const viewer = await createViewer(followeeCount);

    expect(await viewer.call('listFollowedStreams')).toEqual(expectedIds);
  },
);

test.each([
  {followeeCount: 1, expectedCount: 4},
  {followeeCount: 20, expectedCount: 2 * OPEN_STREAM_COUNT},
  {followeeCount: 200, expectedCount: 2 * OPEN_STREAM_COUNT},
])(
  'reads $expectedCount documents with $followeeCount followees',
  async ({followeeCount, expectedCount}) => {
    const viewer = await createViewer(followeeCount);
    const getReadCount = trackDocumentReads();

    await listFollowedStreams(backend.context, viewer.userId);

    expect(await getReadCount()).toBe(expectedCount);
  },
);
