import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {createId} from '../../utils/ids';

const COUNTDOWN_SECONDS = 5;

export const sosSchema = v.object({
  // The user's own SOS. It is `active` only once the server has stored it.
  alert: v.nullable(
    v.object({
      id: v.string(),
      startedAt: v.number(),
      phase: v.picklist(['counting', 'sending', 'active']),
      isSharingLocation: v.boolean(),
    }),
  ),
  // The previous SOS. It is `ending` until the server confirms its end.
  endedAlert: v.nullable(
    v.object({
      id: v.string(),
      state: v.picklist(['ending', 'resolved', 'cancelled']),
    }),
  ),
  // The alerts before endedAlert whose end the server has not confirmed either.
  earlierEndingIds: v.optional(v.array(v.string()), []),
});

const hasEnded = (state, id) =>
  state.endedAlert?.id === id || state.earlierEndingIds.includes(id);

const applyActiveEvent = (state, {id, startedAt}) => {
  if (state.alert?.id === id) {
    state.alert.phase = 'active';
  } else if (!state.alert && !hasEnded(state, id) && startedAt) {
    // Another device started it, so this phone can be far from the user.
    state.alert = {id, startedAt, phase: 'active', isSharingLocation: false};
  }
};

const applyEndedEvent = (state, event) => {
  if (![state.alert?.id, state.endedAlert?.id].includes(event.id)) {
    return;
  }
  // A cancelled alert never arrived, so it did not replace the one before it.
  if (event.state === 'cancelled' && state.earlierEndingIds.length > 0) {
    state.endedAlert = {id: state.earlierEndingIds.pop(), state: 'ending'};
  } else {
    state.endedAlert = {id: event.id, state: event.state};
    state.earlierEndingIds = [];
  }
  if (state.alert?.id === event.id) {
    state.alert = null;
  }
};

const sosSlice = createSlice({
  name: 'sos',
  initialState: {
    alert: null,
    endedAlert: null,
    earlierEndingIds: [],
    remainingSeconds: COUNTDOWN_SECONDS,
    position: null,
    acknowledgedEventIds: [],
  },
  reducers: {
    countdownStarted: {
      prepare: () => ({
        payload: {
          id: createId(),
          startedAt: Date.now() + COUNTDOWN_SECONDS * 1000,
        },
      }),
      reducer: (state, {payload}) => {
        if (!state.alert) {
          state.alert = {
            ...payload,
            phase: 'counting',
            isSharingLocation: true,
          };
          state.remainingSeconds = COUNTDOWN_SECONDS;
        }
      },
    },
    countdownTicked: state => {
      state.remainingSeconds -= 1;
    },
    countdownCancelled: state => {
      if (state.alert?.phase === 'counting') {
        state.alert = null;
      }
    },
    countdownFinished: state => {
      if (state.alert?.phase === 'counting') {
        state.alert.phase = 'sending';
      }
    },
    alertEnded: state => {
      if (state.alert) {
        if (state.endedAlert?.state === 'ending') {
          state.earlierEndingIds.push(state.endedAlert.id);
        }
        state.endedAlert = {id: state.alert.id, state: 'ending'};
        state.alert = null;
      }
    },
    /** The server reported one of the user's events, `{id, state, startedAt}`. */
    ownEventReceived: (state, {payload: event}) =>
      event.state === 'active'
        ? applyActiveEvent(state, event)
        : applyEndedEvent(state, event),
    locationSharingEnabled: state => {
      if (state.alert) {
        state.alert.isSharingLocation = true;
      }
    },
    positionChanged: (state, {payload: position}) => {
      state.position = position;
    },
    eventAcknowledged: (state, {payload: eventId}) => {
      state.acknowledgedEventIds.push(eventId);
    },
  },
  selectors: {
    selectSosAlert: state => state.alert,
    selectSosPhase: state => state.alert?.phase,
    selectEndedAlert: state => state.endedAlert,
    selectRemainingSeconds: state => state.remainingSeconds,
    selectSosPosition: state => state.position,
    selectAcknowledgedEventIds: state => state.acknowledgedEventIds,
  },
});

export const {
  countdownStarted,
  countdownTicked,
  countdownCancelled,
  countdownFinished,
  alertEnded,
  ownEventReceived,
  locationSharingEnabled,
  positionChanged,
  eventAcknowledged,
} = sosSlice.actions;

export const {
  selectSosAlert,
  selectSosPhase,
  selectEndedAlert,
  selectRemainingSeconds,
  selectSosPosition,
  selectAcknowledgedEventIds,
} = sosSlice.selectors;

export default sosSlice;
