import {MAX_LIVE_MEMBER_COUNT} from '../../functions/shared/radio';

const MAX_PEER_COUNT = MAX_LIVE_MEMBER_COUNT - 1;

/**
 * Returns the connections that userId should hold, one per remote user. It
 * admits whole channels, in the order of channels, while their members fit.
 */
export const planPeers = ({userId, channels, blockedUserIds}) => {
  const liveChannels = channels.filter(({liveMemberIds}) =>
    liveMemberIds.includes(userId),
  );
  let remoteUserIds = new Set();
  for (const {liveMemberIds} of liveChannels) {
    const candidateIds = new Set([
      ...remoteUserIds,
      ...liveMemberIds.filter(id => id !== userId && !blockedUserIds.has(id)),
    ]);
    if (candidateIds.size <= MAX_PEER_COUNT) {
      remoteUserIds = candidateIds;
    }
  }

  return [...remoteUserIds].map(remoteUserId => {
    const sharedChannels = liveChannels.filter(({liveMemberIds}) =>
      liveMemberIds.includes(remoteUserId),
    );
    return {
      remoteUserId,
      channelIds: sharedChannels.map(({id}) => id),
      isStranger: sharedChannels.every(({type}) => type === 'public'),
      hasVideo: sharedChannels.some(({videoEnabled}) => videoEnabled),
      listenerCount: Math.max(
        ...sharedChannels.map(({liveMemberIds}) => liveMemberIds.length - 1),
      ),
    };
  });
};
