import * as v from 'valibot';
import {MINUTE_MS} from '../../functions/shared/time';
import {createEmitter} from '../utils/emitter';
import {announcementSchema} from './announcements';
import {applyPacketFormat, getPacketTimeMs} from './audioProfile';
import {createDeliveryCheck} from './audioStats';

// A peer stops retrying, but a radio outlasts whatever blocked its connection.
export const FAILED_PEER_RETRY_MS = 5 * MINUTE_MS;

const needsNewPeer = ({plan, packetTimeMs}, nextPlan) =>
  plan.isStranger !== nextPlan.isStranger ||
  plan.hasVideo !== nextPlan.hasVideo ||
  packetTimeMs !== getPacketTimeMs(nextPlan.listenerCount, packetTimeMs);

/**
 * Holds one peer per entry of planPeers. An open connection is exposed as a
 * link, `{userId, peer, packetTimeMs, checkDelivery, getVideoTrack}`. A
 * reconnection creates a new link, so holding the same link means that audio was
 * not interrupted.
 */
export const createPeerPool = ({userId, openPeer}) => {
  const linkChanges = createEmitter();
  const announcements = createEmitter();
  const entriesByUserId = new Map();

  const createLink = entry => ({
    userId: entry.plan.remoteUserId,
    peer: entry.peer,
    packetTimeMs: entry.packetTimeMs,
    checkDelivery: createDeliveryCheck(entry.peer),
    getVideoTrack: () => entry.videoTrack,
  });

  const createEntry = plan => {
    const packetTimeMs = getPacketTimeMs(plan.listenerCount);
    const entry = {plan, packetTimeMs, link: null, videoTrack: null};
    entry.peer = openPeer({
      remoteUserId: plan.remoteUserId,
      isOfferer: userId < plan.remoteUserId,
      isStranger: plan.isStranger,
      directions: {
        audio: 'sendrecv',
        ...(plan.hasVideo && {video: 'sendrecv'}),
      },
      transformRemoteSdp: sdp => applyPacketFormat(sdp, packetTimeMs),
      getScope: () => ({scope: 'channel', scopeId: entry.plan.channelIds[0]}),
      onStateChange: state => {
        clearTimeout(entry.retryTimer);
        if (state === 'failed') {
          entry.retryTimer = setTimeout(
            entry.peer.reconnectPeer,
            FAILED_PEER_RETRY_MS,
          );
        }
        entry.link = state === 'connected' ? createLink(entry) : null;
        linkChanges.emit();
      },
      onVideoTrack: track => {
        entry.videoTrack = track;
      },
      onMessage: message => {
        const result = v.safeParse(announcementSchema, message);
        if (result.success && entry.link) {
          announcements.emit({...result.output, link: entry.link});
        }
      },
    });
    return entry;
  };

  const setPlans = plans => {
    for (const [remoteUserId, entry] of entriesByUserId) {
      const plan = plans.find(other => other.remoteUserId === remoteUserId);
      if (plan && !needsNewPeer(entry, plan)) {
        entry.plan = plan;
      } else {
        entriesByUserId.delete(remoteUserId);
        clearTimeout(entry.retryTimer);
        entry.peer.closePeer();
      }
    }
    plans
      .filter(({remoteUserId}) => !entriesByUserId.has(remoteUserId))
      .forEach(plan =>
        entriesByUserId.set(plan.remoteUserId, createEntry(plan)),
      );
    linkChanges.emit();
  };

  return {
    setPlans,
    subscribeToLinks: linkChanges.subscribe,
    subscribeToAnnouncements: announcements.subscribe,

    /** Returns the links to the live members of channelId. */
    getLinks: channelId =>
      [...entriesByUserId.values()]
        .filter(({link, plan}) => link && plan.channelIds.includes(channelId))
        .map(({link}) => link),

    reconnectPeers: () =>
      entriesByUserId.forEach(({peer}) => peer.reconnectPeer()),
  };
};
