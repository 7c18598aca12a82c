import {observeEffect} from '../common/observeEffect';
import {observeState} from '../common/observers';
import {errorReported, selectIsForeground} from '../common/shellSlice';
import {selectOngoingSession, videoChanged} from './callSlice';
import {
  prefetchIceConfiguration,
  reconnectOnNetworkChange,
} from './mediaSessions';

/** The caller offers while the call rings, and sends media once it is answered. */
const getDirectPeers = ({memberIds, participantIds, callerId}, userId) =>
  memberIds.map(remoteUserId => ({
    remoteUserId,
    isOfferer: userId === callerId,
    isOnHold: !participantIds.includes(remoteUserId),
  }));

/** The later participant offers, already while its answerCall is pending. */
const getGroupPeers = ({participantIds}, userId) =>
  participantIds.map((remoteUserId, index) => ({
    remoteUserId,
    isOfferer: !participantIds.slice(0, index).includes(userId),
  }));

const getPeerOptions = (call, userId) =>
  (call.isGroup ? getGroupPeers(call, userId) : getDirectPeers(call, userId))
    .filter(({remoteUserId}) => remoteUserId !== userId)
    .map(peer => ({
      ...peer,
      scope: 'call',
      scopeId: call.id,
      direction: 'sendrecv',
    }));

const reportVideo = (store, {capture, remotesByUserId}) => {
  const hasVideo = [capture, ...Object.values(remotesByUserId)].some(
    ({isCameraOn}) => isCameraOn,
  );
  const session = selectOngoingSession(store.getState());
  if (session && session.hasVideo !== hasVideo) {
    store.dispatch(videoChanged(hasVideo));
  }
};

/** Both systems stop a background app's camera, which would freeze the video. */
const suspendCameraInBackground = (store, callMedia) =>
  observeState(store, selectIsForeground, isForeground =>
    callMedia
      .updateCapture({isCameraSuspended: !isForeground})
      .catch(error => store.dispatch(errorReported(error))),
  );

export const connectCallMedia = (store, {userId, callMedia}) =>
  observeEffect(
    store,
    state => selectOngoingSession(state)?.id,
    () => {
      store.dispatch(prefetchIceConfiguration());
      const stopFunctions = [
        callMedia.subscribe(mediaState => reportVideo(store, mediaState)),
        reconnectOnNetworkChange(store, callMedia),
        suspendCameraInBackground(store, callMedia),
        observeState(
          store,
          state => selectOngoingSession(state)?.call,
          call => call && callMedia.setPeers(getPeerOptions(call, userId)),
        ),
        callMedia.closeSession,
      ];
      return () => stopFunctions.forEach(stopFunction => stopFunction());
    },
  );
