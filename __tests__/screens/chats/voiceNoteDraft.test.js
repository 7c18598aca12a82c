import {screen} from '@testing-library/react-native';
import {getTestRecoveryCode} from '../../../dev/fakes/recoveryCodes';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import {createChatFixture} from '../../support/chatFixtures';
import {createFakeServices} from '../../support/fakeServices';
import {pressButton} from '../../support/interactions';
import {renderChat} from '../../support/renderChat';
import {killApp} from '../../support/restart';

const FILE = {
  uri: 'voice',
  contentType: 'audio/mp4',
  sizeBytes: 1,
  durationMs: 1000,
  levels: [],
};

/** Records a voice note that cannot be queued, and restarts the app. */
const restartWithUnsentNote = async getSize => {
  const recording = {start: () => {}, stop: async () => FILE};
  const {keychain} = createFakeServices().services;
  await keychain.setSecret(
    getRecoveryCodeSecretName('alex'),
    getTestRecoveryCode('alex'),
  );
  const fixture = await createChatFixture();
  const session = await renderChat({
    fixture,
    services: {
      keychain,
      recorder: {prepareRecording: async () => recording},
      files: {
        getSize,
        persistFile: () => Promise.reject(new Error('Disk is full')),
      },
    },
  });
  await pressButton('Record a voice note');
  await pressButton('Send voice note');
  await screen.findByText('Retry');
  return renderChat({
    fixture,
    deviceState: {isOnline: false},
    services: {
      ...(await killApp(session)),
      files: {getSize},
    },
  });
};

test('sends an unsent voice note after a restart', async () => {
  await restartWithUnsentNote(async () => FILE.sizeBytes);

  await pressButton('Send voice note');

  expect(await screen.findByLabelText(/^Pending/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send voice note')).toBeNull();
});

test('removes an unsent voice note whose file was purged, and says so', async () => {
  await restartWithUnsentNote(() => Promise.reject(new Error('ENOENT')));

  expect(await screen.findByText(/draft is gone/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send voice note')).toBeNull();
});
