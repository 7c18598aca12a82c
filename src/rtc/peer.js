import * as v from 'valibot';
import {createId} from '../utils/ids';
import {createConnection} from './connection';
import {getReconnectDelayMs, NEGOTIATION_TIMEOUT_MS} from './retryPolicy';

const EXPECTED_OFFER_TIMEOUT_MS = 1000;

const messageSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({}));

/**
 * Keeps a connection to remoteUserId until closePeer. One side is the offerer;
 * the other requests an offer when it needs one. Each offer has an id and a new
 * connection, so a stale answer is dropped.
 *
 * - getScope(): `{scope: 'channel'|'call'|'stream', scopeId}`, for the rules
 * - isStranger: true hides the IP address behind the relay
 * - expectsOffer: true delays the first request, as an offer is in transit
 * - directions: this side's transceivers, such as `{audio: 'sendrecv'}`
 * - onStateChange(state): `connecting`, `connected` or `failed`
 * - onVideoTrack(track): the remote video track, or null after it is gone
 * - onMessage(object): a data channel message, which the caller must validate
 * - transformRemoteSdp(sdp): optional
 */
export const createPeer = (
  {webrtc, signaling, getIceConfiguration},
  {remoteUserId, isOfferer, isStranger = false, getScope, ...options},
) => {
  const outgoingMediaByKind = {};
  let attempt = null;
  let state = 'connecting';
  let volume = 0;
  let failureCount = 0;
  let lastOfferId = null;
  let timer = null;
  let isClosed = false;

  const setState = nextState => {
    if (state !== nextState) {
      state = nextState;
      options.onStateChange?.(state);
    }
  };

  const startTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const closeAttempt = () => {
    const closedAttempt = attempt;
    attempt = null;
    clearTimeout(timer);
    closedAttempt?.audioOutput?.close();
    closedAttempt?.connection?.closeConnection();
    if (closedAttempt?.hasVideoTrack) {
      options.onVideoTrack?.(null);
    }
  };

  const failAttempt = failedAttempt => {
    if (failedAttempt !== attempt) {
      return;
    }
    closeAttempt();
    failureCount += 1;
    const delayMs = getReconnectDelayMs(failureCount);
    if (delayMs !== null) {
      startTimer(startNegotiation, delayMs);
    }
    setState(delayMs === null ? 'failed' : 'connecting');
  };

  const startTimeout = current =>
    startTimer(() => failAttempt(current), NEGOTIATION_TIMEOUT_MS);

  const sendSignal = (current, signal) =>
    route.sendSignal({...signal, offerId: lastOfferId}).catch(() => {
      if (state !== 'connected') {
        failAttempt(current);
      }
    });

  const handleTrack = (current, track) => {
    if (track.kind === 'audio') {
      current.audioOutput?.close();
      current.audioOutput = webrtc.createAudioOutput(track);
      current.audioOutput.setVolume(volume);
    } else {
      current.hasVideoTrack = true;
      options.onVideoTrack?.(track);
    }
  };

  const handleOpen = () => {
    clearTimeout(timer);
    failureCount = 0;
    route.clearSignal();
    setState('connected');
  };

  const handleText = text => {
    const result = v.safeParse(messageSchema, text);
    if (result.success) {
      options.onMessage?.(result.output);
    }
  };

  const openConnection = async current => {
    const configuration = await getIceConfiguration(isStranger);
    if (current !== attempt) {
      return;
    }
    current.connection = createConnection({
      webrtc,
      configuration,
      directions: options.directions,
      transformRemoteSdp: options.transformRemoteSdp,
      getOutgoingMedia: kind => outgoingMediaByKind[kind] ?? {},
      onDescription: description => sendSignal(current, description),
      onTrack: track => handleTrack(current, track),
      onOpen: handleOpen,
      onText: handleText,
      onFailure: () => failAttempt(current),
    });
    await (isOfferer
      ? current.connection.sendOffer()
      : current.connection.receiveDescription(current.offer));
  };

  const startAttempt = (offer = null) => {
    closeAttempt();
    const current = {offer, startedAt: Date.now()};
    attempt = current;
    if (isOfferer || offer) {
      lastOfferId = offer?.offerId ?? createId();
      openConnection(current).catch(() => failAttempt(current));
    } else {
      sendSignal(current, {type: 'request', requestId: createId()});
    }
    // An unanswered offer stays in the inbox, so its timeout starts at the answer.
    if (!isOfferer) {
      startTimeout(current);
    }
    setState('connecting');
  };

  const startNegotiation = () => startAttempt();

  const handleOffer = offer => {
    if (offer.offerId !== lastOfferId) {
      startAttempt(offer);
    } else if (attempt?.offer) {
      attempt.offer = offer;
      attempt.connection?.receiveDescription(offer);
    }
  };

  const handleAnswer = answer => {
    if (answer.offerId !== lastOfferId || !attempt?.connection) {
      return;
    }
    // A different answer means that the answerer restarted during negotiation.
    if (attempt.answer && attempt.answer.sdp !== answer.sdp) {
      startNegotiation();
      return;
    }
    if (state !== 'connected') {
      startTimeout(attempt);
    }
    attempt.answer = answer;
    attempt.connection.receiveDescription(answer);
  };

  const handleRequest = request => {
    const hasCrossedOffer =
      attempt !== null &&
      !attempt.answer &&
      request.offerId !== lastOfferId &&
      Date.now() - attempt.startedAt < NEGOTIATION_TIMEOUT_MS;
    if (!hasCrossedOffer) {
      startNegotiation();
    }
  };

  const handlersByType = isOfferer
    ? {answer: handleAnswer, request: handleRequest}
    : {offer: handleOffer};
  const route = signaling.openRoute({
    remoteUserId,
    getScope,
    onSignal: signal => handlersByType[signal.type]?.(signal),
  });
  route.deliverStoredSignal();
  if (!attempt && options.expectsOffer) {
    startTimer(startNegotiation, EXPECTED_OFFER_TIMEOUT_MS);
  } else if (!attempt) {
    startNegotiation();
  }

  return {
    getState: () => state,

    /** Sends track, or stops with null. See configureSender for encoding. */
    setOutgoingTrack: async (kind, track, encoding) => {
      outgoingMediaByKind[kind] = {track, encoding};
      await attempt?.connection?.updateSender(kind);
    },

    /** Remote audio is silent until this is above 0. The maximum is 1. */
    setVolume: nextVolume => {
      volume = nextVolume;
      attempt?.audioOutput?.setVolume(volume);
    },

    /** Returns false if the connection is not open. */
    sendMessage: message =>
      attempt?.connection?.sendText(JSON.stringify(message)) ?? false,

    getStats: async () => attempt?.connection?.getStats() ?? new Map(),

    /** Negotiates a new connection at once, as after a network change. */
    reconnectPeer: () => {
      if (!isClosed) {
        failureCount = 0;
        startNegotiation();
      }
    },

    closePeer: () => {
      if (!isClosed) {
        isClosed = true;
        closeAttempt();
        route.closeRoute();
      }
    },
  };
};
