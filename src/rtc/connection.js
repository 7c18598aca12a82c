import {createEmitter} from '../utils/emitter';
import {applyTimeout, createSerialQueue} from '../utils/promises';
import {configureSender} from './senders';

const CANDIDATE_BATCH_DELAY_MS = 10;
const STEP_TIMEOUT_MS = 10000;

// An active TCP candidate is gathered late, and would cost a second signal write.
const acceptsConnections = ({candidate}) =>
  !candidate.includes('tcptype active');

/**
 * One RTCPeerConnection, negotiated once. Any failure calls onFailure, and
 * createPeer replaces the connection. Nothing is called after closeConnection.
 */
export const createConnection = ({
  webrtc,
  configuration,
  directions,
  getOutgoingMedia,
  transformRemoteSdp = sdp => sdp,
  ...callbacks
}) => {
  const connection = webrtc.createConnection(configuration);
  const dataChannel = connection.createDataChannel('control', {
    negotiated: true,
    id: 0,
  });
  const runInOrder = createSerialQueue();
  const closeEvents = createEmitter();
  const sendersByKind = {};
  const localCandidates = [];
  let localDescription = null;
  let remoteCandidateCount = 0;
  let hasRemoteDescription = false;
  let publishTimer = null;
  let isClosed = false;

  const invokeCallback = (callbackName, value) =>
    !isClosed && callbacks[callbackName](value);

  // A request that is pending when the connection closes never settles.
  const resolveOnClose = (request, fallbackValue) =>
    new Promise((resolve, reject) => {
      const unsubscribe = closeEvents.subscribe(() => resolve(fallbackValue));
      request.then(resolve, reject).finally(unsubscribe);
    });

  const runStep = step =>
    runInOrder(
      async () =>
        !isClosed && applyTimeout(resolveOnClose(step()), STEP_TIMEOUT_MS),
    ).catch(error => invokeCallback('onFailure', error));

  const schedulePublish = () => {
    clearTimeout(publishTimer);
    publishTimer = setTimeout(() => {
      if (localDescription && dataChannel.readyState !== 'open') {
        const {type, sdp} = localDescription;
        invokeCallback('onDescription', {
          type,
          sdp,
          candidates: localCandidates,
        });
      }
    }, CANDIDATE_BATCH_DELAY_MS);
  };

  const applyOutgoingMedia = async kind =>
    sendersByKind[kind] &&
    configureSender(sendersByKind[kind], getOutgoingMedia(kind));

  // An answerer's encodings exist only once its local description is set.
  const createLocalDescription = async () => {
    await connection.setLocalDescription();
    const description = connection.localDescription;
    for (const {sender, receiver} of connection.getTransceivers()) {
      const {kind} = receiver.track;
      if (directions[kind]?.startsWith('send')) {
        sendersByKind[kind] = sender;
      }
    }
    await Promise.all(Object.keys(sendersByKind).map(applyOutgoingMedia));
    localDescription = description;
    schedulePublish();
  };

  const applyRemoteDescription = async ({type, sdp}) => {
    await connection.setRemoteDescription({type, sdp: transformRemoteSdp(sdp)});
    if (type === 'offer') {
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction =
          directions[transceiver.receiver.track.kind] ?? 'inactive';
      }
      await createLocalDescription();
    }
  };

  connection.addEventListener('icecandidate', ({candidate}) => {
    if (candidate?.candidate && acceptsConnections(candidate)) {
      localCandidates.push(candidate.toJSON());
      schedulePublish();
    }
  });
  connection.addEventListener('track', ({track}) =>
    invokeCallback('onTrack', track),
  );
  connection.addEventListener('connectionstatechange', () => {
    const {connectionState} = connection;
    if (['disconnected', 'failed'].includes(connectionState)) {
      invokeCallback(
        'onFailure',
        new Error(`connectionState is ${connectionState}`),
      );
    }
  });
  dataChannel.addEventListener('open', () => invokeCallback('onOpen'));
  dataChannel.addEventListener('message', ({data}) =>
    invokeCallback('onText', data),
  );
  dataChannel.addEventListener('close', () =>
    invokeCallback('onFailure', new Error('The data channel closed')),
  );

  return {
    sendOffer: () =>
      runStep(async () => {
        for (const [kind, direction] of Object.entries(directions)) {
          connection.addTransceiver(kind, {direction});
        }
        await createLocalDescription();
      }),

    /** Applies a description once, and the candidates that are new. */
    receiveDescription: signal =>
      runStep(async () => {
        if (!hasRemoteDescription) {
          hasRemoteDescription = true;
          await applyRemoteDescription(signal);
        }
        for (const candidate of signal.candidates.slice(remoteCandidateCount)) {
          remoteCandidateCount += 1;
          await connection.addIceCandidate(candidate);
        }
      }),

    updateSender: kind => runStep(() => applyOutgoingMedia(kind)),

    sendText: text => {
      const isOpen = dataChannel.readyState === 'open';
      if (isOpen) {
        dataChannel.send(text);
      }
      return isOpen;
    },

    getStats: () => resolveOnClose(connection.getStats(), new Map()),

    closeConnection: () => {
      if (!isClosed) {
        isClosed = true;
        clearTimeout(publishTimer);
        connection.close();
        closeEvents.emit();
      }
    },
  };
};
