import {getEncodings} from '../rtc/uploadBudget';
import {ignoreError} from '../utils/promises';
import {getSpeechBitrate} from './audioProfile';
import {readAudioStats} from './audioStats';

/**
 * Sends the microphone to the live members of one channel, from startBroadcast
 * on. Until then the senders are inactive, because speech would wait behind any
 * earlier packets in the jitter buffer. With webrtc.capturesOnlyWhileSending they
 * send silence instead, so that the microphone starts during the floor request.
 */
export const createBroadcast = ({webrtc, pool, channelId}) => {
  let links = [];
  let audioTrack = null;
  let videoTrack = null;
  let transmissionId = null;
  let isClosed = false;

  const sendAnnouncement = (link, fields) =>
    transmissionId &&
    link.peer.sendMessage({...fields, channelId, transmissionId});

  const sendAudio = ({peer}) =>
    peer.setOutgoingTrack('audio', audioTrack, {
      active: Boolean(transmissionId || webrtc.capturesOnlyWhileSending),
      maxBitrate: getSpeechBitrate(links.length),
    });

  const sendVideo = link => {
    sendAnnouncement(link, {type: 'video', hasVideo: videoTrack !== null});
    const {video: encoding} = getEncodings(links.length, 'standard');
    return link.peer.setOutgoingTrack('video', videoTrack, encoding);
  };

  const attachLink = link => {
    sendAnnouncement(link, {type: 'start', isLate: true});
    return Promise.all([sendAudio(link), videoTrack && sendVideo(link)]);
  };

  const stopSending = ({peer}) =>
    Promise.all([
      peer.setOutgoingTrack('audio', null),
      peer.setOutgoingTrack('video', null),
    ]);

  const detachLink = link => {
    sendAnnouncement(link, {type: 'end', packetCount: null});
    return stopSending(link);
  };

  const announceEnd = async link => {
    const stats = await readAudioStats(link.peer, 'outbound-rtp');
    sendAnnouncement(link, {
      type: 'end',
      packetCount: stats?.packetsSent ?? null,
      packetTimeMs: link.packetTimeMs,
    });
  };

  const updateLinks = () => {
    const previousLinks = links;
    links = audioTrack && !isClosed ? pool.getLinks(channelId) : [];
    return Promise.all([
      ...previousLinks.filter(link => !links.includes(link)).map(detachLink),
      ...links.filter(link => !previousLinks.includes(link)).map(attachLink),
    ]);
  };

  const unsubscribe = pool.subscribeToLinks(updateLinks);
  const prepared = webrtc.openMicrophone().then(track => {
    audioTrack = Object.assign(track, {enabled: false});
    return updateLinks();
  });

  return {
    prepared,

    /** Resolves once every sender is active. */
    startBroadcast: grantedTransmissionId => {
      transmissionId = grantedTransmissionId;
      audioTrack.enabled = true;
      links.forEach(link =>
        sendAnnouncement(link, {type: 'start', isLate: false}),
      );
      return Promise.all(links.map(sendAudio));
    },

    setVideoTrack: async track => {
      if (track !== videoTrack) {
        videoTrack = track;
        await Promise.all(links.map(sendVideo));
      }
    },

    closeBroadcast: async () => {
      isClosed = true;
      unsubscribe();
      if (audioTrack) {
        audioTrack.enabled = false;
      }
      await Promise.all([
        ...links.map(stopSending),
        prepared.catch(ignoreError),
      ]);
      if (audioTrack) {
        webrtc.releaseTrack(audioTrack);
      }
      await Promise.all(links.map(announceEnd));
    },
  };
};
