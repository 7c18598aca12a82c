import {DAY_MS} from '../../../functions/shared/time.js';
import {getIceConfiguration} from '../../../functions/src/domain/rtc/iceConfiguration.js';
import {createTurnGateway} from '../../../functions/src/gateways/turn.js';
import {createBackend} from '../../support/backend.js';

const backend = createBackend();

const fetchConfiguration = ({userId}, urls) => {
  const turn = createTurnGateway({urls, sharedSecret: 'test-secret'});
  return getIceConfiguration({...backend.context, turn}, userId);
};

test('issues relay credentials that name the user and expire in a day', async () => {
  const user = await backend.createUser();
  backend.clock.setTime(DAY_MS);

  const {iceServers} = await fetchConfiguration(user, ['turn:relay.test']);

  expect(iceServers).toMatchObject([
    {urls: ['turn:relay.test'], username: `172800:${user.userId}`},
  ]);
});

test('keeps strangers relay-only when no relay is configured', async () => {
  const configuration = await fetchConfiguration(
    await backend.createUser(),
    [],
  );

  expect(configuration).toEqual({iceServers: [], iceTransportPolicy: 'relay'});
});
