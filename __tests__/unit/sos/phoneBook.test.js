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

const createContacts = contactCount =>
  Array.from({length: contactCount}, (_, index) =>
    createContact(`Person ${index}`, '(206) 555-0142'),
  );

test.each(['Lena Kim', 'LENA  KIM', ' Lena-Kim', 'Léna Kim'])(
  'gives %j the search text of "lena kim"',
  name => {
    const [entry] = createPhoneBookEntries([createContact(name, '+1 206')]);

    expect(entry.searchText).toBe('lena kim +1206');
  },
);

test('loads plain ASCII contacts without Unicode normalization', () => {
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  createPhoneBookEntries(createContacts(300));

  const callCount = normalizeSpy.mock.calls.length;
  normalizeSpy.mockRestore();
  expect(callCount).toBe(0);
});

test.each([300, 3000])(
  'examines 30 of %i entries for 30 matches',
  entryCount => {
    const getSearchText = jest.fn(() => 'person');
    const entry = Object.defineProperty({}, 'searchText', {get: getSearchText});

    searchPhoneBook(Array(entryCount).fill(entry), 'per', 30);

    expect(getSearchText).toHaveBeenCalledTimes(30);
  },
);
