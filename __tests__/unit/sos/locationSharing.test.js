import {alertEnded, selectSosAlert} from '../../../src/store/sos/sosSlice';
import {
  advanceTime,
  answerRequests,
  failRequests,
  getInputs,
  pressSos,
  restartApp,
  startApp,
} from '../../support/sosSession';
import {emitValue} from '../../support/testSession';

const POSITION = {lat: 1, lng: 2, accuracyM: 3};

const getUploadTimes = () =>
  getInputs('updateSosPosition').map(({sentAt}) => sentAt);

test('uses the last known position while the provider hangs', async () => {
  const lastKnownPosition = {...POSITION, measuredAt: -600000};

  await pressSos({deviceState: {position: null, lastKnownPosition}});

  expect(getInputs('startSos')).toMatchObject([{position: lastKnownPosition}]);
});

test('leaves an invalid position out of the alert', async () => {
  await pressSos({deviceState: {position: {...POSITION, lat: NaN}}});

  expect(getInputs('startSos')).toMatchObject([{position: null}]);
});

test('uploads every 30 s, however often the provider reports', async () => {
  const {device} = await pressSos();

  for (let lat = 0; lat < 12; lat += 1) {
    device.setState({position: {...POSITION, lat}});
    await advanceTime(5000);
  }

  expect(getUploadTimes()).toEqual([5000, 30000, 60000]);
});

test('continues on a working network that the phone reports as offline', async () => {
  await pressSos({deviceState: {isOnline: false}}, 30000);

  expect(getUploadTimes()).toEqual([5000, 30000]);
});

test('uploads at once after a reconnection', async () => {
  const {device} = await pressSos();
  device.setState({isOnline: false});
  await advanceTime(1000);

  device.setState({isOnline: true});

  expect(getUploadTimes()).toEqual([5000, 6000]);
});

test('continues after the phone’s clock is set back', async () => {
  await pressSos();

  jest.setSystemTime(-3600000);
  await advanceTime(30000);

  expect(getUploadTimes()).toHaveLength(2);
});

test('resumes after a restart', async () => {
  const session = await pressSos();
  answerRequests();

  await restartApp(session);
  await advanceTime(30000);

  expect(getUploadTimes()).toEqual([5000, 35000]);
});

test('stops at "I’m safe", before the server has answered', async () => {
  const {store, device} = await pressSos();
  failRequests();
  device.clearEvents();

  store.dispatch(alertEnded());
  await advanceTime(60000);

  expect(getUploadTimes()).toEqual([]);
  expect(device.getEvents('trackingStopped')).toHaveLength(1);
});

test('stays off for an SOS that another device started', async () => {
  const event = {id: 'event', state: 'active', startedAt: 1};

  const {store, device} = await startApp({
    repositories: {sos: {subscribeToLatestEvent: emitValue(event)}},
  });

  expect(selectSosAlert(store.getState())).toMatchObject({id: 'event'});
  expect(device.getEvents('trackingStarted')).toEqual([]);
});
