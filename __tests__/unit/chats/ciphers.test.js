import fc from 'fast-check';
import {createChatKey, unwrapChatKey} from '../../../src/crypto/chatKeys';
import {encodeVersioned} from '../../../src/crypto/encoding';
import {
  decryptMessage,
  encryptMessage,
} from '../../../src/crypto/messageCipher';
import {parseRecoveryCode} from '../../../src/crypto/recoveryCode';
import {
  createChatFixture,
  deriveTestIdentity,
} from '../../support/chatFixtures';

const INVALID = expect.objectContaining({code: 'ciphertext-invalid'});
const UNSUPPORTED = expect.objectContaining({code: 'format-unsupported'});
const TEXT = {kind: 'text', text: 'East gate'};

let fixture;
beforeAll(async () => {
  fixture = await createChatFixture();
});

const createMessage = async (
  content = TEXT,
  signer = fixture.identities.alex,
) => ({
  id: 'first',
  ...(await encryptMessage(
    crypto.subtle,
    {id: 'first', senderId: 'alex', content},
    fixture.chatKey,
    signer,
  )),
});

const readContent = (message, keyFields) =>
  decryptMessage(crypto.subtle, message, {...fixture.chatKey, ...keyFields});

const changeCiphertext = (message, changeBytes) => ({
  ...message,
  ciphertext: Buffer.from(
    changeBytes(Buffer.from(message.ciphertext, 'base64')),
  ).toString('base64'),
});

describe('decryptMessage', () => {
  test('rejects a change to any byte after the version', async () => {
    const original = await createMessage();
    await fc.assert(
      fc.asyncProperty(fc.integer({min: 1, max: 70}), async changedIndex => {
        const message = changeCiphertext(original, bytes =>
          bytes.map((byte, index) =>
            index === changedIndex ? byte + 1 : byte,
          ),
        );

        await expect(readContent(message)).rejects.toEqual(INVALID);
      }),
      {seed: 1, numRuns: 20},
    );
  });

  test('rejects truncated ciphertext', async () => {
    const message = changeCiphertext(await createMessage(), bytes =>
      bytes.subarray(0, -1),
    );

    await expect(readContent(message)).rejects.toEqual(INVALID);
  });

  test.each([
    ['message id', {id: 'second'}, {}],
    ['sender', {senderId: 'maya'}, {}],
    ['sender outside the chat', {senderId: 'theo'}, {}],
    ['chat', {}, {chatId: 'other'}],
    ['key version', {}, {keyVersion: 2}],
  ])('rejects a copy under another %s', async (_, messageFields, keyFields) => {
    const message = {...(await createMessage()), ...messageFields};

    await expect(readContent(message, keyFields)).rejects.toEqual(INVALID);
  });

  test('rejects a message that one member writes in the name of another', async () => {
    const message = await createMessage(TEXT, fixture.identities.maya);

    await expect(readContent(message)).rejects.toEqual(INVALID);
  });

  test('reports a later format version as unsupported', async () => {
    const message = changeCiphertext(await createMessage(), bytes =>
      bytes.fill(2, 0, 1),
    );

    await expect(readContent(message)).rejects.toEqual(UNSUPPORTED);
  });

  test.each([
    {kind: 'poll'},
    {kind: 'text', text: {}},
    {kind: 'image', files: []},
    null,
  ])('reports the content %j as unsupported', async content => {
    await expect(readContent(await createMessage(content))).rejects.toEqual(
      UNSUPPORTED,
    );
  });
});

test('keeps the largest text within the ciphertext limit of the rules', async () => {
  const text = '\u0001'.repeat(4000);

  const {ciphertext} = await createMessage({
    kind: 'text',
    text,
    replyToId: 'a'.repeat(24),
  });

  expect(ciphertext.length).toBeLessThanOrEqual(36000);
});

test('wraps a key for the others when one identity is a low-order point', async () => {
  const {keyRecord, identities} = fixture;
  const theo = encodeVersioned(new Uint8Array(64));
  const header = {
    ...keyRecord,
    identityKeys: {...keyRecord.identityKeys, theo},
  };

  const fields = await createChatKey(crypto.subtle, header, identities.alex);

  expect(
    await unwrapChatKey(
      crypto.subtle,
      {...header, ...fields},
      'maya',
      identities.maya,
    ),
  ).toMatchObject({secret: expect.any(String)});
});

describe('unwrapChatKey', () => {
  test('rejects a user who claims the wrapped key of a member', async () => {
    const theo = await deriveTestIdentity('theo');
    const identity = {
      ...theo,
      identityKey: fixture.identities.maya.identityKey,
    };

    await expect(
      unwrapChatKey(crypto.subtle, fixture.keyRecord, 'maya', identity),
    ).rejects.toEqual(INVALID);
  });

  test('rejects a key that its named creator did not sign', async () => {
    const {keyRecord, identities} = fixture;
    const fields = await createChatKey(
      crypto.subtle,
      keyRecord,
      await deriveTestIdentity('theo'),
    );

    await expect(
      unwrapChatKey(
        crypto.subtle,
        {...keyRecord, ...fields},
        'maya',
        identities.maya,
      ),
    ).rejects.toEqual(INVALID);
  });

  test('rejects a record with an added identity', async () => {
    const {keyRecord, identities} = fixture;
    const identityKeys = {
      ...keyRecord.identityKeys,
      theo: identities.alex.identityKey,
    };

    await expect(
      unwrapChatKey(
        crypto.subtle,
        {...keyRecord, identityKeys},
        'maya',
        identities.maya,
      ),
    ).rejects.toEqual(INVALID);
  });
});

describe('parseRecoveryCode', () => {
  test.each([
    '0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ',
    ' 0123 4567 89ab cdef\nghjk mnpq rstv wxyz\n',
    '“Ol23–4567–89AB–CDEF–GHJK–MNPQ–RSTV–WXYZ”\u200e',
    '０１２３456789ABCDEFGHJKMNPQRSTVWXYZ',
  ])('normalizes %j', text => {
    expect(parseRecoveryCode(text)).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ');
  });

  test.each(['', 'A'.repeat(31), 'A'.repeat(33), 'U'.repeat(32)])(
    'rejects %j',
    text => {
      expect(() => parseRecoveryCode(text)).toThrow(
        expect.objectContaining({code: 'recovery-code-malformed'}),
      );
    },
  );
});
