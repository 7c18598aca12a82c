import {DomainError} from '../../functions/shared/errors';
import {createEmitter} from '../utils/emitter';
import {readAudioStats} from './audioStats';
import {createLeaseRequester} from './floorLease';
import {createLeaseMonitor} from './leaseMonitor';
import {planPeers} from './peerPlan';
import {createPeerPool} from './peerPool';
import {createPlaybackQueue} from './playbackQueue';
import {createReceiver} from './receiver';
import {createTransmitter} from './transmitter';

const STOPPED_INPUTS = {
  // Each is `{id, type, videoEnabled, isAudible, volume, floor, liveMemberIds,
  // onlineCount}`. The active channel is first, and an idle floor is null.
  channels: [],
  blockedUserIds: new Set(),
  isOnline: false,
  networkChangeCount: 0,
  isPaused: false,
  playbackRate: 1,
};

/**
 * The voice engine. It decides what is audible: the user's own transmission
 * silences everything, then comes live speech on the active channel, and any
 * other speech plays only when nothing else does.
 *
 * It emits `{type, payload}`: `activity` (changed fields), `heard`, `error`.
 */
export const createRadio = ({
  userId,
  services,
  openPeer,
  updateFloor,
  sendClip,
}) => {
  const events = createEmitter();
  const videoChanges = createEmitter();
  const pool = createPeerPool({userId, openPeer});
  const leaseMonitor = createLeaseMonitor(updateFloor);
  let inputs = STOPPED_INPUTS;
  let transmission = null;
  let localVideoTrack = null;

  const emitActivity = payload => events.emit({type: 'activity', payload});
  const emitHeard = payload => events.emit({type: 'heard', payload});
  const emitError = payload => events.emit({type: 'error', payload});
  const getChannel = channelId =>
    inputs.channels.find(({id}) => id === channelId);
  const isSilenced = () => inputs.isPaused || transmission?.status === 'live';

  const applyPriorities = () => {
    if (isSilenced()) {
      receiver.interruptReception();
    }
    queue.setHeld(isSilenced() || receiver.isBusy() || !inputs.isOnline);
  };

  const queue = createPlaybackQueue({
    player: services.player,
    getVolume: channelId => getChannel(channelId)?.volume ?? 0,
    onChange: playingClip => emitActivity({playingClip}),
    onProgress: positionMs => emitActivity({positionMs}),
    onPlayed: ({channelId, id}) => emitHeard({channelId, transmissionId: id}),
    onFailure: ({id}) =>
      emitError(
        new DomainError('playback-failed', `Clip "${id}" did not play`),
      ),
  });

  const receiver = createReceiver({
    userId,
    pool,
    getChannel,
    canPlay: (channelId, currentChannelId = channelId) =>
      !isSilenced() &&
      (channelId === inputs.channels[0].id ||
        (channelId === currentChannelId && !queue.isPlaying())),
    onHeard: emitHeard,
    onChange: () => {
      const {channelId, link} = receiver.getReception() ?? {};
      applyPriorities();
      emitActivity({
        reception: link ? {channelId, speakerId: link.userId} : null,
      });
      videoChanges.emit();
    },
  });

  const transmitter = createTransmitter({
    services,
    pool,
    requestLease: createLeaseRequester(updateFloor),
    onClip: sendClip,
    onError: emitError,
    onVideoTrack: track => {
      localVideoTrack = track;
      videoChanges.emit();
    },
    onChange: nextTransmission => {
      transmission = nextTransmission;
      applyPriorities();
      emitActivity({transmission});
    },
  });

  pool.subscribeToLinks(() =>
    emitActivity({
      linkCountsByChannelId: Object.fromEntries(
        inputs.channels
          .map(({id}) => [id, pool.getLinks(id).length])
          .filter(([, linkCount]) => linkCount > 0),
      ),
    }),
  );

  const setInputs = nextInputs => {
    const hasSwitchedNetwork =
      inputs.networkChangeCount !== nextInputs.networkChangeCount;
    inputs = nextInputs;
    const reachableChannels = inputs.isOnline ? inputs.channels : [];
    if (hasSwitchedNetwork && inputs.isOnline) {
      pool.reconnectPeers();
    }
    pool.setPlans(
      planPeers({
        userId,
        channels: reachableChannels.filter(({isAudible}) => isAudible),
        blockedUserIds: inputs.blockedUserIds,
      }),
    );
    leaseMonitor.setChannels(reachableChannels);
    receiver.updateReception();
    queue.applySettings(inputs.playbackRate);
    applyPriorities();
  };

  return {
    transmitter,
    queue,
    setInputs,
    subscribe: events.subscribe,
    subscribeToVideo: videoChanges.subscribe,

    /** Returns the camera track of the speaker on channelId, or null. */
    getVideoTrack: channelId => {
      if (transmission?.channelId === channelId) {
        return localVideoTrack;
      }
      const reception = receiver.getReception();
      return reception?.channelId === channelId && reception.hasVideo
        ? reception.link.getVideoTrack()
        : null;
    },

    /** Returns the amplitude, from 0 to 1, of the live speech being played. */
    readSpeechLevel: async () => {
      const peer = receiver.getReception()?.link.peer;
      const stats = peer && (await readAudioStats(peer, 'inbound-rtp'));
      return stats?.audioLevel ?? 0;
    },

    stopRadio: () => {
      queue.removeEntries(() => true);
      transmitter.cancelTransmission();
      receiver.interruptReception();
      setInputs(STOPPED_INPUTS);
    },
  };
};
