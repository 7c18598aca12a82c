import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {getTestRecoveryCode} from '../../../dev/fakes/recoveryCodes';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import RecoveryCodeScreen from '../../../src/screens/chats/RecoveryCodeScreen';
import {pressButton} from '../../support/interactions';
import {renderChat} from '../../support/renderChat';
import {renderScreen} from '../../support/renderScreen';

test('sends a voice note whose first attempt to queue failed', async () => {
  const file = {
    uri: 'voice',
    contentType: 'audio/mp4',
    sizeBytes: 1,
    durationMs: 1000,
    levels: [],
  };
  const recording = {start: () => {}, stop: async () => file};
  const persistFile = jest
    .fn(async uri => uri)
    .mockRejectedValueOnce(new Error('Disk is full'));
  await renderChat({
    deviceState: {isOnline: false},
    services: {
      recorder: {prepareRecording: async () => recording},
      files: {persistFile},
    },
  });
  await pressButton('Record a voice note');
  await pressButton('Send voice note');
  await screen.findByText('Retry');

  await pressButton('Send voice note');

  expect(await screen.findByLabelText(/^Pending/)).toBeOnTheScreen();
});

test('shows the recovery code on a retry after a keychain error', async () => {
  const readCode = jest.fn().mockRejectedValue(new Error('Keychain is locked'));
  const getSecret = async name =>
    name === getRecoveryCodeSecretName('alex') ? readCode() : null;
  await renderScreen(RecoveryCodeScreen, {services: {keychain: {getSecret}}});
  const retryButton = await screen.findByText('Try again');
  readCode.mockResolvedValue(getTestRecoveryCode('alex'));

  await act(() => fireEventAsync.press(retryButton));

  expect(await screen.findByText('Copy code')).toBeOnTheScreen();
});
