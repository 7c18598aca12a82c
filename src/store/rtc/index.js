import {createSignalRepository} from '../../repositories/signals';
import {createIceConfigurationSource} from '../../rtc/iceConfiguration';
import {createSignaling} from '../../rtc/signaling';

/** Returns `extra.rtc`, the first argument of createPeer. */
const createRtc = ({services, userId, repositories}) => ({
  webrtc: services.webrtc,
  signaling: createSignaling({userId, repository: repositories.signals}),
  getIceConfiguration: createIceConfigurationSource(() =>
    repositories.callOperation('getIceConfiguration'),
  ),
});

const startSignaling = (store, {rtc}) => {
  rtc.signaling.startListening();
  return rtc.signaling.stopListening;
};

export default {
  repositories: {signals: createSignalRepository},
  dependencies: {rtc: createRtc},
  tasks: [startSignaling],
};
