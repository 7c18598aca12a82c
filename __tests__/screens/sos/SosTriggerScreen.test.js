import {act, fireEventAsync, screen} from '@testing-library/react-native';
import SosButton from '../../../src/components/sos/SosButton';
import {
  SLOW_REQUEST_MS,
  UNSEEN_WARNING_DELAY_MS,
} from '../../../src/hooks/sos/useDeliveryProblem';
import SosTriggerScreen from '../../../src/screens/sos/SosTriggerScreen';
import {writePhoneNumber} from '../../../src/storage/phoneNumbers';
import {selectSosPhase} from '../../../src/store/sos/sosSlice';
import {darkColors} from '../../../src/theme/tokens';
import {renderScreen} from '../../support/renderScreen';
import {emitValue} from '../../support/testSession';

const CONTACT = {id: 'lena', name: 'Lena', state: 'verified', isIncluded: true};
const EVENT = {id: 'event', state: 'active', startedAt: 1, lastLat: null};

const pressButton = async (name, delayMs = 1000) => {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await fireEventAsync.press(screen.getByRole('button', {name}));
};

const renderWithContacts = (Screen, contacts, deviceState) =>
  renderScreen(Screen, {
    deviceState,
    repositories: {sos: {subscribeToContacts: contacts && emitValue(contacts)}},
  });

const renderActiveAlert = (deliveries, contacts = [CONTACT]) =>
  renderScreen(SosTriggerScreen, {
    repositories: {
      sos: {
        subscribeToContacts: emitValue(contacts),
        subscribeToLatestEvent: emitValue({...EVENT, createdAt: Date.now()}),
        subscribeToDeliveries: emitValue(
          deliveries.map((fields, index) => ({
            contactId: index,
            name: 'Lena',
            ...fields,
          })),
        ),
      },
    },
  });

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);

test.each([
  [[CONTACT], 'counting'],
  [undefined, 'counting'],
  [[{...CONTACT, state: 'pending'}], undefined],
  [[{...CONTACT, isIncluded: false}], undefined],
])(
  'with the contacts %j the button leads to the phase %s',
  async (contacts, expectedPhase) => {
    const {store} = await renderWithContacts(SosButton, contacts);

    await pressButton('SOS');

    expect(selectSosPhase(store.getState())).toBe(expectedPhase);
  },
);

test.each([
  ['US', 'tel:911'],
  ['DE', 'tel:112'],
])(
  'without contacts in %s, offers the dialer for %s',
  async (regionCode, url) => {
    const {device} = await renderWithContacts(SosTriggerScreen, [], {
      regionCode,
    });

    await pressButton('Call emergency services');

    expect(screen.getByText('No one to alert yet')).toBeOnTheScreen();
    expect(device.getEvents('urlOpened')).toMatchObject([{url}]);
  },
);

test('is not cancelled by the second tap of a double tap', async () => {
  const {store} = await renderWithContacts(SosTriggerScreen, [CONTACT]);
  await pressButton('Start SOS');

  await pressButton('Cancel', 200);

  expect(selectSosPhase(store.getState())).toBe('counting');
});

test('cancels the countdown and leaves the screen', async () => {
  const {store, navigations} = await renderWithContacts(SosTriggerScreen, [
    CONTACT,
  ]);
  await pressButton('Start SOS');

  await pressButton('Cancel');

  expect(selectSosPhase(store.getState())).toBeUndefined();
  expect(navigations).toMatchObject([{name: 'GO_BACK'}]);
});

test.each([
  [{state: 'queued'}, 'Queued'],
  [{state: 'sent'}, 'not seen yet'],
  [{state: 'failed', nextAttemptAt: 1}, 'retrying'],
  [{state: 'seen'}, 'Seen'],
  [{state: 'seen', isRevoked: true}, 'Opted out'],
])('shows the delivery %j as "%s"', async (fields, expectedText) => {
  await renderActiveAlert([fields]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [['failed', 'queued'], /^No one has been reached/],
  [['failed', 'sent'], /^Not everyone was reached/],
])('summarizes the states %j as %s', async (states, expectedText) => {
  await renderActiveAlert(states.map(state => ({state})));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['queued', SLOW_REQUEST_MS, 'Text from my phone'],
  ['sent', UNSEEN_WARNING_DELAY_MS, 'Text them'],
])(
  'offers the SMS composer when a delivery stays %s for %i ms',
  async (state, delayMs, label) => {
    const {device} = await renderActiveAlert([{state}]);
    expect(screen.queryByText(label)).toBeNull();

    await pressButton(label, delayMs);

    expect(device.getEvents('smsComposed')).toHaveLength(1);
  },
);

test('shows no warning once a contact has seen the alert', async () => {
  await renderActiveAlert([{state: 'seen'}, {state: 'sent'}]);

  await act(() => jest.advanceTimersByTimeAsync(UNSEEN_WARNING_DELAY_MS));

  expect(screen.queryByText('Text them')).toBeNull();
});

test.each([[[]], [[{state: 'sent', isRevoked: true}]]])(
  'says that no one gets an SOS with the deliveries %j',
  async deliveries => {
    await renderActiveAlert(deliveries, []);

    expect(await screen.findByText(/^No one is getting/)).toBeOnTheScreen();
  },
);

test('can alert a contact who has not confirmed yet', async () => {
  const {store} = await renderWithContacts(SosTriggerScreen, [
    {...CONTACT, state: 'pending'},
  ]);

  await pressButton('Send to whoever confirms');

  expect(selectSosPhase(store.getState())).toBe('counting');
  expect(screen.getByText(/^Whoever confirms will be/)).toBeOnTheScreen();
});

test('offers an addressed SMS composer while the request hangs', async () => {
  const {device, services} = await renderWithContacts(SosTriggerScreen, [
    CONTACT,
  ]);
  await writePhoneNumber(
    {services, userId: 'alex'},
    CONTACT.id,
    '+12065550142',
  );
  await pressButton('Start SOS');
  await pressButton('Send now');

  await pressButton('Text from my phone', SLOW_REQUEST_MS);

  expect(device.getEvents('smsComposed')).toMatchObject([
    {
      phoneNumbers: ['+12065550142'],
      text: expect.stringContaining('Alex Kim sent an SOS'),
    },
  ]);
});

test('offers the SMS composer for an "I’m safe" that cannot be sent', async () => {
  const {device} = await renderActiveAlert([{state: 'sent'}]);
  await act(async () => device.setState({isOnline: false}));
  await pressButton('I’m safe');
  await pressButton('Yes, I’m safe');

  await pressButton('Text them that I’m safe');

  expect(device.getEvents('smsComposed')).toMatchObject([
    {text: 'I am safe and have ended my SOS.'},
  ]);
});

test.each([
  [40, 'dangerText'],
  [120, 'text'],
])(
  'with %i dp for the rings, the title of an active alert has the color %s',
  async (height, expectedColor) => {
    await renderActiveAlert([]);

    await fireEventAsync(screen.getByTestId('sos-rings-area'), 'layout', {
      nativeEvent: {layout: {height}},
    });

    expect(screen.getByText('Your SOS is active')).toHaveStyle({
      color: darkColors[expectedColor],
    });
  },
);
