import {getRecoveryCodeSecretName} from '../../crypto/recoveryCode';
import {requestCredential, signOut} from '../auth/authThunks';
import {assertOnline, callOperation} from '../common/requestEndpoints';

export const getProviderIds =
  () =>
  (dispatch, getState, {repositories}) =>
    repositories.account.getProviderIds();

export const linkProvider =
  () =>
  async (dispatch, getState, {services, repositories}) => {
    assertOnline(getState());
    const credential = await requestCredential(services.linkedSignIn);
    if (credential) {
      await repositories.account
        .linkCredential(credential)
        .finally(() => services.linkedSignIn.signOut());
    }
  };

/** Also removes the recovery code from iCloud Keychain, which a sign-out keeps. */
export const signOutDeletedAccount =
  () =>
  (dispatch, getState, {services, userId}) =>
    Promise.all([
      services.keychain.removeSecret(getRecoveryCodeSecretName(userId), {
        isSynced: true,
      }),
      dispatch(signOut()),
    ]);

export const deleteAccount =
  () =>
  async (dispatch, getState, {services, repositories}) => {
    assertOnline(getState());
    if (services.signIn.providerName === 'Apple') {
      const credential = await requestCredential(services.signIn);
      if (!credential) {
        return;
      }
      await repositories.account.revokeAppleCredential(credential);
    }
    await dispatch(callOperation('deleteAccount'));
    await dispatch(signOutDeletedAccount());
  };
