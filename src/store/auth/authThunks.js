import {DomainError} from '../../../functions/shared/errors';
import {assertOnline} from '../common/requestEndpoints';

export const signIn =
  () =>
  async (dispatch, getState, {services, repositories}) => {
    assertOnline(getState());
    const credential = await services.signIn.getCredential().catch(error => {
      throw new DomainError('sign-in-failed', error.message);
    });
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
