import {api} from '../common/api';
import {createListenerEndpoint} from '../common/listenerEndpoint';

// No event is cached on the phone: its position must not outlast the SOS.
export const {
  getSosContacts,
  getSosInvitations,
  getLatestSosEvent,
  getReceivedSosEvents,
  getSosEvent,
  getSosDeliveries,
} = api.injectEndpoints({
  endpoints: build => ({
    getSosContacts: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.sos.subscribeToContacts(observer),
        getCacheKey: () => 'sosContacts',
      }),
    ),
    getSosInvitations: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.sos.subscribeToInvitations(observer),
        getCacheKey: () => 'sosInvitations',
      }),
    ),
    getLatestSosEvent: build.query(
      createListenerEndpoint({
        subscribe: ({isTest}, {repositories}, observer) =>
          repositories.sos.subscribeToLatestEvent(isTest, observer),
      }),
    ),
    getReceivedSosEvents: build.query(
      createListenerEndpoint({
        subscribe: (_, {repositories}, observer) =>
          repositories.sos.subscribeToReceivedEvents(observer),
      }),
    ),
    getSosEvent: build.query(
      createListenerEndpoint({
        subscribe: (eventId, {repositories}, observer) =>
          repositories.sos.subscribeToEvent(eventId, observer),
      }),
    ),
    getSosDeliveries: build.query(
      createListenerEndpoint({
        subscribe: (eventId, {repositories}, observer) =>
          repositories.sos.subscribeToDeliveries(eventId, observer),
      }),
    ),
  }),
}).endpoints;
