import {createCallRepository} from '../../repositories/calls';
import {createMediaSession} from '../../rtc/mediaSession';
import {holdAudioFocus, playRingback, playRingtone} from './callAudio';
import {
  connectCallMedia,
  followCallDocument,
  sendCallHeartbeats,
} from './callConnection';
import callSlice from './callSlice';
import {stopCall} from './callThunks';
import {
  displayRingingNotifications,
  handleIncomingCalls,
  listenForCalls,
} from './incomingCalls';

export default {
  slices: [callSlice],
  repositories: {calls: createCallRepository},
  dependencies: {callMedia: ({rtc}) => createMediaSession(rtc)},
  tasks: [
    listenForCalls,
    handleIncomingCalls,
    displayRingingNotifications,
    followCallDocument,
    sendCallHeartbeats,
    connectCallMedia,
    holdAudioFocus,
    playRingtone,
    playRingback,
  ],
  prepareSignOut: store => store.dispatch(stopCall()),
};
