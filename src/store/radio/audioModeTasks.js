import {shallowEqual} from 'react-redux';
import {summarizeRadioStatus} from '../../utils/radioStatus';
import {getUser} from '../auth/userEndpoints';
import {selectAudioFocusHolders} from '../common/audioFocusSlice';
import {
  observeListener,
  observeState,
  selectListenerValue,
} from '../common/observers';
import {selectPermission} from '../common/permissionsSlice';
import {errorReported} from '../common/shellSlice';
import {selectEndedAlert, selectSosAlert} from '../sos/sosSlice';
import {activityChanged} from './activitySlice';
import {selectRoute, selectTunedChannel} from './radioSelectors';
import {radioSettingsChanged, selectRadioSettings} from './radioSettingsSlice';
import {selectStatusFacts} from './statusSelectors';

const RETURN_TEXT = 'Tap to return to Earshot';
const NOTIFICATION_ACTIONS = {
  mute: {label: 'Mute', settings: {isAllMuted: true}},
  unmute: {label: 'Unmute', settings: {isAllMuted: false}},
  turnOff: {label: 'Turn off', settings: {isRadioOn: false}},
};

/** A call or stream decides the audio mode instead of the radio. */
const selectSessionHolder = state =>
  selectAudioFocusHolders(state)
    .filter(({kind}) => kind === 'call' || kind === 'live')
    .at(-1);

const selectAudioMode = state => {
  const holder = selectSessionHolder(state);
  return {
    isActive: Boolean(holder ?? selectTunedChannel(state)),
    route: holder?.route ?? selectRoute(state),
    keepsScreenOn: holder?.keepsScreenOn ?? false,
  };
};

const selectNotifiedSpeakerId = state => {
  const channel = selectTunedChannel(state);
  return channel && selectStatusFacts(state, channel.id).speakerId;
};

const selectRadioNotification = (state, channel) => {
  const facts = selectStatusFacts(state, channel.id);
  const speaker =
    facts.speakerId && selectListenerValue(state, getUser, facts.speakerId);
  return {
    title: channel.name,
    body: summarizeRadioStatus({...facts, speakerName: speaker?.displayName}),
    muteActionId: selectRadioSettings(state).isAllMuted ? 'unmute' : 'mute',
  };
};

/** Its retries and position updates need timers while the screen is locked. */
const selectIsSosRunning = state =>
  selectSosAlert(state)?.isSharingLocation ||
  selectEndedAlert(state)?.state === 'ending';

const selectNotification = state => {
  const holder = selectSessionHolder(state);
  const channel = selectTunedChannel(state);
  if (!holder && !channel) {
    return selectIsSosRunning(state) ? {title: 'SOS', body: RETURN_TEXT} : null;
  }
  return {
    ...(holder
      ? {title: holder.title, body: RETURN_TEXT}
      : selectRadioNotification(state, channel)),
    // The service must start again to gain the microphone type.
    microphonePermission: selectPermission(state, 'microphone'),
  };
};

const createErrorReporter = store => error =>
  store.dispatch(errorReported(error));

export const applyAudioMode = (store, {services: {audioSession}}) => {
  const setMode = mode =>
    audioSession.setMode(mode).catch(createErrorReporter(store));
  const unsubscribe = audioSession.subscribe(
    ({availableRoutes, isInterrupted}) =>
      store.dispatch(activityChanged({availableRoutes, isInterrupted})),
  );
  const stopObserving = observeState(
    store,
    selectAudioMode,
    setMode,
    shallowEqual,
  );
  return () => {
    stopObserving();
    unsubscribe();
    setMode({isActive: false, route: 'speaker', keepsScreenOn: false});
  };
};

export const runForegroundService = (
  store,
  {services: {foregroundService}},
) => {
  const showNotification = ({title, body, muteActionId}) =>
    foregroundService.showNotification({
      title,
      body,
      actions: (muteActionId ? [muteActionId, 'turnOff'] : []).map(id => ({
        id,
        label: NOTIFICATION_ACTIONS[id].label,
      })),
    });
  const updateService = notification =>
    (notification
      ? showNotification(notification)
      : foregroundService.stopService()
    ).catch(createErrorReporter(store));

  const unsubscribe = foregroundService.subscribeToActions(actionId =>
    store.dispatch(
      radioSettingsChanged(NOTIFICATION_ACTIONS[actionId]?.settings),
    ),
  );
  const stopObserving = observeState(
    store,
    selectNotification,
    updateService,
    shallowEqual,
  );
  return () => {
    stopObserving();
    unsubscribe();
    updateService(null);
  };
};

/** Loads the speaker's name for the notification while no screen shows it. */
export const followNotifiedSpeaker = store => {
  let stopListener = null;
  const followSpeaker = speakerId => {
    stopListener?.();
    stopListener = speakerId
      ? observeListener(store, getUser, speakerId)
      : null;
  };
  const stopObserving = observeState(
    store,
    selectNotifiedSpeakerId,
    followSpeaker,
  );
  return () => {
    stopObserving();
    followSpeaker(null);
  };
};
