import {shallowEqual} from 'react-redux';
import {ignoreError} from '../../utils/promises';
import {selectJoinedChannels} from '../channels/channelEndpoints';
import {observeState} from '../common/observers';
import {refreshPermissions} from '../common/permissionsSlice';
import {
  errorReported,
  selectIsOnline,
  selectNetworkChangeCount,
} from '../common/shellSlice';
import {selectBlockedUserIds} from '../moderation/blockSelectors';
import {activityChanged, selectActivity} from './activitySlice';
import {transmissionsHeard} from './heardSlice';
import {
  selectActiveChannel,
  selectCameraSettings,
  selectChannelAudio,
  selectChannelState,
  selectIsAudible,
  selectIsPaused,
  selectTalkObstacle,
} from './radioSelectors';
import {selectRadioSettings} from './radioSettingsSlice';

const selectEngineInputs = state => {
  const activeChannel = selectActiveChannel(state);
  return {
    channels: [...selectJoinedChannels(state)]
      .sort((a, b) => (b === activeChannel) - (a === activeChannel))
      .map(({id, type, videoEnabled}) => ({
        id,
        type,
        videoEnabled,
        isAudible: selectIsAudible(state, id),
        volume: selectChannelAudio(state, id).volume,
        ...selectChannelState(state, id),
      })),
    blockedUserIds: selectBlockedUserIds(state),
    isOnline: selectIsOnline(state),
    networkChangeCount: selectNetworkChangeCount(state),
    isPaused: selectIsPaused(state),
    playbackRate: selectRadioSettings(state).playbackRate,
  };
};

const areInputsEqual = (a, b) =>
  shallowEqual(
    {...a, channels: a.channels.length},
    {...b, channels: b.channels.length},
  ) &&
  a.channels.every((channel, index) =>
    shallowEqual(channel, b.channels[index]),
  );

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
    areInputsEqual,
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
