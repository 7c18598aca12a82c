import {createCipheriv} from 'node:crypto';
import {createMemoryFiles} from '../../../dev/fakes/memoryFiles';
import {unwrapChatKey} from '../../../src/crypto/chatKeys';
import {decryptFile} from '../../../src/crypto/fileCipher';
import {deriveIdentity} from '../../../src/crypto/identity';
import {decryptMessage} from '../../../src/crypto/messageCipher';
import {getSafetyCode} from '../../../src/crypto/safetyCode';
// Users hold data in this format. A change that fails here loses their history.
import vectors from './formatVersion1.json';

const {recoveryCodes, keyRecord, messages, safetyCode} = vectors;

test.each(['alex', 'maya'])('derives the identity of %s', async userId => {
  const {identityKey} = await deriveIdentity(
    crypto.subtle,
    recoveryCodes[userId],
  );

  expect(identityKey).toBe(keyRecord.identityKeys[userId]);
});

test.each([[['alex', 'maya']], [['maya', 'alex']]])(
  'computes one safety code for %j',
  userIds => {
    expect(getSafetyCode(userIds, keyRecord.identityKeys).join(' ')).toBe(
      safetyCode,
    );
  },
);

test.each(messages)(
  'opens a $content.kind message',
  async ({message, content}) => {
    const identity = await deriveIdentity(crypto.subtle, recoveryCodes.maya);
    const chatKey = await unwrapChatKey(
      crypto.subtle,
      keyRecord,
      'maya',
      identity,
    );

    expect(await decryptMessage(crypto.subtle, message, chatKey)).toEqual(
      content,
    );
  },
);

test('opens a file of two chunks that OpenSSL encrypted', async () => {
  const key = 'AQcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcH';
  const chunks = [Buffer.alloc(1048576, 'a'), Buffer.from('end')];
  const nonces = ['000000000000000000000000', '000000000000000000000101'];
  const ciphertext = chunks.flatMap((chunk, index) => {
    const nonce = Buffer.from(nonces[index], 'hex');
    const cipher = createCipheriv('aes-256-gcm', Buffer.alloc(32, 7), nonce);
    return [cipher.update(chunk), cipher.final(), cipher.getAuthTag()];
  });
  const files = createMemoryFiles();
  const sourceUri = files.addFile(Buffer.concat(ciphertext));
  const targetUri = await files.createFile();

  await decryptFile(
    {files, subtle: crypto.subtle},
    {sourceUri, targetUri, key},
  );

  expect(files.buffersByUri.get(targetUri).equals(Buffer.concat(chunks))).toBe(
    true,
  );
});
