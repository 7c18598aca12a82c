import {randomBytes} from 'node:crypto';
import {createMemoryFiles} from '../../../dev/fakes/memoryFiles';
import {
  AUTHENTICATION_TAG_BYTES,
  ENCRYPTED_CHUNK_BYTES as CHUNK_BYTES,
  ENCRYPTED_CONTENT_TYPE as contentType,
  getPlaintextSize,
} from '../../../functions/shared/media';
import {decryptFile, encryptFile} from '../../../src/crypto/fileCipher';

const STORED_CHUNK_BYTES = CHUNK_BYTES + AUTHENTICATION_TAG_BYTES;
const SIZES = [
  1,
  CHUNK_BYTES - 1,
  CHUNK_BYTES,
  CHUNK_BYTES + 1,
  2 * CHUNK_BYTES,
];

const runCipher = async (
  transformFile,
  body,
  options,
  files = createMemoryFiles(),
) => {
  const targetUri = await files.createFile();
  const result = await transformFile(
    {files, subtle: crypto.subtle},
    {sourceUri: files.addFile(body), targetUri, ...options},
  );
  return {...result, body: files.buffersByUri.get(targetUri)};
};

const getChunk = (body, index) =>
  body.subarray(index * STORED_CHUNK_BYTES, (index + 1) * STORED_CHUNK_BYTES);

test.each(SIZES)('restores a file of %i bytes', async size => {
  const plaintext = randomBytes(size);
  const {key, body} = await runCipher(encryptFile, plaintext);

  const decrypted = await runCipher(decryptFile, body, {key});

  expect(decrypted.body.equals(plaintext)).toBe(true);
});

test.each(SIZES)(
  'lets the server compute a plaintext size of %i',
  async size => {
    const {sizeBytes} = await runCipher(encryptFile, randomBytes(size));

    expect(getPlaintextSize({contentType, sizeBytes})).toBe(size);
  },
);

test.each([
  ['a changed byte', body => body.fill((body[9] + 1) % 256, 9, 10)],
  ['a missing last byte', body => body.subarray(0, -1)],
  ['a missing last chunk', body => body.subarray(0, 2 * STORED_CHUNK_BYTES)],
  ['no bytes', () => Buffer.alloc(0)],
  [
    'swapped chunks',
    body => Buffer.concat([1, 0, 2].map(index => getChunk(body, index))),
  ],
  ['an appended chunk', body => Buffer.concat([body, getChunk(body, 2)])],
])('rejects ciphertext with %s', async (_, changeBody) => {
  const {key, body} = await runCipher(
    encryptFile,
    randomBytes(3 * CHUNK_BYTES),
  );

  await expect(
    runCipher(decryptFile, changeBody(body), {key}),
  ).rejects.toMatchObject({
    code: 'ciphertext-invalid',
  });
});

test('reads one chunk at a time', async () => {
  const files = createMemoryFiles();
  const readChunk = jest.spyOn(files, 'readChunk');

  await runCipher(encryptFile, randomBytes(2 * CHUNK_BYTES + 5), {}, files);

  expect(readChunk.mock.calls.map(([, , length]) => length)).toEqual([
    CHUNK_BYTES,
    CHUNK_BYTES,
    5,
  ]);
});
