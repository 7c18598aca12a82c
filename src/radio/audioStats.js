import {applyTimeout} from '../utils/promises';

const STATS_TIMEOUT_MS = 3000;
// Opus conceals scattered loss. More than this is likely to have removed words.
const MAX_LOSS_FRACTION = 0.1;
const MAX_LOST_PACKET_COUNT = 50;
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
export const createDeliveryCheck = peer => {
  let previous = {sentCount: 0, lostCount: 0};

  return async totalSentCount => {
    const stats = await readAudioStats(peer, 'inbound-rtp');
    // Packets of the next transmission can already be among those received.
    const totalLostCount = Math.max(
      previous.lostCount,
      totalSentCount - (stats?.packetsReceived ?? 0),
    );
    const sentCount = totalSentCount - previous.sentCount;
    const lostCount = totalLostCount - previous.lostCount;
    previous = {sentCount: totalSentCount, lostCount: totalLostCount};
    const toleratedCount =
      UNCOUNTED_PACKET_COUNT +
      Math.min(sentCount * MAX_LOSS_FRACTION, MAX_LOST_PACKET_COUNT);
    return lostCount < Math.min(sentCount, toleratedCount);
  };
};
