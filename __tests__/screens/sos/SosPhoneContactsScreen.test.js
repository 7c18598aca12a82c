import {fireEventAsync, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {FIRST_PAGE_SIZE} from '../../../src/hooks/sos/usePhoneBook';
import SosPhoneContactsScreen from '../../../src/screens/sos/SosPhoneContactsScreen';
import {renderScreen} from '../../support/renderScreen';

const CONTACTS = Array.from({length: 100}, (_, index) => ({
  id: String(index),
  name: `Person ${index}`,
  phoneNumbers: [{label: 'mobile', number: '(206) 555-0142'}],
}));

const getList = () => screen.UNSAFE_getByType(FlatList);

beforeEach(async () => {
  await renderScreen(SosPhoneContactsScreen, {
    deviceState: {contacts: CONTACTS},
  });
  await screen.findByText('Person 0');
});

test('lists every contact at the end of the first page', async () => {
  await fireEventAsync(getList(), 'endReached');

  expect(getList().props.data).toHaveLength(CONTACTS.length);
});

test('limits a new search to the first page', async () => {
  await fireEventAsync(getList(), 'endReached');

  await fireEventAsync.changeText(
    screen.getByLabelText('Search contacts'),
    'p',
  );

  expect(getList().props.data).toHaveLength(FIRST_PAGE_SIZE);
});
