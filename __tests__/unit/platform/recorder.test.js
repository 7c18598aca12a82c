import {AudioModule} from 'expo-audio';
import {LEVEL_INTERVAL_MS, recorder} from '../../../src/platform/recorder';
import {
  getFileName,
  listFileNames,
  writeLibraryFile,
} from '../../support/phoneFileSystem';
import {setPlatform} from '../../support/phonePlatform';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../support/phoneFileSystem').reactNativeFs,
);
jest.mock('expo-audio', () => ({
  AudioModule: {AudioRecorder: jest.fn()},
  AudioQuality: {HIGH: 96},
  IOSOutputFormat: {MPEG4AAC: 'aac '},
}));
jest.useFakeTimers();

const CAPTURE_FAILURE = {code: 'capture-failed'};

const mockNativeRecorder = (platform = 'android') => {
  const uri = writeLibraryFile('recording.m4a');
  const status = {
    isRecording: true,
    metering: -25,
    durationMillis: 900,
    url: uri,
  };
  const nativeRecorder = {
    uri,
    getStatus: jest.fn(() => status),
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    release: jest.fn(),
    stop: jest.fn(async () => (platform === 'android' ? status : undefined)),
  };
  setPlatform(platform);
  AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  return nativeRecorder;
};

const startRecording = async options => {
  const recording = await recorder.prepareRecording(options);
  recording.start();
  return recording;
};

afterEach(() => jest.clearAllTimers());

test.each(['android', 'ios'])(
  'returns an AAC file with its levels on %s',
  async platform => {
    mockNativeRecorder(platform);
    const recording = await startRecording();
    jest.advanceTimersByTime(2 * LEVEL_INTERVAL_MS);

    const file = await recording.stop();

    expect(file).toMatchObject({
      contentType: 'audio/mp4',
      durationMs: 900,
      levels: [0.5, 0.5],
    });
    expect(getFileName(file.uri)).toBe('audio.m4a');
  },
);

test('records from the audio source that WebRTC uses on Android', async () => {
  mockNativeRecorder();

  await recorder.prepareRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({audioSource: 'voice_communication'}),
  );
});

test('resumes a recording that Android paused when the screen locked', async () => {
  const nativeRecorder = mockNativeRecorder();
  await startRecording();
  nativeRecorder.getStatus.mockReturnValueOnce({isRecording: false});

  jest.advanceTimersByTime(3 * LEVEL_INTERVAL_MS);

  expect(nativeRecorder.record).toHaveBeenCalledTimes(2);
});

test('retries a resume that throws', async () => {
  const nativeRecorder = mockNativeRecorder();
  await startRecording();
  nativeRecorder.getStatus.mockReturnValue({isRecording: false});
  nativeRecorder.record.mockClear().mockImplementation(() => {
    throw new Error('IllegalStateException');
  });

  jest.advanceTimersByTime(2 * LEVEL_INTERVAL_MS);

  expect(nativeRecorder.record).toHaveBeenCalledTimes(2);
});

test('releases the microphone, the timer and the file on cancel, once', async () => {
  const nativeRecorder = mockNativeRecorder();
  const recording = await startRecording();

  await recording.cancel();
  await recording.cancel();

  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
  expect(listFileNames()).toEqual([]);
});

test('rejects a failed stop, with which Android resolves', async () => {
  mockNativeRecorder().stop.mockResolvedValue({durationMillis: 10});
  const recording = await startRecording();

  await expect(recording.stop()).rejects.toMatchObject(CAPTURE_FAILURE);
  expect(listFileNames()).toEqual([]);
});

test('releases a recorder that cannot be prepared', async () => {
  const nativeRecorder = mockNativeRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Busy'));

  await expect(recorder.prepareRecording()).rejects.toMatchObject(
    CAPTURE_FAILURE,
  );
  expect(nativeRecorder.release).toHaveBeenCalled();
});
