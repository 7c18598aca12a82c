import Contacts from 'react-native-contacts';

// Only Android has displayName.
const getName = ({displayName, givenName, familyName, company, phoneNumbers}) =>
  displayName ||
  [givenName, familyName].filter(Boolean).join(' ') ||
  company ||
  phoneNumbers[0].number;

export const contacts = {
  getContacts: async () =>
    (await Contacts.getAllWithoutPhotos())
      .filter(({phoneNumbers}) => phoneNumbers.length > 0)
      .map(contact => ({
        id: contact.recordID,
        name: getName(contact),
        phoneNumbers: contact.phoneNumbers.map(({label, number}) => ({
          label,
          number,
        })),
      })),
};
