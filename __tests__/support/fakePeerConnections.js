const createEventTarget = fields => {
  const listeners = {};
  return {
    ...fields,
    addEventListener: (type, listener) => {
      listeners[type] = listener;
    },
    emitEvent: (type, event) => listeners[type]?.(event),
  };
};

const createTransceiver = kind => {
  let encoding = {active: true};
  const sender = {
    track: null,
    getParameters: () => ({encodings: [{...encoding}]}),
    setParameters: async ({encodings}) => {
      [encoding] = encodings;
    },
    replaceTrack: async track => {
      sender.track = track;
    },
  };
  return {sender, receiver: {track: {kind}}};
};

const setChannelState = ({dataChannel}, readyState, eventType) => {
  dataChannel.readyState = readyState;
  dataChannel.emitEvent(eventType);
};

/**
 * Returns a WebRTC service whose SDP is an index into connections. Two
 * connections open when the offerer applies the answer to its own offer.
 */
export const createFakePeerConnections = () => {
  const connections = [];
  const network = {isBlocked: false};

  const createConnection = configuration => {
    const sdp = String(connections.length);
    const transceivers = [createTransceiver('audio')];
    const connection = createEventTarget({
      configuration,
      dataChannel: createEventTarget({
        readyState: 'connecting',
        send: data =>
          connection.remote.dataChannel.emitEvent('message', {data}),
      }),
      createDataChannel: () => connection.dataChannel,
      addTransceiver: () => {},
      getTransceivers: () => transceivers,
      setLocalDescription: async () => {
        const type = connection.remote ? 'answer' : 'offer';
        connection.localDescription = {type, sdp};
      },
      setRemoteDescription: async description => {
        connection.remote = connections[description.sdp];
        if (connection.remote.remote === connection && !network.isBlocked) {
          setChannelState(connection, 'open', 'open');
          setChannelState(connection.remote, 'open', 'open');
        }
      },
      close: () => setChannelState(connection, 'closed', 'close'),
    });
    connections.push(connection);
    return connection;
  };

  return {
    webrtc: {createConnection},
    network,
    connections,
    getOpenConnections: () =>
      connections.filter(({dataChannel}) => dataChannel.readyState === 'open'),
  };
};
