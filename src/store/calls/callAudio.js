import {shallowEqual} from 'react-redux';
import {
  audioFocusReleased,
  audioFocusRequested,
} from '../common/audioFocusSlice';
import {observeEffect} from '../common/observeEffect';
import {observeState} from '../common/observers';
import {selectIsForeground} from '../common/shellSlice';
import {selectActivity} from '../radio/activitySlice';
import {selectOngoingSession, selectSessionInPhase} from './callSlice';

const HOLDER_ID = 'call';
const VIBRATION_INTERVAL_MS = 2000;

/** In the background the notification rings instead, and obeys silent mode. */
export const playRingtone = (store, {services}) =>
  observeEffect(
    store,
    state =>
      selectSessionInPhase(state, 'incoming') && selectIsForeground(state),
    () => {
      const triggerVibration = () => services.haptics.triggerFeedback('error');
      const stopTone = services.player.playTone('ringtone');
      const timer = setInterval(triggerVibration, VIBRATION_INTERVAL_MS);
      triggerVibration();
      return () => {
        clearInterval(timer);
        stopTone();
      };
    },
  );

export const playRingback = (store, {services}) =>
  observeEffect(
    store,
    state => selectSessionInPhase(state, 'joined')?.call.state === 'ringing',
    () => services.player.playTone('ringback'),
  );

/** Without a headset, video uses the speaker, since the phone leaves the ear. */
export const selectCallRoute = state => {
  const {speakerChoice, hasVideo} = selectOngoingSession(state) ?? {};
  const hasHeadset =
    selectActivity(state).availableRoutes.includes('bluetooth');
  if (speakerChoice ?? (hasVideo && !hasHeadset)) {
    return 'speaker';
  }
  return hasHeadset ? 'bluetooth' : 'earpiece';
};

const selectHolder = state => {
  const session = selectOngoingSession(state);
  return (
    session && {
      id: HOLDER_ID,
      kind: 'call',
      title: 'Call in progress',
      route: selectCallRoute(state),
      keepsScreenOn: session.hasVideo,
    }
  );
};

export const holdAudioFocus = store =>
  observeState(
    store,
    selectHolder,
    holder =>
      store.dispatch(
        holder ? audioFocusRequested(holder) : audioFocusReleased(HOLDER_ID),
      ),
    shallowEqual,
  );
