import {normalizeDigits} from '../../functions/shared/phoneNumber';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../functions/shared/search';
import {removeDuplicateIds} from './collections';

// Unicode normalization dominates the load time, and changes neither of these.
const PLAIN_NAME_PATTERN = /^[a-z\d]+(?: [a-z\d]+)*$/i;
const ASCII_PATTERN = /^[ -~]*$/;

const normalizeName = name =>
  PLAIN_NAME_PATTERN.test(name)
    ? name.toLowerCase()
    : normalizeSearchText(normalizeDigits(name));

const extractDigits = number => {
  const text = ASCII_PATTERN.test(number) ? number : normalizeDigits(number);
  return text.replace(/[^\d+]+/g, '');
};

const createEntry = ({id, name}, {label, number}) => {
  const digits = extractDigits(number);
  return {
    id: `${id}:${digits}`,
    name,
    label,
    number,
    searchText: `${normalizeName(name)} ${digits}`,
  };
};

/** Android lists a contact's number again for each account that syncs it. */
const createContactEntries = contact => {
  const entries = contact.phoneNumbers.map(phoneNumber =>
    createEntry(contact, phoneNumber),
  );
  return entries.length > 1 ? removeDuplicateIds(entries) : entries;
};

/** Returns one entry per number, sorted by name. */
export const createPhoneBookEntries = contacts =>
  contacts
    .flatMap(createContactEntries)
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

/** Returns the first maxCount matches, and examines no entry after them. */
export const searchPhoneBook = (entries, inputText, maxCount = Infinity) => {
  const words = splitSearchWords(normalizeDigits(inputText));
  const matches = [];
  for (const entry of entries) {
    if (matches.length === maxCount) {
      break;
    }
    if (words.every(word => entry.searchText.includes(word))) {
      matches.push(entry);
    }
  }
  return matches;
};
