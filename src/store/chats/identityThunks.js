import {DomainError} from '../../../functions/shared/errors';
import {deriveIdentity} from '../../crypto/identity';
import {createRecoveryCode, parseRecoveryCode} from '../../crypto/recoveryCode';
import {assertOnline, callOperation} from '../common/requestEndpoints';
import {
  identityLoaded,
  identityReplaced,
  selectIsLocked,
  selectPublishedKey,
} from './identitySlice';

const adoptIdentity =
  (identity, isCodeSaved) =>
  async (dispatch, getState, {keyring}) => {
    const {identityKey} = identity;
    await keyring.saveIdentity(identity);
    dispatch(identityReplaced({identityKey, isCodeSaved}));
    return identityKey;
  };

const createIdentity =
  () =>
  async (dispatch, getState, {services}) => {
    const identity = await deriveIdentity(
      services.subtle,
      createRecoveryCode(),
    );
    return dispatch(adoptIdentity(identity, false));
  };

export const loadIdentity =
  () =>
  async (dispatch, getState, {keyring}) => {
    const identityKey = (await keyring.loadIdentity())?.identityKey ?? null;
    dispatch(identityLoaded(identityKey));
    return identityKey;
  };

export const enqueueIdentityPublication =
  identityKey =>
  (dispatch, getState, {outbox}) =>
    outbox.enqueueJob({
      id: 'publishIdentity',
      type: 'publishIdentity',
      payload: {identityKey},
    });

/** Runs while the server has no identity for the user. */
export const publishFirstIdentity = () => async dispatch => {
  const identityKey =
    (await dispatch(loadIdentity())) ?? (await dispatch(createIdentity()));
  await dispatch(enqueueIdentityPublication(identityKey));
};

export const restoreIdentity =
  text =>
  async (dispatch, getState, {services}) => {
    const identity = await deriveIdentity(
      services.subtle,
      parseRecoveryCode(text),
    );
    if (identity.identityKey !== selectPublishedKey(getState())) {
      throw new DomainError(
        'recovery-code-mismatch',
        'The recovery code does not derive the published identity',
      );
    }
    await dispatch(adoptIdentity(identity, true));
  };

export const restoreSyncedIdentity =
  () =>
  async (dispatch, getState, {keyring}) => {
    const identity = await keyring.readSyncedIdentity();
    if (identity?.identityKey === selectPublishedKey(getState())) {
      await dispatch(adoptIdentity(identity, false));
    }
  };

/** Replaces an identity whose recovery code is lost. */
export const resetIdentity = () => async (dispatch, getState) => {
  // An earlier attempt can have succeeded although its response was lost.
  if (!selectIsLocked(getState())) {
    return;
  }
  assertOnline(getState());
  const previousIdentityKey = selectPublishedKey(getState());
  const identityKey = await dispatch(createIdentity());
  await dispatch(
    callOperation('publishIdentity', {identityKey, previousIdentityKey}),
  );
};

export const readRecoveryCode =
  () =>
  async (dispatch, getState, {keyring}) =>
    (await keyring.loadIdentity()).recoveryCode;
