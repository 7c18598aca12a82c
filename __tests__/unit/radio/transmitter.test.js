import {DomainError} from '../../../functions/shared/errors';
import {CONFIRMATION_TIMEOUT_MS} from '../../../src/radio/floorLease';
import {REQUESTING_DELAY_MS, TAIL_MS} from '../../../src/radio/transmitter';
import {createDeferred, RECORDED_FILE} from '../../support/radioFakes';
import {advanceTime, createTestRadio} from '../../support/testRadio';

jest.useFakeTimers();

let radio;

const pressButton = async (channelId = 'crew', durationMs = 500) => {
  radio.transmitter.startTransmission(channelId);
  await advanceTime(durationMs);
};

const releaseButton = async (durationMs = TAIL_MS) => {
  radio.transmitter.releaseTransmission();
  await advanceTime(durationMs);
};

const delayGrant = () => {
  const grant = createDeferred();
  radio.updateFloor.mockReturnValueOnce(grant.promise);
  return async () => {
    grant.resolve({isGranted: true, transmissionId: 'late'});
    await advanceTime();
  };
};

const getRecipientIds = () =>
  Object.keys(radio.peers).filter(id => {
    const {audio} = radio.peers[id].outgoing;
    return audio?.track.enabled && audio.encoding.active;
  });

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('opens the microphone during the request, but sends no speech', async () => {
  delayGrant();

  await pressButton();

  expect(radio.media.isCapturing()).toBe(true);
  expect(getRecipientIds()).toEqual([]);
  expect(radio.peers.maya.messages).toEqual([]);
});

test.each([false, true])(
  'before the grant, sends silence only if capturesOnlyWhileSending: %s',
  async capturesOnlyWhileSending => {
    Object.assign(radio.media.services.webrtc, {capturesOnlyWhileSending});
    delayGrant();

    await pressButton();

    expect(radio.peers.maya.outgoing.audio).toMatchObject({
      track: {enabled: false},
      encoding: {active: capturesOnlyWhileSending},
    });
  },
);

test('answers a press with a haptic at once', () => {
  radio.transmitter.startTransmission('crew');

  expect(radio.media.services.haptics.triggerFeedback.mock.calls).toEqual([
    ['light'],
  ]);
});

test.each([
  [REQUESTING_DELAY_MS - 1, ['live']],
  [REQUESTING_DELAY_MS, ['requesting', 'live']],
])('with a grant after %i ms, reports %j', async (delayMs, expected) => {
  const deliverGrant = delayGrant();
  await pressButton('crew', delayMs);

  await deliverGrant();
  await advanceTime(REQUESTING_DELAY_MS);

  expect(radio.getTransmissionStatuses()).toEqual(expected);
});

describe('while a sender is being activated', () => {
  let activation;

  const finishActivation = async () => {
    activation.resolve();
    await advanceTime();
  };

  beforeEach(async () => {
    activation = createDeferred();
    const deliverGrant = delayGrant();
    await pressButton();
    jest
      .spyOn(radio.peers.maya, 'setOutgoingTrack')
      .mockReturnValueOnce(activation.promise);
    await deliverGrant();
  });

  test('delays the permit tone', async () => {
    expect(radio.getTones()).toEqual([]);

    await finishActivation();

    expect(radio.getTones()).toEqual(['granted']);
  });

  test('does not go on air after a cancellation', async () => {
    radio.transmitter.cancelTransmission();

    await finishActivation();

    expect(radio.getTransmissionStatuses()).toEqual(['requesting']);
    expect(radio.media.isCapturing()).toBe(false);
  });
});

test('sends speech only to the members of its channel', async () => {
  await pressButton();

  expect(getRecipientIds()).toEqual(['maya', 'theo']);
});

test('plays the permit tone only once speech is sent and recorded', async () => {
  let stateAtTone;
  radio.media.services.player.playTone.mockImplementationOnce(() => {
    stateAtTone = [
      getRecipientIds().length,
      radio.media.recordings[0].start.mock.calls.length,
    ];
  });

  await pressButton();

  expect(stateAtTone).toEqual([2, 1]);
});

test('publishes the floor with a heartbeat as soon as it is granted', async () => {
  await pressButton('crew', 0);

  expect(radio.getFloorActions()).toEqual(['request', 'heartbeat']);
});

test('keeps sending during the tail', async () => {
  await pressButton();

  await releaseButton(TAIL_MS - 1);

  expect(getRecipientIds()).toEqual(['maya', 'theo']);
});

test('closes the microphone, frees the floor and saves the clip after the tail', async () => {
  await pressButton('crew', 1000);

  await releaseButton();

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
  await pressButton();

  await releaseButton();

  expect(radio.peers.maya.messages).toMatchObject([
    {type: 'start', channelId: 'crew', transmissionId: 'alex-1', isLate: false},
    {type: 'end', transmissionId: 'alex-1', packetCount: 100},
  ]);
});

