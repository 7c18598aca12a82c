import {act, screen} from '@testing-library/react-native';
import ConnectScreen from '../../../src/screens/neighborhood/ConnectScreen';
import {targetsReported} from '../../../src/store/moderation/reportedTargetsSlice';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const PROFILES = ['maya', 'theo'].map(id => ({
  id,
  userId: id,
  headline: `Headline of ${id}`,
  category: 'home',
  skills: [],
  lat: null,
}));

const renderDirectory = async (blocks, blockerIds = []) => {
  const fetchProProfiles = async () => ({items: PROFILES, nextCursor: null});
  const session = await renderScreen(ConnectScreen, {
    repositories: {
      blocks: {
        subscribeToBlocks: emitValue(blocks),
        subscribeToBlockerIds: emitValue(blockerIds),
      },
      proProfiles: {fetchProProfiles},
    },
  });
  await screen.findByText('Headline of theo');
  return session;
};

test('omits a blocked professional', async () => {
  await renderDirectory([{id: 'maya'}]);

  expect(screen.queryByText('Headline of maya')).toBeNull();
});

test('omits a professional who has blocked the user', async () => {
  await renderDirectory([], ['maya']);

  expect(screen.queryByText('Headline of maya')).toBeNull();
});

test('removes a professional whom the user reports', async () => {
  const {store} = await renderDirectory([]);

  await act(async () =>
    store.dispatch(targetsReported([{targetType: 'user', targetId: 'theo'}])),
  );

  expect(screen.queryByText('Headline of theo')).toBeNull();
});
