import {fireEventAsync, screen} from '@testing-library/react-native';
import SosAddPhoneScreen from '../../../src/screens/sos/SosAddPhoneScreen';
import SosAddUserScreen from '../../../src/screens/sos/SosAddUserScreen';
import SosCountryScreen from '../../../src/screens/sos/SosCountryScreen';
import SosPhoneContactsScreen from '../../../src/screens/sos/SosPhoneContactsScreen';
import SosSetupScreen from '../../../src/screens/sos/SosSetupScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const CONTACT = {id: 'lena', name: 'Lena', state: 'verified', isIncluded: true};

const renderSetup = (contacts, {callOperation, deviceState} = {}) =>
  renderScreen(SosSetupScreen, {
    deviceState,
    repositories: {
      callOperation,
      sos: {subscribeToContacts: emitValue(contacts)},
    },
  });

test.each([
  ['Add a text message contact', [{...CONTACT, contactUserId: 'maya'}]],
  ['Needs a new code', [{...CONTACT, state: 'pending', codeExpiresAt: 1}]],
  ['Your list is full', [...'abcde'].map(id => ({...CONTACT, id}))],
])('shows "%s"', async (expectedText, contacts) => {
  await renderSetup(contacts);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('warns that alerts cannot be received without notifications', async () => {
  await renderSetup([], {deviceState: {deniedPermissions: ['notifications']}});

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

test('excludes a contact from alerts', async () => {
  const callOperation = jest.fn(async () => null);
  await renderSetup([CONTACT], {callOperation});

  await fireEventAsync.press(
    await screen.findByLabelText('Include Lena in alerts'),
  );

  expect(callOperation).toHaveBeenCalledWith('setSosContactInclusion', {
    contactId: 'lena',
    isIncluded: false,
  });
});

test('lists every person whose alerts the user gets on request', async () => {
  const invitations = [...'abcdef'].map(id => ({
    id,
    ownerId: id,
    state: 'verified',
  }));
  await renderScreen(SosSetupScreen, {
    repositories: {sos: {subscribeToInvitations: emitValue(invitations)}},
  });

  await fireEventAsync.press(await screen.findByText('Show all 6'));

  expect(screen.getAllByText('Stop')).toHaveLength(6);
});

test('offers to invite a person from a recent chat', async () => {
  const chat = {
    id: 'chat',
    kind: 'direct',
    memberIds: ['alex', 'maya'],
    members: {alex: {joinedAt: 0}},
    pendingIds: [],
    lastMessage: {senderId: 'alex'},
  };
  await renderScreen(SosAddUserScreen, {
    repositories: {
      chats: {subscribeToChats: emitValue([chat])},
      users: {subscribeToUser: emitValue(id => ({id, displayName: 'Maya'}))},
    },
  });

  await fireEventAsync.press(await screen.findByText('Maya'));

  expect(screen.getByText('Invite Maya?')).toBeOnTheScreen();
});

test('shows the country of a pasted international number', async () => {
  await renderScreen(SosAddPhoneScreen);

  await fireEventAsync.changeText(
    screen.getByLabelText('Mobile number'),
    '0049 151 23456789',
  );

  expect(screen.getByText('Germany')).toBeOnTheScreen();
});

test('reports an invalid number before the consent box is ticked', async () => {
  await renderScreen(SosAddPhoneScreen, {params: {phoneNumber: '555'}});

  await fireEventAsync.press(screen.getByText('Save and send code'));

  expect(await screen.findByText(/isn’t a valid number/)).toBeOnTheScreen();
});

test('points to Settings when the phone’s contacts are denied', async () => {
  await renderScreen(SosPhoneContactsScreen, {
    deviceState: {deniedPermissions: ['contacts']},
  });

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});

test('opens the form with the phone contact that a search found', async () => {
  const {navigations} = await renderScreen(SosPhoneContactsScreen);
  await screen.findByText('Grandma Rosa');

  await fireEventAsync.changeText(
    screen.getByLabelText('Search contacts'),
    'lena',
  );
  await fireEventAsync.press(screen.getByText(/mobile/));

  expect(navigations).toMatchObject([
    {params: {name: 'Lena Kim', phoneNumber: '(206) 555-0142'}},
  ]);
});

test.each([
  ['', 'Kenya'],
  ['0049', 'Germany'],
])('the country search %j lists %s first', async (inputText, expectedName) => {
  await renderScreen(SosCountryScreen, {params: {regionCode: 'KE'}});

  await fireEventAsync.changeText(
    screen.getByLabelText('Search countries'),
    inputText,
  );

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(expectedName, {
    exact: false,
  });
});