test('continues the transmission on a press during the tail', async () => {
  await pressButton();
  await releaseButton(TAIL_MS - 1);

  await pressButton();

  expect(radio.getTones()).toEqual(['granted']);
  expect(getRecipientIds()).toEqual(['maya', 'theo']);
});

test('frees a floor that is granted after the release', async () => {
  const deliverGrant = delayGrant();
  await pressButton();
  await releaseButton(0);

  await deliverGrant();
  await advanceTime(5000);

  expect(radio.getFloorActions()).toEqual(['request', 'release']);
  expect(radio.media.isCapturing()).toBe(false);
  expect(radio.sendClip).not.toHaveBeenCalled();
});

test('does not request the floor for a press that ended behind a slow request', async () => {
  const deliverGrant = delayGrant();
  await pressButton();
  await releaseButton(0);
  await pressButton();
  await releaseButton(0);

  await deliverGrant();

  expect(radio.getFloorActions()).toEqual(['request', 'release']);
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
    await pressButton();
    await releaseButton();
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
    await pressButton();

    await deliverStats();

    const types = radio.peers.maya.messages.map(({type}) => type);
    expect(types).toEqual(['start', 'end', 'start']);
  });
});

test('closes a microphone that opens after the release', async () => {
  radio.transmitter.startTransmission('crew');

  await releaseButton(0);

  expect(radio.media.tracks).toMatchObject([{isOpen: false}]);
  expect(radio.peers.maya.outgoing.audio).toBeUndefined();
});

test('sends nothing to a channel whose grant arrives after a switch', async () => {
  const deliverGrant = delayGrant();
  await pressButton('crew');
  await pressButton('gate');

  await deliverGrant();

  expect(getRecipientIds()).toEqual(['jonas']);
});

test('signals busy and closes the microphone when the floor is denied', async () => {
  radio.updateFloor.mockResolvedValueOnce({isGranted: false, holderId: 'maya'});

  await pressButton();

  expect(radio.getTones()).toEqual(['busy']);
  expect(radio.media.services.haptics.triggerFeedback).toHaveBeenCalledWith(
    'error',
  );
  expect(radio.media.isCapturing()).toBe(false);
});

test.each([
  [54999, ['granted']],
  [59999, ['granted', 'warning']],
  [60000, ['granted', 'warning', 'ended']],
])('after holding for %i ms, has played %j', async (durationMs, expected) => {
  await pressButton('crew', durationMs);

  expect(radio.getTones()).toEqual(expected);
  expect(radio.media.isCapturing()).toBe(durationMs < 60000);
});

test('ends without an error when the server reaches the limit first', async () => {
  const {openMicrophone} = radio.media.services.webrtc;
  const microphone = createDeferred();
  openMicrophone.mockReturnValueOnce(microphone.promise);
  await pressButton('crew', 500);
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
    await pressButton('crew', 0);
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

  await pressButton();

  expect(radio.getErrorCodes()).toEqual(['capture-failed']);
  expect(radio.getFloorActions().at(-1)).toBe('release');
});

test('stays on air when the recorder fails, and reports it afterwards', async () => {
  radio.media.services.recorder.prepareRecording.mockRejectedValueOnce(
    new Error('The recorder is busy'),
  );
  await pressButton();
  expect(getRecipientIds()).toEqual(['maya', 'theo']);

  await releaseButton();

  expect(radio.getErrorCodes()).toEqual(['clip-not-recorded']);
});

test('stops sending to a removed member who shares another channel', async () => {
  radio.updateChannel('gate', {liveMemberIds: ['alex', 'maya']});
  await pressButton();

  radio.updateChannel('crew', {liveMemberIds: ['alex', 'theo']});

  expect(getRecipientIds()).toEqual(['theo']);
  expect(radio.peers.maya.isClosed).toBe(false);
});

test('resumes sending to a listener who reconnects, and marks the start late', async () => {
  await pressButton();

  radio.peers.maya.options.onStateChange('connecting');
  await advanceTime();
  radio.peers.maya.options.onStateChange('connected');

  expect(getRecipientIds()).toContain('maya');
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
    await pressButton();
    expect(radio.peers.maya.outgoing.video.track).toBe(
      radio.getVideoTrack('crew'),
    );

    await releaseButton();

    expect(radio.media.isCapturing()).toBe(false);
  });

  test('flips it during a transmission', async () => {
    await pressButton();

    radio.transmitter.setCamera({isCameraOn: true, facingMode: 'environment'});
    await advanceTime();

    expect(radio.peers.maya.outgoing.video.track.facingMode).toBe(
      'environment',
    );
  });

  test('keeps the voice when the camera fails', async () => {
    const error = new DomainError('capture-failed', 'The device is busy');
    radio.media.services.webrtc.openCamera.mockRejectedValueOnce(error);

    await pressButton();

    expect(getRecipientIds()).toEqual(['maya', 'theo']);
  });
});
