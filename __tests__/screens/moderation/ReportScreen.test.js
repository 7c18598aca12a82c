import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import ReportScreen from '../../../src/screens/moderation/ReportScreen';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const JOINED_CHANNEL = {id: 'crew', name: 'Crew', type: 'private'};
const NOTE_LABEL = 'Details (optional)';

/** Returns the mock of the operation reportContent. */
const fillReport = async () => {
  const {operation, callOperation} = mockOperation('reportContent');
  await renderScreen(ReportScreen, {
    params: {targetType: 'channel', targetId: JOINED_CHANNEL.id},
    repositories: {
      callOperation,
      channels: {subscribeToJoinedChannels: emitValue([JOINED_CHANNEL])},
    },
  });
  await pressControl('Spam or scam', 'radio');
  await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), 'Slurs');
  return operation;
};

test('offers to leave a joined channel, by default', async () => {
  await fillReport();

  expect(
    await screen.findByRole('switch', {name: /Also leave this channel/}),
  ).toBeChecked();
});

test('sends the note with a reason that was changed afterwards', async () => {
  const reportContent = await fillReport();
  await pressControl(/Change/);
  await pressControl('Hate speech', 'radio');

  await pressControl('Send report');

  await waitFor(() => expect(reportContent).toHaveBeenCalled());
  expect(reportContent.mock.lastCall[0]).toMatchObject({
    reason: 'hate',
    note: 'Slurs',
    requestId: expect.any(String),
  });
});
