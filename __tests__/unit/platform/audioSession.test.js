import {requireNativeModule} from 'expo';
import {setAudioModeAsync} from 'expo-audio';
import {createAudioSession} from '../../../src/platform/audioSession';
import {createEmitter} from '../../../src/utils/emitter';
import {setPlatform} from '../../support/phonePlatform';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn(async () => {})}));

const STATUS = {
  availableRoutes: ['speaker', 'bluetooth'],
  isInterrupted: false,
};
const statuses = createEmitter();
const nativeSession = {
  setMode: jest.fn(),
  addListener: (_, listener) => ({remove: statuses.subscribe(listener)}),
  reportStatus: () => statuses.emit(STATUS),
};
requireNativeModule.mockReturnValue(nativeSession);

test('sets the route after expo-audio has reset it', async () => {
  const steps = [];
  setAudioModeAsync.mockReturnValueOnce(
    Promise.resolve().then(() => steps.push('reset')),
  );
  nativeSession.setMode.mockImplementationOnce((_, route) => steps.push(route));

  await createAudioSession().setMode({isActive: true, route: 'earpiece'});

  expect(steps).toEqual(['reset', 'earpiece']);
});

test('passes no null argument to the native module', async () => {
  await createAudioSession().setMode({isActive: false, route: null});

  expect(nativeSession.setMode).toHaveBeenLastCalledWith(
    false,
    'speaker',
    false,
  );
});

test.each([
  ['android', false],
  ['ios', true],
])(
  'on %s sets allowsBackgroundRecording to %s',
  (platform, allowsBackgroundRecording) => {
    setPlatform(platform);

    createAudioSession();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        shouldPlayInBackground: true,
        allowsBackgroundRecording,
      }),
    );
  },
);

test('reports the current status and each change until unsubscribed', () => {
  const onChange = jest.fn();
  const interruption = {...STATUS, isInterrupted: true};

  const unsubscribe = createAudioSession().subscribe(onChange);
  statuses.emit(interruption);
  unsubscribe();
  statuses.emit(STATUS);

  expect(onChange.mock.calls).toEqual([[STATUS], [interruption]]);
});
