import {PRESENCE_HEARTBEAT_INTERVAL_MS} from '../../../functions/shared/radio';
import {createPresence} from '../../../src/radio/presence';
import {advanceTime} from '../../support/testRadio';

jest.useFakeTimers();

let repository;
let presence;

beforeEach(() => {
  repository = {updatePresence: jest.fn(), sendPresenceHeartbeat: jest.fn()};
  presence = createPresence(repository);
});
afterEach(() => presence.stopReports());

test('registers once, then only sends heartbeats', async () => {
  presence.registerChannels(['crew']);

  await advanceTime(2 * PRESENCE_HEARTBEAT_INTERVAL_MS);

  expect(repository.updatePresence.mock.calls).toEqual([[['crew']]]);
  expect(repository.sendPresenceHeartbeat).toHaveBeenCalledTimes(2);
});

test('registers again after a failed heartbeat', async () => {
  repository.sendPresenceHeartbeat.mockRejectedValueOnce(
    new Error('No document'),
  );
  presence.registerChannels(['crew']);

  await advanceTime(PRESENCE_HEARTBEAT_INTERVAL_MS + 1000);

  expect(repository.updatePresence).toHaveBeenCalledTimes(2);
});

test('sends only the latest of several quick changes', async () => {
  presence.registerChannels(['crew']);

  await presence.registerChannels(['gate']);

  expect(repository.updatePresence.mock.calls).toEqual([[['gate']]]);
});

test('sends nothing for a user who has never had a channel', async () => {
  await presence.registerChannels([]);

  expect(repository.updatePresence).not.toHaveBeenCalled();
});

test('sends no heartbeat after leaving the last channel', async () => {
  await presence.registerChannels(['crew']);

  await presence.registerChannels([]);
  await advanceTime(2 * PRESENCE_HEARTBEAT_INTERVAL_MS);

  expect(repository.updatePresence).toHaveBeenLastCalledWith([]);
  expect(repository.sendPresenceHeartbeat).not.toHaveBeenCalled();
});
