import {
  createPhoneBookEntries,
  searchPhoneBook,
} from '../../../src/utils/phoneBook';

const createContact = (name, ...numbers) => ({
  id: name,
  name,
  phoneNumbers: numbers.map(number => ({label: 'mobile', number})),
});

const ENTRIES = createPhoneBookEntries([
  createContact('Zoë Kim', '(206) 555-0142'),
  createContact('ليلى', '٠٥٠ ١٢٣ ٤٥٦٧'),
]);

test.each([
  ['kim zoe', 'Zoë Kim'],
  ['2065550142', 'Zoë Kim'],
  ['(206) 555-0142', 'Zoë Kim'],
  ['٢٠٦', 'Zoë Kim'],
  ['0501234567', 'ليلى'],
])('%j finds %s', (inputText, name) => {
  expect(searchPhoneBook(ENTRIES, inputText)).toMatchObject([{name}]);
});

test('lists two spellings of a contact’s number once', () => {
  const contact = createContact('Lena', '(206) 555-0142', '2065550142');

  expect(createPhoneBookEntries([contact])).toHaveLength(1);
});
