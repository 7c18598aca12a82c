import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSosJobError} from '../../store/sos/alertSynchronization';
import {
  getLatestSosEvent,
  getSosDeliveries,
} from '../../store/sos/sosEndpoints';
import {
  alertEnded,
  countdownFinished,
  countdownStarted,
  locationSharingEnabled,
  selectEndedAlert,
  selectRemainingSeconds,
  selectSosAlert,
  selectSosPosition,
} from '../../store/sos/sosSlice';
import {
  cancelCountdown,
  composeAlertSms,
  composeSafeSms,
  openEmergencyDialer,
  openOwnAlert,
  sendTestAlert,
} from '../../store/sos/sosThunks';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';

const ACTION_CREATORS = {
  startCountdown: countdownStarted,
  cancelCountdown,
  finishCountdown: countdownFinished,
  endAlert: alertEnded,
  enableLocationSharing: locationSharingEnabled,
  openOwnAlert,
};

/** Returns the user's own SOS from the start of its countdown, or null. */
export const useSosAlert = () => useSelector(selectSosAlert);

export const useEndedSosAlert = () => useSelector(selectEndedAlert);

export const useSosRemainingSeconds = () => useSelector(selectRemainingSeconds);

export const useSosPosition = () => useSelector(selectSosPosition);

export const useSosRequestError = () => useSelector(selectSosJobError);

export const useSosActions = () => {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators(ACTION_CREATORS, dispatch),
    [dispatch],
  );
};

export const useLatestSosEvent = ({isTest}) =>
  useListener(getLatestSosEvent, {isTest}).data;

export const useSosDeliveries = eventId =>
  useListener(getSosDeliveries, eventId, {skip: !eventId}).data;

export const useSendTestAlert = () => useAction(sendTestAlert);

export const useComposeAlertSms = () => useAction(composeAlertSms);

export const useComposeSafeSms = () => useAction(composeSafeSms);

export const useOpenEmergencyDialer = () => useAction(openEmergencyDialer);
