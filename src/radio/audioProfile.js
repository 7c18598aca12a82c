// Short packets save delay and double the headers, so only a small channel uses
// them. Packet time is negotiated once, and changing it costs a new connection:
// a connection keeps short packets for as long as they fit into the budget.
const SHORT_PACKET_TIME_MS = 10;
export const DEFAULT_PACKET_TIME_MS = 20;
const MAX_INITIAL_LISTENER_COUNT = 4;
const MAX_RETAINED_LISTENER_COUNT = 9;

// A speaker uploads one copy per listener. This is less than half of what 24
// default Opus senders need.
const UPLOAD_BUDGET_BPS = 684000;
// IP, UDP, RTP and SRTP headers of 50 packets a second.
const HEADER_BPS = 20000;
const MAX_SPEECH_BPS = 32000;

/** currentPacketTimeMs is that of the existing connection, if there is one. */
export const getPacketTimeMs = (listenerCount, currentPacketTimeMs) => {
  if (listenerCount > MAX_RETAINED_LISTENER_COUNT) {
    return DEFAULT_PACKET_TIME_MS;
  }
  const initialPacketTimeMs =
    listenerCount > MAX_INITIAL_LISTENER_COUNT
      ? DEFAULT_PACKET_TIME_MS
      : SHORT_PACKET_TIME_MS;
  return currentPacketTimeMs ?? initialPacketTimeMs;
};

export const getSpeechBitrate = listenerCount =>
  Math.min(
    MAX_SPEECH_BPS,
    Math.floor(UPLOAD_BUDGET_BPS / listenerCount - HEADER_BPS),
  );

const formatAudioSection = (section, packetTimeMs) =>
  section
    .replace(/^a=extmap:(?!.*sdes:mid).*\r\n/gm, '')
    .concat(`a=ptime:${packetTimeMs}\r\n`);

/**
 * Makes the side that receives sdp send audio packets of packetTimeMs, without
 * optional header extensions.
 */
export const applyPacketFormat = (sdp, packetTimeMs) =>
  sdp
    .split(/^(?=m=)/m)
    .map(section =>
      section.startsWith('m=audio')
        ? formatAudioSection(section, packetTimeMs)
        : section,
    )
    .join('');
