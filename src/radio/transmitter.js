import {DomainError} from '../../functions/shared/errors';
import {MAX_TRANSMISSION_MS} from '../../functions/shared/radio';
import {createLocalCapture} from '../rtc/localCapture';
import {createBroadcast} from './broadcast';
import {createClipRecording} from './clipRecording';

// People release the button during their last syllable.
export const TAIL_MS = 300;
const WARNING_LEAD_MS = 5000;
// A quicker grant skips the status `requesting`, which would only flicker, and
// whose rendering would delay the grant.
export const REQUESTING_DELAY_MS = 100;

/**
 * Runs one transmission at a time. onChange receives null, or `{channelId,
 * status, startedAt}` with the status `requesting` or `live`. onClip receives
 * `{channelId, transmissionId, file}` and can return a promise.
 */
export const createTransmitter = ({
  services: {webrtc, recorder, player, haptics},
  pool,
  requestLease,
  onChange,
  onVideoTrack,
  onClip,
  onError,
}) => {
  let current = null;
  // A listener who gets the next `start` before `end` would repeat the clip.
  let endAnnounced = null;
  let cameraSettings = {isCameraOn: false};

  const camera = createLocalCapture(webrtc, ({videoTrack}) => {
    const liveTrack = current?.transmissionId ? videoTrack : null;
    onVideoTrack(liveTrack);
    return current?.broadcast.setVideoTrack(liveTrack);
  });

  const updateCamera = () => {
    const isCameraSuspended = !current?.transmissionId;
    camera.updateCapture({...cameraSettings, isCameraSuspended}).catch(onError);
  };

  const signalBusy = () => {
    player.playTone('busy');
    haptics.triggerFeedback('error');
  };

  const saveClip = async ({channelId, transmissionId, recording}) => {
    try {
      const file = await recording.finishRecording();
      await (file && onClip({channelId, transmissionId, file}));
    } catch (error) {
      onError(new DomainError('clip-not-recorded', error.message));
    }
  };

  /** Ends the transmission at once. error is the reason, if it failed. */
  const endTransmission = error => {
    const transmission = current;
    if (!transmission) {
      return;
    }
    current = null;
    Object.values(transmission.timers).forEach(timer => clearTimeout(timer));
    const closed = transmission.broadcast.closeBroadcast().catch(onError);
    if (transmission.transmissionId) {
      endAnnounced = closed;
    }
    transmission.lease.releaseLease(endAnnounced);
    saveClip(transmission);
    updateCamera();
    if (error) {
      signalBusy();
      onError(error);
    } else if (transmission.transmissionId) {
      player.playTone('ended');
    }
    onChange(null);
  };

  // The server's limit starts before the microphone opens, so it can end first.
  const handleLeaseLost = () =>
    endTransmission(
      Date.now() - current.requestedAt < MAX_TRANSMISSION_MS
        ? new DomainError('transmission-interrupted', 'The floor lease lapsed')
        : undefined,
    );

  const signalOnAir = () => {
    player.playTone('granted');
    haptics.triggerFeedback('heavy');
    updateCamera();
    onChange({
      channelId: current.channelId,
      status: 'live',
      startedAt: Date.now(),
    });
  };

  const handleGrant = async (transmission, transmissionId) => {
    const {broadcast, recording, timers} = transmission;
    transmission.transmissionId = transmissionId;
    const started = broadcast.startBroadcast(transmissionId);
    recording.startRecording();
    clearTimeout(timers.requesting);
    timers.limit = setTimeout(() => endTransmission(), MAX_TRANSMISSION_MS);
    timers.warning = setTimeout(
      () => player.playTone('warning'),
      MAX_TRANSMISSION_MS - WARNING_LEAD_MS,
    );
    await started;
    if (transmission === current) {
      signalOnAir();
    }
  };

  /** A press during the tail continues the same transmission. */
  const startTransmission = channelId => {
    if (current?.channelId === channelId) {
      clearTimeout(current.timers.tail);
      delete current.timers.tail;
      return;
    }
    endTransmission();
    const lease = requestLease(channelId, handleLeaseLost);
    const broadcast = createBroadcast({webrtc, pool, channelId});
    const recording = createClipRecording(recorder);
    const transmission = {
      channelId,
      lease,
      broadcast,
      recording,
      requestedAt: Date.now(),
      timers: {},
    };
    current = transmission;
    haptics.triggerFeedback('light');
    transmission.timers.requesting = setTimeout(
      () => onChange({channelId, status: 'requesting', startedAt: null}),
      REQUESTING_DELAY_MS,
    );
    Promise.all([
      lease.granted,
      broadcast.prepared,
      recording.prepared,
      endAnnounced,
    ]).then(
      ([id]) => transmission === current && handleGrant(transmission, id),
      error => transmission === current && endTransmission(error),
    );
  };

  const releaseTransmission = () => {
    if (current?.transmissionId) {
      current.timers.tail ??= setTimeout(() => endTransmission(), TAIL_MS);
    } else {
      endTransmission();
    }
  };

  return {
    signalBusy,
    startTransmission,
    releaseTransmission,
    cancelTransmission: () => endTransmission(),
    isPressed: () => current !== null && !current.timers.tail,

    /** settings is `{isCameraOn, facingMode}`. The camera opens only on air. */
    setCamera: settings => {
      cameraSettings = settings;
      updateCamera();
    },
  };
};
