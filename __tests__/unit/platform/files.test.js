import {files} from '../../../src/platform/files';
import {
  expoFileSystem,
  listFileNames,
  reactNativeFs,
  readFileBytes,
} from '../../support/phoneFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../support/phoneFileSystem').reactNativeFs,
);
jest.mock(
  'expo-file-system',
  () => require('../../support/phoneFileSystem').expoFileSystem,
);

const URL = 'https://media.earshot.test/key';
const TRANSFER_FAILURE = {code: 'transfer-failed'};

const mockDownload = respond =>
  reactNativeFs.downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: new Promise(resolve => respond(resolve, options)),
  }));

test.each([
  ['100% #1 plan?.pdf', '100% #1 plan?.pdf'],
  ['خطة.pdf', 'خطة.pdf'],
  ['../../secret.txt', '.._.._secret.txt'],
  ['invoice\u202efdp.exe', 'invoice_fdp.exe'],
  ['..', 'file'],
  ['', 'file'],
  [`${'📻'.repeat(200)}.pdf`, `${'📻'.repeat(56)}.pdf`],
])('creates an empty file for the name %j', async (name, expectedName) => {
  const uri = await files.createFile(name);

  expect(listFileNames()).toEqual([expectedName]);
  expect(await files.getSize(uri)).toBe(0);
});

test('reads a chunk that was written at an offset, up to the end of the file', async () => {
  const uri = await files.createFile('a b.bin');
  await files.writeChunk(uri, 0, Uint8Array.of(1, 2));
  await files.writeChunk(uri, 2, Uint8Array.of(3, 4));

  expect(await files.readChunk(uri, 1, 10)).toEqual(Uint8Array.of(2, 3, 4));
});

test('moves a persisted file and keeps its name', async () => {
  const key = await files.persistFile(await files.createFile('my clip.m4a'));

  expect(listFileNames()).toEqual(['my clip.m4a']);
  expect(await files.getSize(files.getPersistedUri(key))).toBe(0);
});

test('removes one of two persisted files that have the same name', async () => {
  const key = await files.persistFile(await files.createFile('photo.jpg'));
  await files.persistFile(await files.createFile('photo.jpg'));

  await files.removeFile(files.getPersistedUri(key));

  expect(listFileNames()).toEqual(['photo.jpg']);
});

test('ignores the removal of a missing file', async () => {
  const uri = await files.createFile('note.txt');
  await files.removeFile(uri);

  await expect(files.removeFile(uri)).resolves.toBeUndefined();
});

test('removes all temporary and persisted files', async () => {
  await files.createFile('temporary.txt');
  await files.persistFile(await files.createFile('persisted.txt'));

  await files.removeAllFiles();

  expect(listFileNames()).toEqual([]);
});

describe('uploadFile', () => {
  test('sends a PUT with the signed headers and reports fractions', async () => {
    const onProgress = jest.fn();
    const headers = {'If-None-Match': '*'};
    expoFileSystem.File.upload.mockImplementation(async (_, options) => {
      options.onProgress({bytesSent: 1, totalBytes: 4});
      return {status: 200};
    });

    await files.uploadFile({uri: 'file:///a', url: URL, headers, onProgress});

    expect(expoFileSystem.File.upload).toHaveBeenCalledWith(
      URL,
      expect.objectContaining({httpMethod: 'PUT', headers}),
    );
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects an error status, with which the library resolves', async () => {
    expoFileSystem.File.upload.mockResolvedValue({status: 403});

    await expect(
      files.uploadFile({uri: 'file:///a', url: URL}),
    ).rejects.toMatchObject(TRANSFER_FAILURE);
  });
});

describe('downloadFile', () => {
  test('returns the URI of the downloaded file', async () => {
    mockDownload(async (resolve, {toFile}) => {
      await reactNativeFs.writeFile(toFile, 'content');
      resolve({statusCode: 200});
    });

    const uri = await files.downloadFile({url: URL});

    expect(String(readFileBytes(uri))).toBe('content');
  });

  test.each([
    ['an error status', resolve => resolve({statusCode: 404})],
    ['a result without a status', resolve => resolve({})],
    ['a resumable failure on iOS', (_, options) => options.resumable()],
  ])('rejects %s and leaves no file', async (_, respond) => {
    mockDownload(respond);

    await expect(files.downloadFile({url: URL})).rejects.toMatchObject(
      TRANSFER_FAILURE,
    );
    expect(listFileNames()).toEqual([]);
  });

  test('stops the download when the signal is aborted', async () => {
    const controller = new AbortController();
    mockDownload(() => queueMicrotask(() => controller.abort()));

    await expect(
      files.downloadFile({url: URL, signal: controller.signal}),
    ).rejects.toMatchObject(TRANSFER_FAILURE);
    expect(reactNativeFs.stopDownload).toHaveBeenCalledWith(7);
  });
});
