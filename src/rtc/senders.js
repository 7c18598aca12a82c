/**
 * Makes sender transmit track, or nothing if track is null. Android captures the
 * microphone for as long as any encoding is active, whatever its track. encoding
 * holds limits such as maxBitrate, and can set `active: false` to attach a track
 * without transmitting yet.
 */
export const configureSender = async (sender, {track = null, encoding}) => {
  const fields = {active: track !== null, ...encoding};
  const parameters = sender.getParameters();
  const [currentEncoding] = parameters.encodings;
  const hasChanges = Object.entries(fields).some(
    ([name, value]) => currentEncoding[name] !== value,
  );
  Object.assign(currentEncoding, fields);

  await Promise.all([
    sender.track !== track && sender.replaceTrack(track),
    hasChanges && sender.setParameters(parameters),
  ]);

  // react-native-webrtc resolves both calls even when they fail.
  const {active} = sender.getParameters().encodings[0];
  if (active !== fields.active || sender.track !== track) {
    throw new Error(`The sender did not apply active=${fields.active}`);
  }
};
