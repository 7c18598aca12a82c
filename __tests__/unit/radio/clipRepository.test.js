import {where} from 'firebase/firestore';
import {createClipRepository} from '../../../src/repositories/clips';
import {subscribeToQuery} from '../../../src/repositories/common/listeners';
import {fetchDocument} from '../../../src/repositories/common/reads';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: (db, ...segments) => segments.join('/'),
  limit: jest.fn(),
  orderBy: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
}));
jest.mock('../../../src/repositories/common/listeners');
jest.mock('../../../src/repositories/common/reads');

const CHANNEL_LIST = {
  entries: [
    {channelId: 'gate', joinedAt: 1000},
    {channelId: 'crew', joinedAt: 2000},
  ],
};

test.each([
  ['the cursor', {heardThroughAt: 3000}, 3000],
  ['joinedAt of the channel list if there is no cursor', null, 2000],
])('listens for clips after %s', async (_, cursor, expectedMs) => {
  const documentsByPath = {
    'channelLists/alex': CHANNEL_LIST,
    'channels/crew/cursors/alex': cursor,
  };
  fetchDocument.mockImplementation(async path => documentsByPath[path]);
  const subscription = new Promise(resolve =>
    subscribeToQuery.mockImplementation(resolve),
  );

  createClipRepository({userId: 'alex'}).subscribeToNewClips('crew', {});
  await subscription;

  expect(where).toHaveBeenLastCalledWith(
    'createdAt',
    '>',
    new Date(expectedMs),
  );
});
