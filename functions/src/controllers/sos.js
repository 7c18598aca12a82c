import {onRequest} from 'firebase-functions/https';
import {
  contactInclusionSchema,
  contactReferenceSchema,
  eventReferenceSchema,
  phoneContactSchema,
  sosPositionSchema,
  startSosSchema,
  userContactSchema,
} from '../../shared/sos.js';
import {acceptInvitation, revokeConsent} from '../domain/sos/consent.js';
import {
  addPhoneContact,
  addUserContact,
  reinviteContact,
  removeContact,
  setContactInclusion,
} from '../domain/sos/contacts.js';
import {retryDueDeliveries} from '../domain/sos/deliveries.js';
import {
  acknowledgeSos,
  endSos,
  startSos,
  updatePosition,
} from '../domain/sos/events.js';
import {deleteSosData} from '../domain/sos/userData.js';
import {handlePageRequest} from './sosPage/handlePageRequest.js';

export default {
  operations: {
    addSosUserContact: {schema: userContactSchema, handler: addUserContact},
    addSosPhoneContact: {schema: phoneContactSchema, handler: addPhoneContact},
    reinviteSosContact: {
      schema: contactReferenceSchema,
      handler: reinviteContact,
    },
    setSosContactInclusion: {
      schema: contactInclusionSchema,
      handler: setContactInclusion,
    },
    removeSosContact: {schema: contactReferenceSchema, handler: removeContact},
    acceptSosInvitation: {
      schema: contactReferenceSchema,
      handler: acceptInvitation,
    },
    revokeSosConsent: {schema: contactReferenceSchema, handler: revokeConsent},
    startSos: {schema: startSosSchema, handler: startSos},
    updateSosPosition: {schema: sosPositionSchema, handler: updatePosition},
    endSos: {schema: eventReferenceSchema, handler: endSos},
    acknowledgeSos: {schema: eventReferenceSchema, handler: acknowledgeSos},
  },
  schedules: {
    retrySosDeliveries: {
      schedule: 'every 1 minutes',
      handler: retryDueDeliveries,
    },
  },
  createFunctions: getContext => ({
    sosPage: onRequest({invoker: 'public'}, (request, response) =>
      handlePageRequest(getContext(), request, response),
    ),
  }),
  deleteUserData: deleteSosData,
};
