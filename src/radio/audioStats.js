import {applyTimeout} from '../utils/promises';

const STATS_TIMEOUT_MS = 3000;
// Opus conceals scattered loss. More than this is likely to have removed words.
const MAX_LOSS_FRACTION = 0.1;
const MAX_LOSS_MS = 1000;
// Statistics are cached for 50 ms, so they can lack the last packets.
const UNCOUNTED_PACKET_COUNT = 5;

/** Returns the audio entry of statsType, or undefined if it is unavailable. */
export const readAudioStats = async (peer, statsType) => {
  const report = await applyTimeout(peer.getStats(), STATS_TIMEOUT_MS).catch(
    () => new Map(),
  );
  return [...report.values()].find(
    ({type, kind}) => type === statsType && kind === 'audio',
  );
};

/**
 * Returns checkDelivery(totalSentCount) for one connection of peer. It resolves
 * with true if the packets sent since its previous call arrived. A short outage
 * loses speech without closing the connection, and only this count reveals it.
 */
export const createDeliveryCheck = (peer, packetTimeMs) => {
  let previous = {sentCount: 0, lostCount: 0};

  return async totalSentCount => {
    const stats = await readAudioStats(peer, 'inbound-rtp');
    // Counting these packets as lost would conceal as many later losses.
    if (!stats) {
      return false;
    }
    // Packets of the next transmission can already be among those received.
    const totalLostCount = Math.max(
      previous.lostCount,
      totalSentCount - stats.packetsReceived,
    );
    const sentCount = totalSentCount - previous.sentCount;
    const lostCount = totalLostCount - previous.lostCount;
    previous = {sentCount: totalSentCount, lostCount: totalLostCount};
    const toleratedCount =
      UNCOUNTED_PACKET_COUNT +
      Math.min(sentCount * MAX_LOSS_FRACTION, MAX_LOSS_MS / packetTimeMs);
    return lostCount < Math.min(sentCount, toleratedCount);
  };
};
