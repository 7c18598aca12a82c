import {createLocalCapture} from '../../../src/rtc/localCapture';
import {createFakeCapture} from '../../support/mediaSessions';

const createCapture = overrides => {
  const {webrtc, getOpenTracks} = createFakeCapture();
  const onChange = jest.fn();
  const capture = createLocalCapture({...webrtc, ...overrides}, onChange);
  return {...capture, getOpenTracks, onChange};
};

test('closes the microphone on mute', async () => {
  const {updateCapture, getOpenTracks} = createCapture();
  await updateCapture({isMicrophoneOn: true, isCameraOn: true});

  await updateCapture({isMicrophoneOn: false});

  expect(getOpenTracks()).toMatchObject([{kind: 'video'}]);
});

test('replaces the front camera on a flip', async () => {
  const {updateCapture, getOpenTracks} = createCapture();
  await updateCapture({isCameraOn: true});

  await updateCapture({facingMode: 'environment'});

  expect(getOpenTracks()).toMatchObject([{facingMode: 'environment'}]);
});

test('keeps a muted microphone closed after a suspension', async () => {
  const {updateCapture, getOpenTracks} = createCapture();
  await updateCapture({isCameraOn: true});
  await updateCapture({isCameraSuspended: true, isMicrophoneSuspended: true});

  await updateCapture({isCameraSuspended: false, isMicrophoneSuspended: false});

  expect(getOpenTracks()).toMatchObject([{kind: 'video'}]);
});

test('releases, and never reports, a track that opens after a mute', async () => {
  const track = {};
  const releaseTrack = jest.fn();
  let muteRequest;
  const {updateCapture, onChange} = createCapture({
    releaseTrack,
    openMicrophone: async () => {
      muteRequest = updateCapture({isMicrophoneOn: false});
      return track;
    },
  });

  await updateCapture({isMicrophoneOn: true});
  await muteRequest;

  expect(releaseTrack).toHaveBeenCalledWith(track);
  expect(onChange.mock.calls.filter(([state]) => state.audioTrack)).toEqual([]);
});

test('switches off only the device that fails to open', async () => {
  const {updateCapture, getState} = createCapture({
    openCamera: () => Promise.reject(new Error('The camera is in use')),
  });

  const update = updateCapture({isMicrophoneOn: true, isCameraOn: true});

  await expect(update).rejects.toThrow('The camera is in use');
  expect(getState()).toMatchObject({isMicrophoneOn: true, isCameraOn: false});
});
