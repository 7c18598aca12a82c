import {createSlice} from '@reduxjs/toolkit';
import {serializeError} from '../../utils/errors';

const shellSlice = createSlice({
  name: 'shell',
  initialState: {
    userId: null,
    isOnline: true,
    // Increments on each reconnection and each switch of network type.
    networkChangeCount: 0,
    isForeground: true,
    failedListenerKeys: [],
    notice: null,
    pendingLink: null,
  },
  reducers: {
    sessionCreated: (state, {payload: userId}) => {
      state.userId = userId;
    },
    connectivityChanged: (state, {payload: isOnline}) => {
      state.isOnline = isOnline;
      state.networkChangeCount += isOnline ? 1 : 0;
    },
    foregroundChanged: (state, {payload: isForeground}) => {
      state.isForeground = isForeground;
    },
    listenerFailureChanged: (state, {payload: {key, hasFailed}}) => {
      const otherKeys = state.failedListenerKeys.filter(other => other !== key);
      state.failedListenerKeys = hasFailed ? [...otherKeys, key] : otherKeys;
    },
    /** Shows `{message, tone, actionLabel, link}` as a toast. */
    toastRequested: (state, {payload: toast}) => {
      state.notice = {toast};
    },
    /** Shows the user's text for an error as a toast. */
    errorReported: {
      prepare: error => ({payload: serializeError(error)}),
      reducer: (state, {payload: error}) => {
        state.notice = {error};
      },
    },
    /** Navigates to a deep link path as soon as the user is signed in. */
    linkRequested: (state, {payload: link}) => {
      state.pendingLink = link;
    },
    linkHandled: state => {
      state.pendingLink = null;
    },
  },
  selectors: {
    selectUserId: state => state.userId,
    selectIsOnline: state => state.isOnline,
    selectIsConnected: state =>
      state.isOnline && state.failedListenerKeys.length === 0,
    selectNetworkChangeCount: state => state.networkChangeCount,
    selectIsForeground: state => state.isForeground,
    selectNotice: state => state.notice,
    selectPendingLink: state => state.pendingLink,
  },
});

export const {
  sessionCreated,
  connectivityChanged,
  foregroundChanged,
  listenerFailureChanged,
  toastRequested,
  errorReported,
  linkRequested,
  linkHandled,
} = shellSlice.actions;

export const {
  selectUserId,
  selectIsOnline,
  selectIsConnected,
  selectNetworkChangeCount,
  selectIsForeground,
  selectNotice,
  selectPendingLink,
} = shellSlice.selectors;

export default shellSlice;
