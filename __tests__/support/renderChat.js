import {act, screen} from '@testing-library/react-native';
import {getTestRecoveryCode} from '../../dev/fakes/recoveryCodes';
import {encryptMessage} from '../../src/crypto/messageCipher';
import {getRecoveryCodeSecretName} from '../../src/crypto/recoveryCode';
import ChatScreen from '../../src/screens/chats/ChatScreen';
import {createChatFixture} from './chatFixtures';
import {renderScreen} from './renderScreen';
import {emitValue} from './testSession';

const getSecret = async name =>
  name === getRecoveryCodeSecretName('alex')
    ? getTestRecoveryCode('alex')
    : null;

/** Renders the direct chat of alex, in which maya has written "East gate". */
export const renderChat = async ({
  fixture,
  chatFields,
  subscribeToReceipts = emitValue([]),
  repositories,
  services,
  ...options
} = {}) => {
  const {chat, chatKey, keyRecord, identities} =
    fixture ?? (await createChatFixture());
  const createMessage = async (id, text) => ({
    id,
    sentAt: Date.now(),
    ...(await encryptMessage(
      crypto.subtle,
      {id, senderId: 'maya', content: {kind: 'text', text}},
      chatKey,
      identities.maya,
    )),
  });
  const message = await createMessage('first', 'East gate');
  const currentChat = {...chat, lastMessage: message, ...chatFields};
  const subscribeToMessages = jest.fn(emitValue([message]));
  const writeMessage = jest.fn(async () => {});
  const fetchMessagesBefore = jest.fn(async () => []);
  const markRead = jest.fn(async () => {});

  const session = await renderScreen(ChatScreen, {
    ...options,
    params: {chatId: chat.id},
    services: {keychain: {getSecret}, ...services},
    repositories: {
      chats: {
        subscribeToChat: emitValue(currentChat),
        readChat: async () => currentChat,
      },
      chatKeys: {fetchKeyRecord: async () => keyRecord},
      chatReceipts: {markRead, subscribeToReceipts},
      messages: {subscribeToMessages, writeMessage, fetchMessagesBefore},
      ...repositories,
    },
  });
  await screen.findByText(/^(East gate|This message was deleted)$/);

  const emitMessages = messages =>
    act(async () => subscribeToMessages.mock.lastCall[1].onValue(messages));
  const receiveText = async (text, fields) =>
    emitMessages([
      {...(await act(() => createMessage('second', text))), ...fields},
      message,
    ]);
  return {
    ...session,
    chatKey,
    message,
    writeMessage,
    fetchMessagesBefore,
    markRead,
    emitMessages,
    receiveText,
  };
};
