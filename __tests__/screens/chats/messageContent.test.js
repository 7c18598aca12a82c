import {act, renderHookAsync, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {getTestRecoveryCode} from '../../../dev/fakes/recoveryCodes';
import {decryptMessage} from '../../../src/crypto/messageCipher';
import {getRecoveryCodeSecretName} from '../../../src/crypto/recoveryCode';
import {useMessageContent} from '../../../src/hooks/chats/useMessageContent';
import {createChatFixture} from '../../support/chatFixtures';
import {createTestSession} from '../../support/testSession';

jest.mock('../../../src/crypto/messageCipher');

/** Renders the hook for message in a chat that has only key version 1. */
const renderMessageContent = async message => {
  const {chat, keyRecord} = await createChatFixture();
  const getSecret = async name =>
    name === getRecoveryCodeSecretName('alex')
      ? getTestRecoveryCode('alex')
      : null;
  const fetchKeyRecord = async (_, keyVersion) =>
    keyVersion === 1 ? keyRecord : null;
  const {store} = await createTestSession({
    services: {keychain: {getSecret}},
    repositories: {chatKeys: {fetchKeyRecord}},
  });
  return renderHookAsync(props => useMessageContent(chat.id, props), {
    initialProps: message,
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
};

test('keeps the notice of a message when its predecessor decrypts late', async () => {
  let finishDecryption;
  decryptMessage.mockReturnValue(
    new Promise(resolve => (finishDecryption = resolve)),
  );
  const {result, rerenderAsync} = await renderMessageContent({
    type: 'encrypted',
    keyVersion: 1,
  });
  await waitFor(() => expect(decryptMessage).toHaveBeenCalled());
  await rerenderAsync({type: 'encrypted', keyVersion: 2});
  await waitFor(() => expect(result.current.noticeCode).not.toBe('loading'));

  await act(async () => finishDecryption({kind: 'text', text: 'East gate'}));

  expect(result.current).toEqual({noticeCode: 'ciphertext-invalid'});
});
