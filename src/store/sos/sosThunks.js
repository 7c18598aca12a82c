import {normalizePhoneNumber} from '../../../functions/shared/phoneNumber';
import {isSosRecipient} from '../../../functions/shared/sos';
import {formatAlertText} from '../../../functions/shared/sosMessage';
import {getEmergencyNumber} from '../../utils/emergencyNumbers';
import {selectCurrentUser} from '../auth/userEndpoints';
import {selectListenerValue} from '../common/observers';
import {callOperation} from '../common/requestEndpoints';
import {linkRequested} from '../common/shellSlice';
import {readPhoneNumbers, writePhoneNumber} from '../../storage/phoneNumbers';
import {getSosContacts} from './sosEndpoints';
import {
  countdownCancelled,
  selectSosAlert,
  selectSosPosition,
} from './sosSlice';

export const addPhoneContact = input => async (dispatch, getState, extra) => {
  const result = await dispatch(callOperation('addSosPhoneContact', input));
  await writePhoneNumber(
    extra,
    result.contactId,
    normalizePhoneNumber(input.phoneNumber, input.regionCode),
  );
  return result;
};

export const removeContact = contactId => async (dispatch, getState, extra) => {
  await dispatch(callOperation('removeSosContact', {contactId}));
  await writePhoneNumber(extra, contactId, undefined);
};

/** Navigates to the user's own countdown or SOS, if there is one. */
export const openOwnAlert = () => (dispatch, getState) => {
  if (selectSosAlert(getState())) {
    dispatch(linkRequested('sos/status'));
  }
};

/** Returns false if the countdown had already finished. */
export const cancelCountdown = () => (dispatch, getState) => {
  dispatch(countdownCancelled());
  return selectSosAlert(getState()) === null;
};

export const sendTestAlert =
  eventId =>
  (dispatch, getState, {services}) =>
    dispatch(
      callOperation('startSos', {
        eventId,
        isTest: true,
        startedAt: Date.now(),
        sentAt: Date.now(),
        timeZone: services.locale.getTimeZone(),
      }),
    );

/** Opens the phone's own SMS composer, addressed to the known phone contacts. */
const composeContactSms = text => async (dispatch, getState, extra) => {
  const phoneNumbersById = await readPhoneNumbers(extra);
  await extra.services.sharing.composeSms({
    phoneNumbers: (selectListenerValue(getState(), getSosContacts) ?? [])
      .filter(isSosRecipient)
      .flatMap(({id}) => phoneNumbersById[id] ?? []),
    text,
  });
};

export const composeAlertSms = () => (dispatch, getState) => {
  const state = getState();
  const text = formatAlertText({
    // Without a profile, the text reads "I sent an SOS".
    displayName: selectCurrentUser(state)?.displayName ?? 'I',
    startedAtMs: selectSosAlert(state).startedAt,
    position: selectSosPosition(state),
    nowMs: Date.now(),
  });
  return dispatch(composeContactSms(text));
};

export const composeSafeSms = () =>
  composeContactSms('I am safe and have ended my SOS.');

export const openUrl =
  url =>
  (dispatch, getState, {services}) =>
    services.sharing.openUrl(url);

export const openEmergencyDialer =
  () =>
  (dispatch, getState, {services}) =>
    services.sharing.openUrl(
      `tel:${getEmergencyNumber(services.locale.getRegionCode())}`,
    );
