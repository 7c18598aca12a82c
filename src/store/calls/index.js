import {createCallRepository} from '../../repositories/calls';
import {createMediaSession} from '../../rtc/mediaSession';
import {createSerialQueue} from '../../utils/promises';
import {holdAudioFocus, playRingback, playRingtone} from './callAudio';
import {
  followCallDocument,
  sendCallHeartbeats,
  sendDeferredRequests,
} from './callConnection';
import {connectCallMedia} from './callMedia';
import callSlice from './callSlice';
import {stopCall} from './callThunks';
import {
  displayRingingNotifications,
  expireRinging,
  handleIncomingCalls,
  listenForCalls,
} from './incomingCalls';

export default {
  slices: [callSlice],
  repositories: {calls: createCallRepository},
  dependencies: {
    callMedia: ({rtc}) => createMediaSession(rtc),
    // Keeps a late hang-up from ending the next call in the same chat.
    runCallRequest: createSerialQueue,
  },
  tasks: [
    listenForCalls,
    handleIncomingCalls,
    expireRinging,
    displayRingingNotifications,
    followCallDocument,
    sendCallHeartbeats,
    sendDeferredRequests,
    connectCallMedia,
    holdAudioFocus,
    playRingtone,
    playRingback,
  ],
  prepareSignOut: store => store.dispatch(stopCall()),
};
