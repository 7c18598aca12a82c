import {ignoreError} from '../../utils/promises';
import {observeState} from '../common/observers';
import {selectIsForeground} from '../common/shellSlice';
import {
  countdownFinished,
  countdownTicked,
  selectRemainingSeconds,
  selectSosPhase,
} from './sosSlice';

/** Runs outside React, so that no screen change or render error stops it. */
export const startCountdownTimer = (store, {services, repositories}) => {
  let timer = null;

  const handleTick = () => {
    const isLastTick = selectRemainingSeconds(store.getState()) <= 1;
    services.haptics.triggerFeedback(isLastTick ? 'error' : 'heavy');
    store.dispatch(isLastTick ? countdownFinished() : countdownTicked());
  };

  const handlePhase = phase => {
    clearInterval(timer);
    if (phase === 'counting') {
      timer = setInterval(handleTick, 1000);
      services.haptics.triggerFeedback('heavy');
      // Takes the cold start and the token refresh out of the alert's request.
      repositories.serverClock.synchronizeClock().catch(ignoreError);
    }
  };

  // A hidden app can be suspended before its timer fires.
  const handleForeground = (isForeground, wasForeground) => {
    if (wasForeground && !isForeground) {
      store.dispatch(countdownFinished());
    }
  };

  const stopFunctions = [
    observeState(store, selectSosPhase, handlePhase),
    observeState(store, selectIsForeground, handleForeground),
    () => clearInterval(timer),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
};
