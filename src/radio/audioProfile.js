// A speaker uploads one copy per listener, so a large channel trades some delay
// and fidelity for less than half of the default bitrate.
const MIN_COMPACT_LISTENER_COUNT = 10;
// Packet time is negotiated once, so changing it costs a new connection. The
// lower threshold stops one member who comes and goes from causing that.
const MIN_RETAINED_LISTENER_COUNT = 6;
const COMPACT_BITRATE_BPS = 15000;
const COMPACT_PACKET_TIME_MS = 40;
const DEFAULT_PACKET_TIME_MS = 20;

export const isCompactProfile = (listenerCount, wasCompact = false) =>
  listenerCount >=
  (wasCompact ? MIN_RETAINED_LISTENER_COUNT : MIN_COMPACT_LISTENER_COUNT);

export const getPacketTimeMs = isCompact =>
  isCompact ? COMPACT_PACKET_TIME_MS : DEFAULT_PACKET_TIME_MS;

export const getAudioEncoding = listenerCount => ({
  maxBitrate: isCompactProfile(listenerCount) ? COMPACT_BITRATE_BPS : undefined,
});

const compactAudioSection = section =>
  section
    .replace(/^a=extmap:(?!.*sdes:mid).*\r\n/gm, '')
    .concat(`a=ptime:${COMPACT_PACKET_TIME_MS}\r\n`);

/**
 * Makes the side that receives sdp send half as many audio packets, without
 * optional header extensions. Headers are half of the default bitrate.
 */
export const compactAudioPackets = sdp =>
  sdp
    .split(/^(?=m=)/m)
    .map(section =>
      section.startsWith('m=audio') ? compactAudioSection(section) : section,
    )
    .join('');
