import {screen} from '@testing-library/react-native';
import ModerationQueueScreen from '../../../src/screens/moderation/ModerationQueueScreen';
import {mockOperation} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';

const MODERATION_CASE = {
  id: 'post:post',
  targetType: 'post',
  targetId: 'post',
  createdAt: 1,
  reportCount: 1,
  reasonCounts: {spam: 1},
  notes: [],
  content: {authorId: 'maya', title: null, text: 'Hello', media: []},
};

const renderCase = async earlierVersions => {
  const {operation, callOperation} = mockOperation('listModerationCases');
  operation.mockResolvedValue({
    items: [{...MODERATION_CASE, earlierVersions}],
    nextCursor: null,
  });
  await renderScreen(ModerationQueueScreen, {repositories: {callOperation}});
  await screen.findByText('Hello');
};

test('shows the reported text above the current text', async () => {
  await renderCase([{title: null, text: 'Buy now'}]);

  expect(screen.root).toHaveTextContent(
    /When reported.*Buy now.*Since changed to.*Hello/,
  );
});

test('shows unchanged content without a label', async () => {
  await renderCase([]);

  expect(screen.queryByText(/When reported|Since changed/)).toBeNull();
});
