import {SOS_RETRY_DELAY_MS} from '../../outbox/handlers/sos';
import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {requestPermission, selectPermission} from '../common/permissionsSlice';
import {selectIsForeground, selectIsOnline} from '../common/shellSlice';
import {POSITION_INTERVAL_MS} from './positionTracker';
import {
  ownEventReceived,
  positionChanged,
  selectSosAlert,
  selectSosPhase,
  selectSosPosition,
} from './sosSlice';

// A position that arrives slightly early must not wait for a whole interval.
const UPLOAD_INTERVAL_MS = POSITION_INTERVAL_MS - 2000;

const selectSharingPermission = state =>
  selectSosAlert(state)?.isSharingLocation
    ? selectPermission(state, 'location')
    : null;

export const selectCanTrackPosition = state =>
  selectSharingPermission(state) === 'granted';

/** Without an SOS, this stops any tracking that a killed process left running. */
export const startPositionTracking = (store, {sosTracker}) => {
  const unsubscribe = sosTracker.subscribe(position =>
    store.dispatch(positionChanged(position)),
  );
  const stopObserving = observeState(store, selectCanTrackPosition, canTrack =>
    canTrack ? sosTracker.startTracker() : sosTracker.stopTracker(),
  );
  return () => {
    stopObserving();
    unsubscribe();
    sosTracker.stopTracker();
  };
};

/**
 * Prompts only after the alert is sent. The system dialog would cover Cancel, and
 * on Android it pauses the countdown.
 */
export const startPermissionPrompt = store =>
  observeState(
    store,
    state =>
      selectSosPhase(state) === 'active' &&
      selectIsForeground(state) &&
      selectSharingPermission(state) === 'undetermined',
    canPrompt =>
      canPrompt &&
      store.dispatch(requestPermission('location')).catch(ignoreError),
  );

const selectUploadablePosition = state =>
  selectSosPhase(state) === 'active' ? selectSosPosition(state) : null;

/**
 * Positions drive the uploads, because a locked phone can pause timers. Like the
 * alert, they are attempted whatever connectivity reports.
 */
export const startPositionUploads = (store, {repositories}) => {
  let lastUpload = null;

  const uploadPosition = async position => {
    const {id} = selectSosAlert(store.getState());
    const upload = {...position, intervalMs: UPLOAD_INTERVAL_MS};
    lastUpload = upload;
    try {
      const {state} = await repositories.callOperation('updateSosPosition', {
        eventId: id,
        position,
        sentAt: Date.now(),
      });
      store.dispatch(ownEventReceived({id, state}));
    } catch {
      upload.intervalMs = SOS_RETRY_DELAY_MS;
    }
  };

  const isUploadDue = ({measuredAt}) =>
    !lastUpload ||
    Math.abs(measuredAt - lastUpload.measuredAt) >= lastUpload.intervalMs;

  const handlePosition = position => {
    if (!position) {
      lastUpload = null;
    } else if (isUploadDue(position)) {
      uploadPosition(position);
    }
  };

  const handleConnectivity = (isOnline, wasOnline) => {
    if (isOnline && wasOnline === false) {
      lastUpload = null;
      handlePosition(selectUploadablePosition(store.getState()));
    }
  };

  const stopFunctions = [
    observeState(store, selectUploadablePosition, handlePosition),
    observeState(store, selectIsOnline, handleConnectivity),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
};
