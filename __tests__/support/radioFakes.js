/** Returns a promise with its resolve and reject functions. */
export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  return deferred;
};

export const createClip = (id, fields) => ({
  id,
  channelId: 'crew',
  speakerId: 'maya',
  audioUrl: `url-${id}`,
  durationMs: 2000,
  waveform: [20, 60],
  startedAt: Date.now(),
  createdAt: Date.now(),
  ...fields,
});

export const createFloor = (holderId, transmissionId = `${holderId}-1`) => ({
  holderId,
  transmissionId,
  startedAt: Date.now(),
  heartbeatAt: Date.now(),
});

export const RECORDED_FILE = {
  uri: 'clip.m4a',
  contentType: 'audio/mp4',
  sizeBytes: 900,
  durationMs: 1300,
  levels: [0.5],
};

/** Returns audio services, and lists of everything that they have opened. */
export const createFakeMedia = () => {
  const tracks = [];
  const recordings = [];
  const playbacks = [];

  const openTrack = async fields => {
    tracks.push({...fields, enabled: true, isOpen: true});
    return tracks.at(-1);
  };

  const prepareRecording = async () => {
    const closeRecording = async () => {
      recording.isOpen = false;
      return RECORDED_FILE;
    };
    const recording = {
      isOpen: true,
      start: jest.fn(),
      stop: closeRecording,
      cancel: closeRecording,
    };
    recordings.push(recording);
    return recording;
  };

  const playAudio = options => {
    const {promise: result, resolve} = createDeferred();
    const finish = outcome => {
      playback.outcome = outcome;
      resolve(outcome);
    };
    const playback = {
      ...options,
      result,
      finish,
      stop: () => finish('stopped'),
      setRate: rate => Object.assign(playback, {rate}),
      setVolume: volume => Object.assign(playback, {volume}),
    };
    playbacks.push(playback);
    return playback;
  };

  return {
    tracks,
    recordings,
    playbacks,
    isCapturing: () => [...tracks, ...recordings].some(({isOpen}) => isOpen),
    getPlayedUris: () => playbacks.map(({uri}) => uri),
    services: {
      webrtc: {
        openMicrophone: jest.fn(() => openTrack({kind: 'audio'})),
        openCamera: jest.fn(({facingMode}) =>
          openTrack({kind: 'video', facingMode}),
        ),
        releaseTrack: track => Object.assign(track, {isOpen: false}),
      },
      recorder: {prepareRecording: jest.fn(prepareRecording)},
      player: {playAudio, playTone: jest.fn()},
      haptics: {triggerFeedback: jest.fn()},
    },
  };
};
