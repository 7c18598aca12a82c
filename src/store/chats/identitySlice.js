import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {getPublishedIdentity} from './keyEndpoints';

export const persistedIdentitySchema = v.object({
  isCodeSaved: v.boolean(),
  isPromptDismissed: v.boolean(),
  verifiedKeysByUserId: v.record(v.string(), v.string()),
});

const identitySlice = createSlice({
  name: 'identity',
  initialState: {
    // undefined until the keychain is read, and null if it holds no identity.
    identityKey: undefined,
    isCodeSaved: false,
    isPromptDismissed: false,
    verifiedKeysByUserId: {},
  },
  reducers: {
    identityLoaded: (state, {payload: identityKey}) => {
      state.identityKey = identityKey;
    },
    identityReplaced: (state, {payload: {identityKey, isCodeSaved}}) => ({
      ...state,
      identityKey,
      isCodeSaved,
      isPromptDismissed: false,
    }),
    recoveryCodeSaved: state => {
      state.isCodeSaved = true;
    },
    recoveryPromptDismissed: state => {
      state.isPromptDismissed = true;
    },
    /** An identityKey of null removes the verification. */
    verificationChanged: (state, {payload: {userId, identityKey}}) => {
      if (identityKey) {
        state.verifiedKeysByUserId[userId] = identityKey;
      } else {
        delete state.verifiedKeysByUserId[userId];
      }
    },
  },
  selectors: {
    selectIdentityKey: state => state.identityKey,
    selectIsPromptDismissed: state => state.isPromptDismissed,
    selectVerifiedKeys: state => state.verifiedKeysByUserId,
  },
});

export const {
  identityLoaded,
  identityReplaced,
  recoveryCodeSaved,
  recoveryPromptDismissed,
  verificationChanged,
} = identitySlice.actions;

export const {selectIdentityKey, selectIsPromptDismissed, selectVerifiedKeys} =
  identitySlice.selectors;

const selectPublishedEntry = getPublishedIdentity.select();

export const selectPublishedKey = state =>
  selectPublishedEntry(state).data?.value?.identityKey ?? null;

/** Returns the identityKey of this phone if it is the account's, or else null. */
export const selectConfirmedKey = state =>
  selectPublishedKey(state) === selectIdentityKey(state)
    ? selectPublishedKey(state)
    : null;

/** True if the account's identity is one that this phone does not hold. */
export const selectIsLocked = state =>
  selectIdentityKey(state) !== undefined &&
  selectPublishedKey(state) !== null &&
  selectPublishedKey(state) !== selectIdentityKey(state);

export const selectIsCodeUnsaved = state =>
  Boolean(selectIdentityKey(state)) &&
  !selectIsLocked(state) &&
  !state.identity.isCodeSaved;

export default identitySlice;
