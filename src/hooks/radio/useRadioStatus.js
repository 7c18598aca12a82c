import {shallowEqual, useSelector} from 'react-redux';
import {selectChannelState} from '../../store/radio/radioSelectors';
import {selectStatusFacts} from '../../store/radio/statusSelectors';
import {useUser} from '../auth/useUser';
import {useServerTime} from '../common/useServerTime';

/** Returns the argument of the functions in `utils/radioStatus`. */
export const useRadioStatus = channelId => {
  const facts = useSelector(
    state => selectStatusFacts(state, channelId),
    shallowEqual,
  );
  return {...facts, speakerName: useUser(facts.speakerId).displayName};
};

/** Returns how long the current speaker of channelId has been talking. */
export const useSpeechDurationMs = channelId => {
  const nowMs = useServerTime(500);
  const startedAt = useSelector(
    state => selectChannelState(state, channelId).floor?.startedAt,
  );
  return Math.max(0, nowMs - (startedAt ?? nowMs));
};
