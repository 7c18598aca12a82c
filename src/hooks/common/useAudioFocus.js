import {useEffect, useId} from 'react';
import {useStore} from 'react-redux';
import {
  audioFocusReleased,
  audioFocusRequested,
  selectAudioFocusHolders,
} from '../../store/common/audioFocusSlice';
import {observeState} from '../../store/common/observers';
import {useEffectEvent} from './useEffectEvent';

/**
 * Holds the audio focus as kind (`media` or `recording`) while isActive, and
 * calls onInterrupted when a later holder takes it.
 */
export const useAudioFocus = ({kind, isActive, onInterrupted}) => {
  const store = useStore();
  const id = useId();
  const handleInterrupted = useEffectEvent(() => onInterrupted?.());

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    store.dispatch(audioFocusRequested({id, kind}));
    const stopObserving = observeState(
      store,
      state => selectAudioFocusHolders(state).at(-1)?.id === id,
      isLatestHolder => !isLatestHolder && handleInterrupted(),
    );
    return () => {
      stopObserving();
      store.dispatch(audioFocusReleased(id));
    };
  }, [id, isActive, kind, store]);
};
