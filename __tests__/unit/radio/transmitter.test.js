import {DomainError} from '../../../functions/shared/errors';
import {CONFIRMATION_TIMEOUT_MS} from '../../../src/radio/floorLease';
import {TAIL_MS} from '../../../src/radio/transmitter';
import {createDeferred, RECORDED_FILE} from '../../support/radioFakes';
import {advanceTime, createTestRadio} from '../../support/testRadio';

jest.useFakeTimers();

let radio;

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('keeps sending during the tail', async () => {
  await radio.pressButton();

  await radio.releaseButton(TAIL_MS - 1);

  expect(radio.getRecipientIds()).toEqual(['maya', 'theo']);
});

test('closes the microphone, frees the floor and saves the clip after the tail', async () => {
  await radio.pressButton('crew', 1000);

  await radio.releaseButton();

  expect(radio.media.isCapturing()).toBe(false);
  expect(radio.getFloorActions()).toEqual([
    'request',
    'heartbeat',
    'heartbeat',
    'release',
  ]);
  expect(radio.sendClip.mock.calls).toEqual([
    [{channelId: 'crew', transmissionId: 'alex-1', file: RECORDED_FILE}],
  ]);
});

test('announces the start, and the end with its packet count', async () => {
  await radio.pressButton();

  await radio.releaseButton();

  expect(radio.peers.maya.messages).toMatchObject([
    {type: 'start', channelId: 'crew', transmissionId: 'alex-1', isLate: false},
    {type: 'end', transmissionId: 'alex-1', packetCount: 100},
  ]);
});

test('continues the transmission on a press during the tail', async () => {
  await radio.pressButton();
  await radio.releaseButton(TAIL_MS - 1);

  await radio.pressButton();

  expect(radio.getTones()).toEqual(['granted']);
  expect(radio.getRecipientIds()).toEqual(['maya', 'theo']);
});

describe('while the packet count of the end announcement is pending', () => {
  let stats;

  const deliverStats = async () => {
    stats.resolve(new Map());
    await advanceTime();
  };

  beforeEach(async () => {
    stats = createDeferred();
    radio.peers.maya.getStats = () => stats.promise;
    await radio.pressButton();
    await radio.releaseButton();
  });

  test('has closed the microphone', () => {
    expect(radio.media.isCapturing()).toBe(false);
  });

  test('keeps the floor from the next speaker', async () => {
    expect(radio.getFloorActions()).not.toContain('release');

    await deliverStats();

    expect(radio.getFloorActions()).toContain('release');
  });

  test('delays the start of the next transmission', async () => {
    await radio.pressButton();

    await deliverStats();

    const types = radio.peers.maya.messages.map(({type}) => type);
    expect(types).toEqual(['start', 'end', 'start']);
  });
});

test.each([
  [54999, ['granted']],
  [59999, ['granted', 'warning']],
  [60000, ['granted', 'warning', 'ended']],
])('after holding for %i ms, has played %j', async (durationMs, expected) => {
  await radio.pressButton('crew', durationMs);

  expect(radio.getTones()).toEqual(expected);
  expect(radio.media.isCapturing()).toBe(durationMs < 60000);
});

test('ends without an error when the server reaches the limit first', async () => {
  const {openMicrophone} = radio.media.services.webrtc;
  const microphone = createDeferred();
  openMicrophone.mockReturnValueOnce(microphone.promise);
  await radio.pressButton('crew', 500);
  microphone.resolve(openMicrophone());
  await advanceTime(59000);
  radio.updateFloor.mockResolvedValue({isGranted: false});

  await advanceTime(600);

  expect(radio.getTones()).toEqual(['granted', 'warning', 'ended']);
  expect(radio.getErrorCodes()).toEqual([]);
});

test.each([
  ['refused', async () => ({isGranted: false}), 1001],
  ['unanswered', () => new Promise(() => {}), CONFIRMATION_TIMEOUT_MS],
])(
  'ends and keeps the clip when heartbeats are %s',
  async (_, respond, delayMs) => {
    await radio.pressButton('crew', 0);
    radio.updateFloor.mockImplementation(respond);

    await advanceTime(delayMs);

    expect(radio.getErrorCodes()).toEqual(['transmission-interrupted']);
    expect(radio.media.isCapturing()).toBe(false);
    expect(radio.sendClip).toHaveBeenCalledTimes(1);
  },
);

test('frees the floor when the microphone fails', async () => {
  const error = new DomainError('capture-failed', 'The device is busy');
  radio.media.services.webrtc.openMicrophone.mockRejectedValueOnce(error);

  await radio.pressButton();

  expect(radio.getErrorCodes()).toEqual(['capture-failed']);
  expect(radio.getFloorActions().at(-1)).toBe('release');
});

test('stays on air when the recorder fails, and reports it afterwards', async () => {
  radio.media.services.recorder.prepareRecording.mockRejectedValueOnce(
    new Error('The recorder is busy'),
  );
  await radio.pressButton();
  expect(radio.getRecipientIds()).toEqual(['maya', 'theo']);

  await radio.releaseButton();

  expect(radio.getErrorCodes()).toEqual(['clip-not-recorded']);
});

test('stops sending to a removed member who shares another channel', async () => {
  radio.updateChannel('gate', {liveMemberIds: ['alex', 'maya']});
  await radio.pressButton();

  radio.updateChannel('crew', {liveMemberIds: ['alex', 'theo']});

  expect(radio.getRecipientIds()).toEqual(['theo']);
  expect(radio.peers.maya.isClosed).toBe(false);
});

test('resumes sending to a listener who reconnects, and marks the start late', async () => {
  await radio.pressButton();

  radio.peers.maya.options.onStateChange('connecting');
  await advanceTime();
  radio.peers.maya.options.onStateChange('connected');

  expect(radio.getRecipientIds()).toContain('maya');
  expect(radio.peers.maya.messages.at(-1)).toMatchObject({
    type: 'start',
    isLate: true,
  });
});

describe('with the camera on', () => {
  beforeEach(() =>
    radio.transmitter.setCamera({isCameraOn: true, facingMode: 'user'}),
  );

  test('opens it only on air', async () => {
    await advanceTime();
    expect(radio.media.isCapturing()).toBe(false);
    await radio.pressButton();
    expect(radio.peers.maya.outgoing.video.track).toBe(
      radio.getVideoTrack('crew'),
    );

    await radio.releaseButton();

    expect(radio.media.isCapturing()).toBe(false);
  });

  test('flips it during a transmission', async () => {
    await radio.pressButton();

    radio.transmitter.setCamera({isCameraOn: true, facingMode: 'environment'});
    await advanceTime();

    expect(radio.peers.maya.outgoing.video.track.facingMode).toBe(
      'environment',
    );
  });

  test('keeps the voice when the camera fails', async () => {
    const error = new DomainError('capture-failed', 'The device is busy');
    radio.media.services.webrtc.openCamera.mockRejectedValueOnce(error);

    await radio.pressButton();

    expect(radio.getRecipientIds()).toEqual(['maya', 'theo']);
  });
});
