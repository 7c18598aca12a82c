import {getEncodings} from '../rtc/uploadBudget';
import {ignoreError} from '../utils/promises';
import {getAudioEncoding} from './audioProfile';
import {readAudioStats} from './audioStats';

/**
 * Sends the microphone to the live members of one channel. It sends silence
 * until startBroadcast: Android starts capturing only once a sender is active,
 * and this way that delay overlaps the floor request.
 */
export const createBroadcast = ({webrtc, pool, channelId}) => {
  let links = [];
  let audioTrack = null;
  let videoTrack = null;
  let transmissionId = null;
  let isClosed = false;

  const announce = (link, fields) =>
    transmissionId &&
    link.peer.sendMessage({...fields, channelId, transmissionId});

  const sendVideo = link => {
    announce(link, {type: 'video', hasVideo: videoTrack !== null});
    const {video: encoding} = getEncodings(links.length, 'standard');
    return link.peer.setOutgoingTrack('video', videoTrack, encoding);
  };

  const attachLink = link => {
    announce(link, {type: 'start', isLate: true});
    const encoding = getAudioEncoding(links.length);
    return Promise.all([
      link.peer.setOutgoingTrack('audio', audioTrack, encoding),
      videoTrack && sendVideo(link),
    ]);
  };

  const stopSending = ({peer}) =>
    Promise.all([
      peer.setOutgoingTrack('audio', null),
      peer.setOutgoingTrack('video', null),
    ]);

  const detachLink = link => {
    announce(link, {type: 'end', packetCount: null});
    return stopSending(link);
  };

  const announceEnd = async link => {
    const stats = await readAudioStats(link.peer, 'outbound-rtp');
    announce(link, {type: 'end', packetCount: stats?.packetsSent ?? null});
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

    startBroadcast: grantedTransmissionId => {
      transmissionId = grantedTransmissionId;
      audioTrack.enabled = true;
      links.forEach(link => announce(link, {type: 'start', isLate: false}));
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
