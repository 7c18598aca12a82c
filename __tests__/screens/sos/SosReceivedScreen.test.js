import {act, screen} from '@testing-library/react-native';
import {ROUTES} from '../../../src/navigation/routes';
import SosReceivedScreen from '../../../src/screens/sos/SosReceivedScreen';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';
import {emitError, emitValue} from '../../support/testSession';

const NOW_MS = Date.UTC(2027, 0, 8);
const EVENT = {
  id: 'event',
  ownerId: 'maya',
  state: 'active',
  seenByIds: [],
  startedAt: NOW_MS,
  locatedAt: NOW_MS,
  lastLat: 1,
  lastLng: 2,
  accuracyM: 8,
};

const renderAlert = async (
  subscribeToEvent = emitValue(EVENT),
  receivedEvents = [],
) => {
  const callOperation = jest.fn(() => new Promise(() => {}));
  const session = await renderScreen(SosReceivedScreen, {
    params: {eventId: 'event'},
    repositories: {
      callOperation,
      sos: {
        subscribeToEvent,
        subscribeToReceivedEvents: emitValue(receivedEvents),
      },
      serverClock: {now: () => NOW_MS},
    },
  });
  return {...session, callOperation};
};

test('sounds the alarm and reports nothing as seen until a press', async () => {
  const request = ['acknowledgeSos', {eventId: 'event'}];
  const {device, callOperation} = await renderAlert();
  await screen.findByText('Live location');
  expect(callOperation).not.toHaveBeenCalledWith(...request);

  await pressButton('I’ve seen this');

  expect(callOperation).toHaveBeenCalledWith(...request);
  expect(device.getEvents('toneStopped')).toMatchObject([{name: 'alarm'}]);
});

test('cancels the alarm notification of a seen alert', async () => {
  const {device} = await renderAlert();

  await pressButton('I’ve seen this');

  expect(device.getEvents('notificationCancelled')).toMatchObject([
    {id: 'sos-event-alert'},
    {id: 'sos-event-located'},
  ]);
});

test('calls the sender in the app', async () => {
  const {navigations} = await renderAlert();

  await pressButton('Call');

  expect(navigations).toEqual([
    {name: ROUTES.CALL, params: {userId: 'maya', kind: 'audio'}},
  ]);
});

test('does not call an old position live', async () => {
  await renderAlert(emitValue({...EVENT, locatedAt: NOW_MS - 600000}));

  expect(await screen.findByText('Last known location')).toBeOnTheScreen();
  expect(
    screen.getByText('Updated 10 min ago · accurate to 8 m'),
  ).toBeOnTheScreen();
});

test('does not call a position live while offline', async () => {
  const {device} = await renderAlert();
  await screen.findByText('Live location');

  await act(async () => device.setState({isOnline: false}));

  expect(screen.getByText('Last known location')).toBeOnTheScreen();
});

test.each([true, false])(
  'points from an ended event with isTest %p to a newer SOS',
  async isTest => {
    const {navigations} = await renderAlert(
      emitValue({...EVENT, state: 'resolved', isTest}),
      [{...EVENT, id: 'newer'}],
    );

    await pressButton('Open the new alert');

    expect(screen.getByText('A newer SOS is active')).toBeOnTheScreen();
    expect(navigations).toMatchObject([{params: {eventId: 'newer'}}]);
  },
);

test('shows the last position of a received alert while the server is unreachable', async () => {
  await renderAlert(emitError('unavailable'), [EVENT]);

  expect(await screen.findByText(/accurate to 8 m/)).toBeOnTheScreen();
});

test('explains an alert that is no longer readable', async () => {
  await renderAlert(emitError('not-allowed'));

  expect(await screen.findByText(/no longer shared/)).toBeOnTheScreen();
});
