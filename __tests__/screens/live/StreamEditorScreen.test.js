import {screen} from '@testing-library/react-native';
import StreamEditorScreen from '../../../src/screens/live/StreamEditorScreen';
import {renderScreen} from '../../support/renderScreen';
import {pressControl, renderStream} from '../../support/renderStream';

test('requires a title', async () => {
  await renderScreen(StreamEditorScreen);

  await pressControl('button', 'Preview camera');

  expect(screen.getByText('Give your stream a title.')).toBeOnTheScreen();
});

test('offers Plus to a free user who schedules', async () => {
  await renderScreen(StreamEditorScreen);

  await pressControl('switch', /Schedule for later/);

  expect(await screen.findByText('See Plus')).toBeOnTheScreen();
  expect(screen.queryByText('Start time')).toBeNull();
});

test('has no form for a stream that has started', async () => {
  await renderStream({Screen: StreamEditorScreen});

  expect(await screen.findByText(/only be changed before/)).toBeOnTheScreen();
});
