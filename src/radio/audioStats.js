import {applyTimeout} from '../utils/promises';

const STATS_TIMEOUT_MS = 3000;
// Opus conceals scattered loss. More than this is likely to have removed words.
const MAX_LOSS_FRACTION = 0.1;
const MAX_LOSS_MS = 1000;
// Longer gaps, on average, mean an outage instead of scattered loss.
const MAX_MEAN_GAP_MS = 60;
// Statistics are cached for 50 ms, so they can lack the last packets.
const UNCOUNTED_MS = 100;

/** Returns the audio entry of statsType, or undefined if it is unavailable. */
export const readAudioStats = async (peer, statsType) => {
  const report = await applyTimeout(peer.getStats(), STATS_TIMEOUT_MS).catch(
    () => new Map(),
  );
  return [...report.values()].find(
    ({type, kind}) => type === statsType && kind === 'audio',
  );
};

/** Counts the gaps that the decoder concealed or filled by error correction. */
const countGaps = stats =>
  stats.concealmentEvents +
  stats.fecPacketsReceived -
  stats.fecPacketsDiscarded;

const isLossTolerable = ({sentMs, lostMs, gapCount}) =>
  lostMs < sentMs &&
  lostMs - UNCOUNTED_MS <
    Math.min(
      sentMs * MAX_LOSS_FRACTION,
      gapCount * MAX_MEAN_GAP_MS,
      MAX_LOSS_MS,
    );

/**
 * Returns checkDelivery(endAnnouncement) for one connection of peer. It resolves
 * with true if the packets sent since its previous call arrived. A short outage
 * loses speech without closing the connection, and only this count reveals it.
 */
export const createDeliveryCheck = peer => {
  let totals = {sentCount: 0, lostCount: 0, gapCount: 0};

  return async ({packetCount, packetTimeMs}) => {
    const stats = await readAudioStats(peer, 'inbound-rtp');
    // Counting these packets as lost would conceal as many later losses.
    if (!stats) {
      return false;
    }
    const previous = totals;
    totals = {
      sentCount: packetCount,
      // Packets of the next transmission can already be among those received.
      lostCount: Math.max(
        previous.lostCount,
        packetCount - stats.packetsReceived,
      ),
      gapCount: Math.max(previous.gapCount, countGaps(stats)),
    };
    return isLossTolerable({
      sentMs: (totals.sentCount - previous.sentCount) * packetTimeMs,
      lostMs: (totals.lostCount - previous.lostCount) * packetTimeMs,
      gapCount: totals.gapCount - previous.gapCount,
    });
  };
};
