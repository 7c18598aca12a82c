import {act, screen} from '@testing-library/react-native';
import {PLAN_LIMITS} from '../../../functions/shared/plans';
import Button from '../../../src/components/common/Button';
import {useVoiceRecorder} from '../../../src/hooks/common/useVoiceRecorder';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';

const recorder = {
  prepareRecording: async () => ({
    start: () => {},
    stop: async () => ({durationMs: 1, levels: [0.5]}),
  }),
};

const RecorderScreen = () => {
  const {isRecording, startRecording} = useVoiceRecorder({
    onRecorded: () => {},
  });
  return (
    <Button
      label={isRecording ? 'Recording' : 'Record'}
      onPress={startRecording}
    />
  );
};

afterEach(() => jest.useRealTimers());

test('offers Plus when a recording reaches the free limit', async () => {
  await renderScreen(RecorderScreen, {services: {recorder}});
  jest.useFakeTimers();
  await pressButton('Record');
  await screen.findByText('Recording');

  await act(() =>
    jest.advanceTimersByTimeAsync(PLAN_LIMITS.free.maxVoiceNoteDurationMs),
  );

  expect(screen.getByText('See Plus')).toBeOnTheScreen();
});
