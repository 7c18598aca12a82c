import {REQUESTING_DELAY_MS} from '../../../src/radio/transmitter';
import {createDeferred} from '../../support/radioFakes';
import {advanceTime, createTestRadio} from '../../support/testRadio';

jest.useFakeTimers();

let radio;

beforeEach(() => {
  radio = createTestRadio();
});
afterEach(() => radio.stopRadio());

test('opens the microphone during the request, but sends no speech', async () => {
  radio.delayGrant();

  await radio.pressButton();

  expect(radio.media.isCapturing()).toBe(true);
  expect(radio.getRecipientIds()).toEqual([]);
  expect(radio.peers.maya.messages).toEqual([]);
});

test.each([false, true])(
  'before the grant, sends silence only if capturesOnlyWhileSending: %s',
  async capturesOnlyWhileSending => {
    Object.assign(radio.media.services.webrtc, {capturesOnlyWhileSending});
    radio.delayGrant();

    await radio.pressButton();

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
  const deliverGrant = radio.delayGrant();
  await radio.pressButton('crew', delayMs);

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
    const deliverGrant = radio.delayGrant();
    await radio.pressButton();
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
  await radio.pressButton();

  expect(radio.getRecipientIds()).toEqual(['maya', 'theo']);
});

test('plays the permit tone only once speech is sent and recorded', async () => {
  let stateAtTone;
  radio.media.services.player.playTone.mockImplementationOnce(() => {
    stateAtTone = [
      radio.getRecipientIds().length,
      radio.media.recordings[0].start.mock.calls.length,
    ];
  });

  await radio.pressButton();

  expect(stateAtTone).toEqual([2, 1]);
});

test('publishes the floor with a heartbeat as soon as it is granted', async () => {
  await radio.pressButton('crew', 0);

  expect(radio.getFloorActions()).toEqual(['request', 'heartbeat']);
});

test('frees a floor that is granted after the release', async () => {
  const deliverGrant = radio.delayGrant();
  await radio.pressButton();
  await radio.releaseButton(0);

  await deliverGrant();
  await advanceTime(5000);

  expect(radio.getFloorActions()).toEqual(['request', 'release']);
  expect(radio.media.isCapturing()).toBe(false);
  expect(radio.sendClip).not.toHaveBeenCalled();
});

test('does not request the floor for a press that ended behind a slow request', async () => {
  const deliverGrant = radio.delayGrant();
  await radio.pressButton();
  await radio.releaseButton(0);
  await radio.pressButton();
  await radio.releaseButton(0);

  await deliverGrant();

  expect(radio.getFloorActions()).toEqual(['request', 'release']);
});

test('closes a microphone that opens after the release', async () => {
  radio.transmitter.startTransmission('crew');

  await radio.releaseButton(0);

  expect(radio.media.tracks).toMatchObject([{isOpen: false}]);
  expect(radio.peers.maya.outgoing.audio).toBeUndefined();
});

test('sends nothing to a channel whose grant arrives after a switch', async () => {
  const deliverGrant = radio.delayGrant();
  await radio.pressButton('crew');
  await radio.pressButton('gate');

  await deliverGrant();

  expect(radio.getRecipientIds()).toEqual(['jonas']);
});

test('signals busy and closes the microphone when the floor is denied', async () => {
  radio.updateFloor.mockResolvedValueOnce({isGranted: false, holderId: 'maya'});

  await radio.pressButton();

  expect(radio.getTones()).toEqual(['busy']);
  expect(radio.media.services.haptics.triggerFeedback).toHaveBeenCalledWith(
    'error',
  );
  expect(radio.media.isCapturing()).toBe(false);
});
