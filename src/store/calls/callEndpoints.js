import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

export const {getCall, getIncomingCalls} = api.injectEndpoints({
  endpoints: build => ({
    getCall: build.query(
      createListenerEndpoint({
        subscribe: (callId, {repositories}, observer) =>
          repositories.calls.subscribeToCall(callId, observer),
        keepUnusedDataFor: 0,
      }),
    ),
    getIncomingCalls: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.calls.subscribeToIncomingCalls(observer),
      }),
    ),
  }),
}).endpoints;
