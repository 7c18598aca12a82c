import {observeEffect} from '../common/observeEffect';
import {observeState} from '../common/observers';
import {errorReported, selectIsForeground} from '../common/shellSlice';
import {selectOngoingSession, videoChanged} from './callSlice';
import {
  prefetchIceConfiguration,
  reconnectOnNetworkChange,
} from './mediaSessions';

/** The later participant offers, already while its answerCall is pending. */
const getPeerOptions = ({id, participantIds}, userId) =>
  participantIds
    .map((remoteUserId, index) => ({
      remoteUserId,
      isOfferer: !participantIds.slice(0, index).includes(userId),
      scope: 'call',
      scopeId: id,
      direction: 'sendrecv',
    }))
    .filter(({remoteUserId}) => remoteUserId !== userId);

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
