import {signOut} from '../../../src/store/auth/authThunks';
import {foregroundChanged} from '../../../src/store/common/shellSlice';
import {
  alertEnded,
  countdownCancelled,
  countdownStarted,
  selectEndedAlert,
  selectSosPhase,
} from '../../../src/store/sos/sosSlice';
import {addPhoneContact} from '../../../src/store/sos/sosThunks';
import {
  advanceTime,
  answerRequests,
  callOperation,
  failRequests,
  getInputs,
  getRequestNames,
  pressSos,
  restartApp,
  startApp,
} from '../../support/sosSession';

describe('the countdown', () => {
  test('sends the alert after 5 s, with a haptic each second', async () => {
    const {device} = await pressSos({}, 4999);
    expect(getRequestNames()).toEqual([]);
    expect(device.getEvents('haptic')).toHaveLength(5);

    await advanceTime(1);

    expect(getInputs('startSos')).toMatchObject([{position: {lat: 47.6062}}]);
  });

  test('sends nothing when it is cancelled', async () => {
    const {store} = await pressSos({}, 4999);

    store.dispatch(countdownCancelled());
    await advanceTime(60000);

    expect(getRequestNames()).toEqual([]);
  });

  test('runs again after the app was killed, and keeps the original time', async () => {
    (await pressSos({}, 2000)).stopSession();
    await advanceTime(60000);

    const {store} = await startApp();
    expect(selectSosPhase(store.getState())).toBe('counting');
    await advanceTime(5000);

    expect(getInputs('startSos')).toMatchObject([{startedAt: 5000}]);
  });

  test('ends at once when the screen locks', async () => {
    const {store} = await pressSos({}, 1000);

    store.dispatch(foregroundChanged(false));
    await advanceTime(0);

    expect(getInputs('startSos')).toHaveLength(1);
  });

  test('leaves the permission prompt until the alert is sent', async () => {
    const permissions = {
      checkPermission: async name =>
        name === 'location' ? 'undetermined' : 'granted',
      requestPermission: jest.fn(async () => 'granted'),
    };
    await pressSos({services: {permissions}}, 4999);
    expect(permissions.requestPermission).not.toHaveBeenCalled();

    await advanceTime(1);

    expect(getRequestNames()).toEqual(['startSos', 'updateSosPosition']);
  });
});

describe('an unsent alert', () => {
  test('is retried every 10 s while offline, with the original time', async () => {
    failRequests();

    await pressSos({deviceState: {isOnline: false}}, 25000);

    expect(getInputs('startSos')).toMatchObject(
      [5000, 15000, 25000].map(sentAt => ({sentAt, startedAt: 5000})),
    );
  });

  test.each([
    'unavailable',
    'unauthenticated',
    'rate-limited',
    'invalid-input',
  ])('is still retried after 3 minutes of "%s"', async code => {
    failRequests(code);
    const {store} = await pressSos({}, 180000);
    expect(selectSosPhase(store.getState())).toBe('sending');

    answerRequests();
    await advanceTime(10000);

    expect(selectSosPhase(store.getState())).toBe('active');
  });

  test('keeps its id and time across a restart', async () => {
    failRequests();
    const session = await pressSos({}, 8000);
    const [{eventId}] = getInputs('startSos');

    await restartApp(session);
    answerRequests();
    await advanceTime(10000);

    expect(getInputs('startSos')).toMatchObject([{eventId, startedAt: 5000}]);
  });

  test('is sent although the phone’s storage is full', async () => {
    const keyValueStorage = {
      setItem: () => Promise.reject(new Error('Disk full')),
    };

    await pressSos({services: {keyValueStorage}});

    expect(getInputs('startSos')).toHaveLength(1);
  });

  test('is replaced by "I’m safe", also across a restart', async () => {
    failRequests();
    const session = await pressSos();
    session.store.dispatch(alertEnded());
    await advanceTime(0);
    callOperation.mockClear();

    await restartApp(session);
    await advanceTime(10000);

    expect(getRequestNames()).toEqual(['endSos', 'endSos']);
  });

  test('goes before an unsent "I’m safe" of the previous SOS', async () => {
    const {store} = await pressSos();
    const [{eventId: replacedEventId}] = getInputs('startSos');
    failRequests();
    store.dispatch(alertEnded());
    store.dispatch(countdownStarted());
    await advanceTime(5000);

    answerRequests();
    await advanceTime(10000);

    expect(callOperation.mock.calls[0]).toMatchObject([
      'startSos',
      {replacedEventId},
    ]);
  });

  test('leaves no earlier SOS active when both end offline, also across a restart', async () => {
    const session = await pressSos();
    const [{eventId: sentEventId}] = getInputs('startSos');
    failRequests();
    session.store.dispatch(alertEnded());
    session.store.dispatch(countdownStarted());
    await advanceTime(5000);
    session.store.dispatch(alertEnded());
    await advanceTime(0);
    const {store} = await restartApp(session);

    callOperation.mockImplementation(async (_, {eventId}) => ({
      state: eventId === sentEventId ? 'resolved' : 'cancelled',
    }));
    await advanceTime(10000);

    expect(selectEndedAlert(store.getState())).toEqual({
      id: sentEventId,
      state: 'resolved',
    });
  });

  test.each(['state/sos', 'outbox/startSos', 'cache/users/alex'])(
    'is sent after a restart although %s is corrupt',
    async keyPart => {
      failRequests();
      const session = await pressSos();
      const [{eventId}] = getInputs('startSos');
      const {getAllKeys, setItem} = session.services.keyValueStorage;
      const [key] = (await getAllKeys()).filter(name => name.includes(keyPart));
      expect(key).toBeDefined();
      await setItem(key, '{"trunc');
      answerRequests();

      await restartApp(session);

      expect(getInputs('startSos')[0]).toMatchObject({
        eventId,
        startedAt: 5000,
      });
    },
  );

  test('is sent from a stored state without earlierEndingIds', async () => {
    const alert = {
      id: 'stored',
      startedAt: 1,
      phase: 'sending',
      isSharingLocation: true,
    };
    const session = await startApp();
    await session.services.keyValueStorage.setItem(
      'earshot/v1/alex/plain/state/sos',
      JSON.stringify({alert, endedAlert: null}),
    );

    await restartApp(session);

    expect(getInputs('startSos')).toMatchObject([{eventId: 'stored'}]);
  });

  test('gets a last attempt at sign-out', async () => {
    failRequests();
    const {store} = await pressSos();
    answerRequests();

    store.dispatch(signOut());
    await advanceTime(0);

    expect(getRequestNames()).toEqual(['startSos']);
  });
});

test('keeps a contact’s number in the keychain until sign-out', async () => {
  const {store, services} = await startApp();
  const readSecret = () =>
    services.keychain.getSecret('sos-phone-numbers.alex');
  callOperation.mockResolvedValue({contactId: 'lena'});
  await store.dispatch(
    addPhoneContact({phoneNumber: '206 555 0142', regionCode: 'US'}),
  );
  expect(await readSecret()).toBe('{"lena":"+12065550142"}');

  store.dispatch(signOut());
  await advanceTime(0);

  expect(await readSecret()).toBeNull();
});
