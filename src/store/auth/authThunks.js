import {DomainError} from '../../../functions/shared/errors';
import {assertOnline} from '../common/requestEndpoints';
import {selectSosAlert} from '../sos/sosSlice';

/** Returns the credential of a SignIn service, or null if the user cancels. */
export const requestCredential = signInService =>
  signInService.getCredential().catch(error => {
    throw new DomainError('sign-in-failed', error.message);
  });

export const signIn =
  () =>
  async (dispatch, getState, {services, repositories}) => {
    assertOnline(getState());
    const credential = await requestCredential(services.signIn);
    if (credential) {
      await repositories.auth.signIn(credential);
    }
  };

export const signOut =
  () =>
  async (dispatch, getState, {services, repositories, destroySession}) => {
    try {
      await destroySession();
      await services.signIn.signOut();
    } finally {
      await repositories.auth.signOut();
    }
  };

/** Refuses during an SOS, which a sign-out would stop without telling anyone. */
export const requestSignOut = () => async (dispatch, getState) => {
  const alert = selectSosAlert(getState());
  if (alert) {
    throw new DomainError(
      'sos-blocks-sign-out',
      `SOS "${alert.id}" has phase "${alert.phase}"`,
    );
  }
  await dispatch(signOut());
};
