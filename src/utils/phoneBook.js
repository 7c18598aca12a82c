import {normalizeDigits} from '../../functions/shared/phoneNumber';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../functions/shared/search';
import {removeDuplicateIds} from './collections';

const createEntry = ({id, name}, {label, number}) => {
  const digits = normalizeDigits(number).replace(/[^\d+]/g, '');
  return {
    id: `${id}:${digits}`,
    name,
    label,
    number,
    searchText: `${normalizeSearchText(normalizeDigits(name))} ${digits}`,
  };
};

/**
 * Returns one entry per number, sorted by name. Android lists a contact's number
 * again for each account that syncs it.
 */
export const createPhoneBookEntries = contacts =>
  removeDuplicateIds(
    contacts.flatMap(contact =>
      contact.phoneNumbers.map(phoneNumber =>
        createEntry(contact, phoneNumber),
      ),
    ),
  ).sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

export const searchPhoneBook = (entries, inputText) => {
  const words = splitSearchWords(normalizeDigits(inputText));
  return entries.filter(({searchText}) =>
    words.every(word => searchText.includes(word)),
  );
};
