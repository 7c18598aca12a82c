import {files} from '../../../src/platform/files';
import {submitFiles} from '../../../src/storage/submitFiles';
import {listFileNames} from '../../support/phoneFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../support/phoneFileSystem').reactNativeFs,
);
jest.mock('expo-file-system', () => ({}));

const rejectKeys = () => Promise.reject(new Error('Disk full'));

test('passes the keys of the persisted files in order', async () => {
  const uris = [
    await files.createFile('a.jpg'),
    await files.createFile('b.jpg'),
  ];
  const saveKeys = jest.fn();

  await submitFiles(files, uris, saveKeys);

  expect(saveKeys).toHaveBeenCalledWith([
    expect.stringMatching(/a\.jpg$/),
    expect.stringMatching(/b\.jpg$/),
  ]);
});

test('leaves only the original file when saveKeys fails', async () => {
  const uri = await files.createFile('photo.jpg');

  await expect(submitFiles(files, [uri], rejectKeys)).rejects.toThrow(
    'Disk full',
  );

  expect(await files.getSize(uri)).toBe(0);
  expect(listFileNames()).toEqual(['photo.jpg']);
});

test('restores the first file when the second cannot be persisted', async () => {
  const uri = await files.createFile('photo.jpg');

  await expect(
    submitFiles(files, [uri, `${uri}.missing`], jest.fn()),
  ).rejects.toMatchObject({code: 'ENOENT'});

  expect(await files.getSize(uri)).toBe(0);
});
