import BlockedUsersScreen from '../../../src/screens/moderation/BlockedUsersScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

test('unblocks a listed person', async () => {
  const {operation, callOperation} = mockOperation('unblockUser');
  await renderScreen(BlockedUsersScreen, {
    repositories: {
      callOperation,
      blocks: {subscribeToBlocks: emitValue([{id: 'maya'}])},
    },
  });

  await pressControl('Unblock');

  expect(operation).toHaveBeenCalledWith({userId: 'maya'});
});
