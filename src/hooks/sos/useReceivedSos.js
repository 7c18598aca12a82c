import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {
  acknowledgeEvent,
  selectIsAcknowledged,
} from '../../store/sos/receivedAlerts';
import {getReceivedSosEvents, getSosEvent} from '../../store/sos/sosEndpoints';
import {openUrl} from '../../store/sos/sosThunks';
import {useAction} from '../common/useAction';
import {useAudioFocus} from '../common/useAudioFocus';
import {useListener} from '../common/useListener';
import {useSosAlert} from './useSosAlert';

const ALARM_DURATION_MS = 60000;

export const useActiveReceivedEvents = () =>
  useListener(getReceivedSosEvents).data?.filter(
    ({state}) => state === 'active',
  ) ?? [];

/** Returns the sender's active SOS if event is a test or has ended. */
export const useNewerSosEvent = event =>
  useActiveReceivedEvents().find(
    ({id, ownerId}) =>
      ownerId === event?.ownerId && id !== event.id && event.state !== 'active',
  );

/** Prefers the session's own list, which keeps the last position while offline. */
export const useSosEvent = eventId => {
  const listedEvent = useListener(getReceivedSosEvents).data?.find(
    ({id}) => id === eventId,
  );
  const listener = useListener(getSosEvent, eventId, {
    skip: Boolean(listedEvent),
  });
  return {...listener, data: listedEvent ?? listener.data};
};

export const useOpenUrl = () => useAction(openUrl);

/** event is undefined while it loads. */
export const useSosAcknowledgement = event => {
  const [runAcknowledgement] = useAction(acknowledgeEvent);
  return {
    isUnseen: useSelector(
      state => Boolean(event) && !selectIsAcknowledged(state, event),
    ),
    acknowledgeAlert: () => event && runAcknowledgement(event),
  };
};

/** Stays silent during the user's own SOS, when a noise can endanger them. */
export const useSosAlarm = isRequested => {
  const {player, haptics} = useServices();
  const ownAlert = useSosAlert();
  const [hasStopped, setHasStopped] = useState(false);
  const isActive = isRequested && !hasStopped && !ownAlert;
  useAudioFocus({
    kind: 'media',
    isActive,
    onInterrupted: () => setHasStopped(true),
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    haptics.triggerFeedback('error');
    const stopTone = player.playTone('alarm');
    const timer = setTimeout(() => setHasStopped(true), ALARM_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopTone();
    };
  }, [haptics, isActive, player]);
};
