import {createMemoryFiles} from '../../../dev/fakes/memoryFiles';
import {encodeVersioned} from '../../../src/crypto/encoding';
import {encryptFile} from '../../../src/crypto/fileCipher';
import {
  createAttachmentCache,
  MAX_ATTACHMENT_CACHE_BYTES,
} from '../../../src/storage/attachmentCache';
import {createJsonStorage} from '../../../src/storage/jsonStorage';
import {createFakeServices} from '../../support/fakeServices';

const setUpCache = async () => {
  const files = createMemoryFiles();
  const targetUri = await files.createFile();
  const services = {files, subtle: crypto.subtle};
  const {key} = await encryptFile(services, {
    sourceUri: files.addFile('Plan'),
    targetUri,
  });
  const ciphertext = files.buffersByUri.get(targetUri);
  files.buffersByUri.clear();
  files.downloadFile = jest.fn(async () => files.addFile(ciphertext));
  const encryptedStorage = createJsonStorage(
    createFakeServices().services.keyValueStorage,
    'alex',
  );
  return {
    files,
    encryptedStorage,
    attachment: {key, url: 'url', name: 'Plan.txt', messageId: 'first'},
    openCache: () => createAttachmentCache({services, encryptedStorage}),
    readStoredTexts: () => [...files.buffersByUri.values()].map(String),
  };
};

test('downloads once for parallel requests and after a restart', async () => {
  const {files, attachment, openCache} = await setUpCache();
  const cache = openCache();

  await Promise.all([cache.loadUri(attachment), cache.loadUri(attachment)]);
  await openCache().loadUri(attachment);

  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

test('downloads a missing file again, once', async () => {
  const {files, attachment, openCache} = await setUpCache();
  const cache = openCache();
  await files.removeFile(await cache.loadUri(attachment));

  await cache.loadUri(attachment);
  await cache.loadUri(attachment);

  expect(files.downloadFile).toHaveBeenCalledTimes(2);
});

test('downloads again if the index is corrupt', async () => {
  const {attachment, encryptedStorage, openCache, readStoredTexts} =
    await setUpCache();
  await encryptedStorage.writeValue('attachmentIndex', [null]);

  await openCache().loadUri(attachment);

  expect(readStoredTexts()).toEqual(['Plan']);
});

test('keeps only the decrypted file', async () => {
  const {attachment, openCache, readStoredTexts} = await setUpCache();

  await openCache().loadUri(attachment);

  expect(readStoredTexts()).toEqual(['Plan']);
});

test('keeps nothing of an altered download', async () => {
  const {files, attachment, openCache, readStoredTexts} = await setUpCache();
  files.downloadFile = async () => files.addFile(Buffer.alloc(20));

  await expect(openCache().loadUri(attachment)).rejects.toMatchObject({
    code: 'ciphertext-invalid',
  });

  expect(readStoredTexts()).toEqual([]);
});

test('removes the file of a deleted message', async () => {
  const {attachment, openCache, readStoredTexts} = await setUpCache();
  const cache = openCache();
  await cache.loadUri(attachment);

  await cache.removeMessageFiles(new Set(['first']));

  expect(readStoredTexts()).toEqual([]);
});

test('evicts the oldest file above the size limit', async () => {
  const {files, attachment, openCache, readStoredTexts} = await setUpCache();
  const cache = openCache();
  await cache.loadUri(attachment);

  await cache.addEntry({
    localFileKey: files.addFile('Large'),
    sizeBytes: MAX_ATTACHMENT_CACHE_BYTES,
  });

  expect(readStoredTexts()).toEqual(['Large']);
});

test('does not return a cached file for the same URL under another key', async () => {
  const {attachment, openCache} = await setUpCache();
  const cache = openCache();
  await cache.loadUri(attachment);
  const key = encodeVersioned(new Uint8Array(32));

  await expect(cache.loadUri({...attachment, key})).rejects.toMatchObject({
    code: 'ciphertext-invalid',
  });
});
