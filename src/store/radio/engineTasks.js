import {shallowEqual} from 'react-redux';
import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {refreshPermissions} from '../common/permissionsSlice';
import {errorReported} from '../common/shellSlice';
import {activityChanged, selectActivity} from './activitySlice';
import {selectEngineInputs} from './engineSelectors';
import {transmissionsHeard} from './heardSlice';
import {
  selectActiveChannel,
  selectCameraSettings,
  selectTalkObstacle,
} from './radioSelectors';

/**
 * Copies the engine's activity to the store in a later task, so that rendering
 * never delays a floor request or the start of audio.
 */
const createActivityPublisher = store => {
  let pendingChanges = {};
  let timer = null;

  const flushChanges = () => {
    const changes = pendingChanges;
    pendingChanges = {};
    timer = null;
    store.dispatch(activityChanged(changes));
  };

  return {
    publishActivity: changes => {
      const activity = {...selectActivity(store.getState()), ...pendingChanges};
      for (const [name, value] of Object.entries(changes)) {
        if (!shallowEqual(activity[name], value)) {
          pendingChanges[name] = value;
          timer ??= setTimeout(flushChanges, 0);
        }
      }
    },
    stopPublishing: () => clearTimeout(timer),
  };
};

export const runEngine = (store, {radio}) => {
  const {publishActivity, stopPublishing} = createActivityPublisher(store);
  const handlersByType = {
    activity: publishActivity,
    heard: ({channelId, transmissionId}) =>
      store.dispatch(
        transmissionsHeard({channelId, transmissionIds: [transmissionId]}),
      ),
    error: error => {
      store.dispatch(errorReported(error));
      if (error.code === 'permission-denied') {
        store.dispatch(refreshPermissions()).catch(ignoreError);
      }
    },
  };
  const unsubscribe = radio.subscribe(({type, payload}) =>
    handlersByType[type](payload),
  );
  const stopObserving = observeState(
    store,
    selectEngineInputs,
    radio.setInputs,
    shallowEqual,
  );
  return () => {
    stopObserving();
    unsubscribe();
    stopPublishing();
    radio.stopRadio();
  };
};

/** Ends a transmission when its channel changes or talking becomes impossible. */
export const guardTransmissions = (store, {radio}) =>
  observeState(
    store,
    state => !selectTalkObstacle(state) && selectActiveChannel(state)?.id,
    radio.transmitter.cancelTransmission,
  );

export const applyCameraSettings = (store, {radio}) =>
  observeState(
    store,
    selectCameraSettings,
    radio.transmitter.setCamera,
    shallowEqual,
  );
