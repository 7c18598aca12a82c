import {
  createFakeStorage,
  createMemoryStorage,
} from '../../../dev/fakes/storage';
import {createDeviceCodec} from '../../../src/crypto/deviceKey';
import {createCache, MAX_CACHE_ENTRY_COUNT} from '../../../src/storage/cache';
import {createJsonStorage} from '../../../src/storage/jsonStorage';
import {
  readPhoneNumbers,
  writePhoneNumber,
} from '../../../src/storage/phoneNumbers';

const createPhoneStorage = () =>
  createFakeStorage(createMemoryStorage(), 'phone');

test('stores no plaintext under the device key', async () => {
  const {keyValueStorage, keychain} = createPhoneStorage();
  const codec = await createDeviceCodec(keychain, 'user');

  await createJsonStorage(keyValueStorage, 'user', codec).writeValue(
    'draft',
    'marker',
  );

  const text = await keyValueStorage.getItem('earshot/v1/user/draft');
  expect(Buffer.from(text, 'base64').includes('marker')).toBe(false);
});

test('opens a value stored in format version 1', async () => {
  const {keyValueStorage, keychain} = createPhoneStorage();
  await keychain.setSecret(
    'device-key.user',
    Buffer.alloc(32, 7).toString('base64'),
  );
  await keyValueStorage.setItem(
    'earshot/v1/user/draft',
    'vCTVNprJpr22+GCP49BAn9jNITXrLzAVsZS7PuZYASlP8imqW5HstyIUm0AaBkgje4dIBdiU/gdm',
  );
  const codec = await createDeviceCodec(keychain, 'user');

  const value = await createJsonStorage(
    keyValueStorage,
    'user',
    codec,
  ).readValue('draft');

  expect(value).toEqual({text: 'Gate 4'});
});

test.each([
  ['truncated JSON', '[{"id":'],
  ['a value of another shape', '42'],
])('treats %s in the cache as a miss', async (_, text) => {
  const {keyValueStorage} = createPhoneStorage();
  const cache = await createCache(createJsonStorage(keyValueStorage, 'user'));
  await cache.writeEntry('posts', [{id: 'first'}]);

  await keyValueStorage.setItem('earshot/v1/user/cache/posts', text);

  expect(await cache.readEntry('posts')).toBeNull();
});

test('treats a value that cannot be read as missing', async () => {
  const getItem = () => Promise.reject(new Error('Row too big'));

  expect(
    await createJsonStorage({getItem}, 'user').readValue('key'),
  ).toBeNull();
});

test('removes the cache entries of a corrupt index', async () => {
  const storage = createJsonStorage(
    createPhoneStorage().keyValueStorage,
    'user',
  );
  await (await createCache(storage)).writeEntry('posts', []);
  await storage.writeValue('cacheIndex', 42);

  await createCache(storage);

  expect(await storage.getKeys('cache/')).toEqual([]);
});

describe('the phone numbers of SOS contacts', () => {
  const createExtra = () => ({services: createPhoneStorage(), userId: 'user'});

  test.each(['{"a":', '"text"', '{"a":7}'])(
    'are empty if stored as %s',
    async text => {
      const extra = createExtra();
      await extra.services.keychain.setSecret('sos-phone-numbers.user', text);

      expect(await readPhoneNumbers(extra)).toEqual({});
    },
  );

  test('survive a write while the keychain cannot be read', async () => {
    const extra = createExtra();
    await writePhoneNumber(extra, 'first', '+12065550142');
    jest
      .spyOn(extra.services.keychain, 'getSecret')
      .mockRejectedValueOnce(new Error('Keystore is busy'));

    await expect(
      writePhoneNumber(extra, 'second', '+14155550178'),
    ).rejects.toThrow();

    expect(await readPhoneNumbers(extra)).toEqual({first: '+12065550142'});
  });
});

test('bounds the number of cache entries', async () => {
  const storage = createJsonStorage(
    createPhoneStorage().keyValueStorage,
    'user',
  );
  const cache = await createCache(storage);

  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index += 1) {
    await cache.writeEntry(`entry${index}`, index);
  }

  expect(await storage.getKeys('cache/')).toHaveLength(MAX_CACHE_ENTRY_COUNT);
});

test.each([
  ['one entry is', 1],
  ['all entries are', MAX_CACHE_ENTRY_COUNT + 1],
])('keeps the first pinned entry when %s pinned', async (_, pinnedCount) => {
  const cache = await createCache(
    createJsonStorage(createPhoneStorage().keyValueStorage, 'user'),
  );
  for (let index = 0; index < pinnedCount; index += 1) {
    cache.pinEntry(`entry${index}`);
  }

  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index += 1) {
    await cache.writeEntry(`entry${index}`, index);
  }

  expect(await cache.readEntry('entry0')).toBe(0);
});

test('ignores a write after the storage is destroyed', async () => {
  const storage = createJsonStorage(
    createPhoneStorage().keyValueStorage,
    'user',
  );
  await storage.destroyStorage();

  await storage.writeValue('late', 1);

  expect(await storage.getKeys()).toEqual([]);
});
