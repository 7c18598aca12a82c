export const FLOOR_CONFIRMATION_TIMEOUT_MS = 1000;
// The jitter buffer can still hold speech when the end announcement arrives.
export const DRAIN_MS = 500;

/**
 * Plays one live transmission at a time, and calls onHeard for each that was
 * played whole. Every other transmission is left to its clip.
 *
 * - getChannel(channelId): `{floor, volume}`
 * - canPlay(channelId, currentChannelId): whether a new transmission may start
 * - onChange(): getReception or isBusy may have changed
 */
export const createReceiver = ({
  userId,
  pool,
  getChannel,
  canPlay,
  onChange,
  onHeard,
}) => {
  const endedIdsByChannelId = new Map();
  let current = null;
  let drain = null;
  let pendingCheckCount = 0;

  const isLinked = ({link, channelId}) =>
    pool.getLinks(channelId).includes(link);

  const isCurrent = ({link, transmissionId}) =>
    current?.link === link && current.transmissionId === transmissionId;

  // A late floor can still name the user, or a speaker who announced their end.
  const isContradicted = ({link, channelId}) => {
    const {floor} = getChannel(channelId);
    return (
      floor !== null &&
      ![link.userId, userId].includes(floor.holderId) &&
      floor.transmissionId !== endedIdsByChannelId.get(channelId)
    );
  };

  const endDrain = () => {
    clearTimeout(drain?.timer);
    drain?.link.peer.setVolume(0);
    drain = null;
  };

  const detachReception = () => {
    const reception = current;
    current = null;
    clearTimeout(reception?.confirmationTimer);
    return reception;
  };

  const interruptReception = () => {
    endDrain();
    if (current) {
      detachReception().link.peer.setVolume(0);
      onChange();
    }
  };

  const updateReception = () => {
    if (!current) {
      return;
    }
    if (!isLinked(current)) {
      interruptReception();
      return;
    }
    const {link, channelId, transmissionId} = current;
    const {floor, volume} = getChannel(channelId);
    link.peer.setVolume(volume);
    if (
      floor?.holderId === link.userId &&
      floor.transmissionId === transmissionId
    ) {
      clearTimeout(current.confirmationTimer);
      current.confirmationTimer = null;
    } else {
      current.confirmationTimer ??= setTimeout(
        interruptReception,
        FLOOR_CONFIRMATION_TIMEOUT_MS,
      );
    }
  };

  const handleStart = announcement => {
    const {link, channelId, transmissionId, isLate} = announcement;
    if (drain?.link === link) {
      endDrain();
    }
    if (current?.link === link) {
      interruptReception();
    }
    if (
      isLinked(announcement) &&
      !isContradicted(announcement) &&
      canPlay(channelId, current?.channelId)
    ) {
      detachReception()?.link.peer.setVolume(0);
      current = {link, channelId, transmissionId, isLate, hasVideo: false};
      updateReception();
      onChange();
    }
  };

  const handleVideo = announcement => {
    if (isCurrent(announcement)) {
      current.hasVideo = announcement.hasVideo;
      onChange();
    }
  };

  const handleEnd = async announcement => {
    const {link, channelId, transmissionId, packetCount} = announcement;
    // The check also runs for unplayed speech, since its counts are cumulative.
    const delivery = packetCount !== null && link.checkDelivery(announcement);
    if (isLinked(announcement)) {
      endedIdsByChannelId.set(channelId, transmissionId);
    }
    if (!isCurrent(announcement)) {
      return;
    }
    const {isLate} = detachReception();
    endDrain();
    drain = {link, timer: setTimeout(endDrain, DRAIN_MS)};
    pendingCheckCount += 1;
    if ((await delivery) && !isLate) {
      onHeard({channelId, transmissionId});
    }
    pendingCheckCount -= 1;
    onChange();
  };

  const handlersByType = {
    start: handleStart,
    video: handleVideo,
    end: handleEnd,
  };
  pool.subscribeToAnnouncements(item => handlersByType[item.type](item));
  pool.subscribeToLinks(updateReception);

  return {
    updateReception,
    interruptReception,
    getReception: () => current,
    /** True until it is known whether the last transmission needs its clip. */
    isBusy: () => current !== null || pendingCheckCount > 0,
  };
};
