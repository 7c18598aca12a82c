import {registerNativeStub} from '../../support/nativeStubs';

// The library logs every call.
jest.spyOn(console, 'log').mockImplementation(() => {});

const nativeModule = registerNativeStub('WebRTCModule');
const {MediaStreamTrack} = require('react-native-webrtc');
const {getStreamUrl, webrtc} = require('../../../src/platform/webrtc');

const createTrackInfo = kind => ({
  id: `${kind}-track`,
  kind,
  enabled: true,
  readyState: 'live',
});

const createRemoteTrack = kind =>
  new MediaStreamTrack({
    ...createTrackInfo(kind),
    remote: true,
    peerConnectionId: 3,
  });

const getCallOrder = method => method.mock.invocationCallOrder[0];

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.requestPermission.mockResolvedValue(true);
  nativeModule.getUserMedia.mockImplementation((constraints, onSuccess) =>
    onSuccess('stream', Object.keys(constraints).map(createTrackInfo)),
  );
});

test('frees the native track and its stream, once', async () => {
  const track = await webrtc.openMicrophone();

  webrtc.releaseTrack(track);
  webrtc.releaseTrack(track);

  expect(nativeModule.mediaStreamTrackRelease.mock.calls).toEqual([
    ['audio-track'],
  ]);
  expect(nativeModule.mediaStreamRelease.mock.calls).toEqual([['stream']]);
});

test('gives a camera track a stream URL until it is released', async () => {
  const track = await webrtc.openCamera({facingMode: 'environment'});
  expect(getStreamUrl(track)).toBe('stream');

  webrtc.releaseTrack(track);

  expect(getStreamUrl(track)).toBeUndefined();
});

test.each([
  ['openMicrophone', 'microphone'],
  ['openCamera', 'camera'],
])('%s names the denied permission', async (methodName, permission) => {
  nativeModule.requestPermission.mockResolvedValue(false);

  await expect(webrtc[methodName]()).rejects.toMatchObject({
    code: 'permission-denied',
    details: {permission},
  });
});

test('reports any other capture error as capture-failed', async () => {
  nativeModule.getUserMedia.mockImplementation(
    (constraints, onSuccess, onFailure) =>
      onFailure('DOMException', 'AbortError'),
  );

  await expect(webrtc.openCamera()).rejects.toMatchObject({
    code: 'capture-failed',
  });
});

test('keeps a remote track disabled unless its volume is above 0', () => {
  const track = createRemoteTrack('audio');

  const output = webrtc.createAudioOutput(track);
  expect(track.enabled).toBe(false);

  output.setVolume(0.5);
  expect(track.enabled).toBe(true);
  expect(nativeModule.mediaStreamTrackSetVolume).toHaveBeenLastCalledWith(
    3,
    track.id,
    0.5,
  );

  output.close();
  expect(track.enabled).toBe(false);
});

test('accepts a frozen configuration', () => {
  const server = Object.freeze({urls: 'turn:relay.earshot.test'});

  webrtc.createConnection(
    Object.freeze({iceServers: [server], iceTransportPolicy: 'relay'}),
  );

  expect(nativeModule.peerConnectionInit.mock.lastCall[0]).toEqual({
    iceServers: [{urls: [server.urls]}],
    iceTransportPolicy: 'relay',
  });
});

test('releases the stream of a remote video before its connection closes', () => {
  const {RTCPeerConnection} = require('react-native-webrtc');
  const addEventListener = jest.spyOn(
    RTCPeerConnection.prototype,
    'addEventListener',
  );
  const connection = webrtc.createConnection({iceServers: []});
  const [, handleTrack] = addEventListener.mock.calls.find(
    ([type]) => type === 'track',
  );
  handleTrack({track: createRemoteTrack('video')});

  connection.close();

  expect(getCallOrder(nativeModule.mediaStreamRelease)).toBeLessThan(
    getCallOrder(nativeModule.peerConnectionClose),
  );
});
