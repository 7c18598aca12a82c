import {randomInt} from 'node:crypto';
import {HOST} from '../../dev/environment.js';
import {
  addVerifiedPhoneContact,
  addVerifiedUserContact,
  invitePhoneContact,
} from '../../dev/seed/sos.js';
import {readQuery} from '../../functions/src/domain/common/documents.js';
import {createUniqueId, fetchSmsMessages, ports} from './backend.js';

export const POSITION = {lat: 47.6062, lng: -122.3321, accuracyM: 8};
export const MAP_URL = 'https://maps.google.com/?q=47.60620,-122.33210';

/** Returns the handset of a new phone number on the local SMS gateway. */
export const createHandset = () => {
  const phoneNumber = `+49151${randomInt(1e7, 1e8)}`;
  const fetchTexts = async () =>
    (await fetchSmsMessages(phoneNumber)).map(({text}) => text);
  const findLastMatch = async pattern =>
    (await fetchTexts()).findLast(text => pattern.test(text)).match(pattern)[1];
  return {
    phoneNumber,
    fetchTexts,
    fetchAlertTexts: async () =>
      (await fetchTexts()).filter(text => !text.includes('Code: ')),
    fetchCode: () => findLastMatch(/Code: (\d{6})/),
    fetchPageUrl: () => findLastMatch(/(\S+\/[\da-f]{32})$/),
    fetchToken: () => findLastMatch(/([\da-f]{32})$/),
    /** mode is `normal`, `failing`, `hanging` or `disconnecting`. */
    setGatewayMode: mode =>
      fetch(`http://${HOST}:${ports.smsInbox}/${phoneNumber}/${mode}`, {
        method: 'PUT',
      }),
  };
};

/** Returns the notifications about alerts in the inbox of a user. */
export const readAlertNotifications = async (backend, {userId}) =>
  (await backend.readCollection(`users/${userId}/notifications`)).filter(
    ({link}) => link.startsWith('sos/alerts/'),
  );

/** Returns a user with methods that set up and send their SOS. */
export const createSender = async (backend, displayName = 'Alex Kim') => {
  const user = await backend.createUser({displayName});
  const createPhoneContact = async (addContact, name = 'Lena Kim') => {
    const handset = createHandset();
    const contactId = await addContact({
      name,
      phoneNumber: handset.phoneNumber,
    });
    return {...handset, contactId};
  };
  const measurePosition = position =>
    position && {measuredAt: backend.clock.now(), ...position};

  return {
    ...user,
    invitePhone: name =>
      createPhoneContact(
        async fields => (await invitePhoneContact(user, fields)).contactId,
        name,
      ),
    addPhone: name =>
      createPhoneContact(
        fields => addVerifiedPhoneContact(backend.context, user, fields),
        name,
      ),
    addUser: async (name = 'Maya Okafor') => {
      const contact = await backend.createUser({displayName: name});
      return {
        ...contact,
        contactId: await addVerifiedUserContact(user, contact),
      };
    },
    /** Returns the event's id. */
    startSos: async ({
      eventId = createUniqueId(),
      position = POSITION,
      ...fields
    } = {}) => {
      await user.call('startSos', {
        eventId,
        startedAt: backend.clock.now(),
        sentAt: backend.clock.now(),
        timeZone: 'America/Los_Angeles',
        position: measurePosition(position),
        ...fields,
      });
      return eventId;
    },
    sendPosition: (eventId, position) =>
      user.call('updateSosPosition', {
        eventId,
        sentAt: backend.clock.now(),
        position: measurePosition(position),
      }),
    readEvents: () =>
      readQuery(
        backend.db.collection('sosEvents').where('ownerId', '==', user.userId),
      ),
  };
};
