import {screen} from '@testing-library/react-native';
import CommunitiesScreen from '../../../src/screens/communities/CommunitiesScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitError, emitValue} from '../../support/testSession';

const createCommunity = id => ({
  id,
  name: id,
  description: '',
  ownerId: `${id}-owner`,
  memberCount: 2,
});

const renderDirectory = ({joinedIds = [], pages = [[]], blocks = []}) =>
  renderScreen(CommunitiesScreen, {
    repositories: {
      blocks: {subscribeToBlocks: emitValue(blocks)},
      communities: {
        subscribeToCommunity: emitValue(createCommunity),
        subscribeToMemberships: emitValue(joinedIds.map(id => ({id}))),
        fetchLargestCommunities: async cursor => {
          const pageIndex = cursor ?? 0;
          return {
            items: pages[pageIndex].map(createCommunity),
            nextCursor: pages[pageIndex + 1] ? pageIndex + 1 : null,
          };
        },
      },
    },
  });

test('suggests from the next page when the first holds only joined communities', async () => {
  await renderDirectory({
    joinedIds: ['Hikers'],
    pages: [['Hikers'], ['Cooks']],
  });

  expect(await screen.findByLabelText('Join Cooks')).toBeOnTheScreen();
  expect(screen.getAllByText('Hikers')).toHaveLength(1);
});

test('does not suggest the community of a blocked owner', async () => {
  await renderDirectory({
    pages: [['Hikers', 'Cooks']],
    blocks: [{id: 'Hikers-owner'}],
  });

  expect(await screen.findByText('Cooks')).toBeOnTheScreen();
  expect(screen.queryByText('Hikers')).toBeNull();
});

test('offers to start a community when there is none', async () => {
  await renderDirectory({});

  expect(await screen.findByText('Start a community')).toBeOnTheScreen();
});

test('offers a retry when the memberships fail to load', async () => {
  await renderScreen(CommunitiesScreen, {
    repositories: {
      communities: {subscribeToMemberships: emitError('unavailable')},
    },
  });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});

test('reports a joined community that fails to load', async () => {
  await renderScreen(CommunitiesScreen, {
    repositories: {
      communities: {
        subscribeToMemberships: emitValue([{id: 'Hikers'}]),
        subscribeToCommunity: emitError('unavailable'),
      },
    },
  });

  expect(await screen.findByText(/couldn’t be loaded/)).toBeOnTheScreen();
});
