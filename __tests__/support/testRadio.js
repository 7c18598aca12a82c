import {createRadio} from '../../src/radio/createRadio';
import {TAIL_MS} from '../../src/radio/transmitter';
import {createDeferred, createFakeMedia, createFloor} from './radioFakes';

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const createChannelInput = (id, remoteUserIds, fields) => ({
  id,
  type: 'private',
  videoEnabled: false,
  isAudible: true,
  volume: 1,
  floor: null,
  liveMemberIds: ['alex', ...remoteUserIds],
  onlineCount: remoteUserIds.length + 1,
  ...fields,
});

const createFakePeer = options => {
  const peer = {
    options,
    volume: 0,
    messages: [],
    outgoing: {},
    packetCount: 100,
    inboundStats: {},
    isClosed: false,
    reconnectPeer: jest.fn(() => options.onStateChange('connecting')),
    closePeer: () => Object.assign(peer, {isClosed: true}),
    setVolume: volume => Object.assign(peer, {volume}),
    sendMessage: message => peer.messages.push(message),
    setOutgoingTrack: async (kind, track, encoding) => {
      peer.outgoing[kind] = track && {track, encoding};
    },
    getStats: async () =>
      new Map([
        [
          'in',
          {
            type: 'inbound-rtp',
            kind: 'audio',
            packetsReceived: peer.packetCount,
            concealmentEvents: 0,
            fecPacketsReceived: 0,
            fecPacketsDiscarded: 0,
            ...peer.inboundStats,
          },
        ],
        [
          'out',
          {type: 'outbound-rtp', kind: 'audio', packetsSent: peer.packetCount},
        ],
      ]),
  };
  return peer;
};

/**
 * Starts the engine as alex, connected to maya and theo on the active channel
 * `crew` and to jonas on `gate`. It needs fake timers.
 */
export const createTestRadio = () => {
  const media = createFakeMedia();
  const peers = {};
  const events = [];
  const updateFloor = jest.fn(async () => ({
    isGranted: true,
    transmissionId: 'alex-1',
  }));
  const sendClip = jest.fn();
  const radio = createRadio({
    userId: 'alex',
    services: media.services,
    openPeer: options =>
      (peers[options.remoteUserId] = createFakePeer(options)),
    updateFloor,
    sendClip,
  });
  let inputs = {
    channels: [
      createChannelInput('crew', ['maya', 'theo']),
      createChannelInput('gate', ['jonas']),
    ],
    blockedUserIds: new Set(),
    isOnline: true,
    networkChangeCount: 0,
    isPaused: false,
    playbackRate: 1,
  };

  const updateInputs = changes => {
    inputs = {...inputs, ...changes};
    radio.setInputs(inputs);
  };

  const updateChannel = (channelId, changes) =>
    updateInputs({
      channels: inputs.channels.map(channel =>
        channel.id === channelId ? {...channel, ...changes} : channel,
      ),
    });

  const deliverAnnouncement = (userId, fields) =>
    peers[userId].options.onMessage({
      channelId: 'crew',
      transmissionId: `${userId}-1`,
      isLate: false,
      packetCount: 100,
      ...fields,
    });

  const getPayloads = type =>
    events.filter(event => event.type === type).map(({payload}) => payload);

  radio.subscribe(event => events.push(event));
  updateInputs({});
  Object.values(peers).forEach(peer => peer.options.onStateChange('connected'));

  return {
    ...radio,
    media,
    peers,
    updateFloor,
    sendClip,
    updateInputs,
    updateChannel,
    deliverAnnouncement,
    startSpeech: (userId, channelId = 'crew') => {
      updateChannel(channelId, {floor: createFloor(userId)});
      deliverAnnouncement(userId, {type: 'start', channelId});
    },
    endSpeech: async (userId, fields) => {
      deliverAnnouncement(userId, {type: 'end', ...fields});
      await advanceTime();
    },
    pressButton: async (channelId = 'crew', durationMs = 500) => {
      radio.transmitter.startTransmission(channelId);
      await advanceTime(durationMs);
    },
    releaseButton: async (durationMs = TAIL_MS) => {
      radio.transmitter.releaseTransmission();
      await advanceTime(durationMs);
    },
    /** Returns the function that delivers the next grant. */
    delayGrant: () => {
      const grant = createDeferred();
      updateFloor.mockReturnValueOnce(grant.promise);
      return async () => {
        grant.resolve({isGranted: true, transmissionId: 'late'});
        await advanceTime();
      };
    },
    getRecipientIds: () =>
      Object.keys(peers).filter(id => {
        const {audio} = peers[id].outgoing;
        return audio?.track.enabled && audio.encoding.active;
      }),
    getFloorActions: () => updateFloor.mock.calls.map(([{action}]) => action),
    getTones: () => media.services.player.playTone.mock.calls.flat(),
    getTransmissionStatuses: () =>
      getPayloads('activity').flatMap(item => item.transmission?.status ?? []),
    getHeardIds: () => getPayloads('heard').map(item => item.transmissionId),
    getErrorCodes: () => getPayloads('error').map(({code}) => code),
  };
};
