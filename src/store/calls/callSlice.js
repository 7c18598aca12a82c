import {createSlice} from '@reduxjs/toolkit';
import {isCallOpen} from '../../../functions/shared/calls';

const MAX_HANDLED_CALL_COUNT = 20;

/**
 * A session is this phone's part in a call.
 * - phase: `incoming`, `joining` (a request is pending), `joined` or `ended`
 * - target: `{chatId, kind}` or `{userId, kind}`
 * - speakerChoice: null until the user presses the speaker control
 * - call: the server's document, or null before the first response
 */
const createCallSession = ({id, phase, target, call = null}) => ({
  id,
  phase,
  target,
  call,
  speakerChoice: null,
  hasVideo: false,
  error: null,
});

const markHandled = (state, callId) => {
  state.handledCallIds = [...state.handledCallIds, callId].slice(
    -MAX_HANDLED_CALL_COUNT,
  );
};

const callSlice = createSlice({
  name: 'call',
  initialState: {
    session: null,
    // A handled call never rings again, even if declining it failed.
    handledCallIds: [],
    // The requests, `{name, input}`, that stop a call and wait for a network.
    deferredRequests: [],
  },
  reducers: {
    callDialed: (state, {payload: {id, target}}) => {
      state.session = createCallSession({id, phase: 'joining', target});
    },
    callReceived: (state, {payload: call}) => {
      markHandled(state, call.id);
      state.session = createCallSession({
        id: call.id,
        phase: 'incoming',
        target: {chatId: call.chatId, kind: call.kind},
        call,
      });
    },
    callRejectedAsBusy: (state, {payload: callId}) => {
      markHandled(state, callId);
    },
    callAnswered: ({session}, {payload: kind}) => {
      session.phase = 'joining';
      session.target.kind = kind;
    },
    callJoined: (state, {payload: call}) => {
      markHandled(state, call.id);
      state.session.call = call;
      state.session.phase = isCallOpen(call) ? 'joined' : 'ended';
    },
    /** Ignores an older revision, since the listener can lag behind a response. */
    callUpdated: (state, {payload: {call, userId}}) => {
      const {session} = state;
      if (
        session?.call?.id !== call.id ||
        call.revision <= session.call.revision
      ) {
        return;
      }
      session.call = call;
      if (session.phase === 'incoming' && !call.ringingIds.includes(userId)) {
        state.session = null;
      }
      if (session.phase === 'joined' && !call.participantIds.includes(userId)) {
        session.phase = 'ended';
      }
    },
    /** The payload is the serialized error, or null after a hang-up. */
    callStopped: (state, {payload: error}) => {
      const {phase, call} = state.session;
      const hasSummary = phase !== 'incoming' && (error || call?.answeredAt);
      state.session = hasSummary
        ? {...state.session, phase: 'ended', error}
        : null;
    },
    requestDeferred: (state, {payload: request}) => {
      state.deferredRequests.push(request);
    },
    deferredRequestsCleared: state => {
      state.deferredRequests = [];
    },
    endedCallDismissed: state => {
      if (state.session?.phase === 'ended') {
        state.session = null;
      }
    },
    videoChanged: ({session}, {payload: hasVideo}) => {
      session.hasVideo = hasVideo;
    },
    speakerChanged: ({session}, {payload: isSpeakerOn}) => {
      if (session) {
        session.speakerChoice = isSpeakerOn;
      }
    },
  },
});

export const {
  callDialed,
  callReceived,
  callRejectedAsBusy,
  callAnswered,
  callJoined,
  callUpdated,
  callStopped,
  requestDeferred,
  deferredRequestsCleared,
  endedCallDismissed,
  videoChanged,
  speakerChanged,
} = callSlice.actions;

export const selectCallSession = state => state.call.session;
export const selectHandledCallIds = state => state.call.handledCallIds;
export const selectDeferredRequests = state => state.call.deferredRequests;

/** Returns the session if it is in one of phases, and otherwise null. */
export const selectSessionInPhase = (state, ...phases) =>
  phases.includes(state.call.session?.phase) ? state.call.session : null;

export const selectOngoingSession = state =>
  selectSessionInPhase(state, 'joining', 'joined');

export const selectOpenSession = state =>
  selectSessionInPhase(state, 'incoming', 'joining', 'joined');

export default callSlice;
