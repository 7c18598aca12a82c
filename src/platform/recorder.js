import {AudioModule, AudioQuality, IOSOutputFormat} from 'expo-audio';
import {Platform} from 'react-native';
import {DomainError} from '../../functions/shared/errors';
import {ignoreError} from '../utils/promises';
import {convertDecibelsToLevel} from '../utils/waveform';
import {importFile, removeFile} from './files/localFiles';

export const LEVEL_INTERVAL_MS = 50;

const AAC_OPTIONS = {
  extension: '.m4a',
  sampleRate: 24000,
  numberOfChannels: 1,
  bitRate: 32000,
  isMeteringEnabled: true,
};

const OPTIONS_BY_PLATFORM = {
  // Android shares the microphone only with a recorder of WebRTC's source.
  android: {
    outputFormat: 'mpeg4',
    audioEncoder: 'aac',
    audioSource: 'voice_communication',
  },
  ios: {
    outputFormat: IOSOutputFormat.MPEG4AAC,
    audioQuality: AudioQuality.HIGH,
  },
};

const createCaptureError = ({message}) =>
  new DomainError('capture-failed', message);

const prepareRecording = async ({onLevel} = {}) => {
  const nativeRecorder = new AudioModule.AudioRecorder({
    ...AAC_OPTIONS,
    ...OPTIONS_BY_PLATFORM[Platform.OS],
  });
  const levels = [];
  let timer = null;
  let isClosed = false;

  const discardRecording = () => {
    const {uri} = nativeRecorder;
    nativeRecorder.release();
    return removeFile(uri);
  };

  const closeRecording = () => {
    isClosed = true;
    clearInterval(timer);
  };

  // An exception in a timer would end the app, so a failed resume is retried.
  const measureLevel = async () => {
    const {isRecording, metering} = nativeRecorder.getStatus();
    if (isRecording) {
      levels.push(convertDecibelsToLevel(metering));
      onLevel?.(levels.at(-1));
    } else if (Platform.OS === 'android') {
      // expo-audio pauses when the screen locks, but a transmission continues.
      nativeRecorder.record();
    }
  };

  const saveRecording = async () => {
    const {durationMillis, url} = nativeRecorder.getStatus();
    const status = await nativeRecorder.stop();
    if (Platform.OS === 'android' && !status.url) {
      throw new Error('MediaRecorder stopped before it received audio');
    }
    const file = await importFile(url, {contentType: 'audio/mp4'});
    nativeRecorder.release();
    return {...file, durationMs: durationMillis, levels};
  };

  const handleFailure = async error => {
    await discardRecording();
    throw createCaptureError(error);
  };

  await nativeRecorder.prepareToRecordAsync().catch(handleFailure);

  return {
    start: () => {
      try {
        nativeRecorder.record();
      } catch (error) {
        throw createCaptureError(error);
      }
      timer = setInterval(
        () => measureLevel().catch(ignoreError),
        LEVEL_INTERVAL_MS,
      );
    },
    stop: () => {
      closeRecording();
      return saveRecording().catch(handleFailure);
    },
    cancel: async () => {
      if (!isClosed) {
        closeRecording();
        await discardRecording();
      }
    },
  };
};

export const recorder = {prepareRecording};
