import {files} from '../../../src/platform/files';
import {createDraftFiles} from '../../../src/storage/draftFiles';
import {listFileNames} from '../../support/phoneFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../support/phoneFileSystem').reactNativeFs,
);
jest.mock('expo-file-system', () => ({}));

const failSubmission = async () => {
  const draftFiles = createDraftFiles(files);
  const uri = await files.createFile('photo.jpg');
  await expect(
    draftFiles.submitFiles([uri], () => Promise.reject(new Error('Disk full'))),
  ).rejects.toThrow('Disk full');
  return {...draftFiles, uri};
};

test('submits a file again after a failure', async () => {
  const {submitFiles, uri} = await failSubmission();
  const saveKeys = jest.fn();

  await submitFiles([uri], saveKeys);

  const [[key]] = saveKeys.mock.lastCall;
  expect(await files.getSize(files.getPersistedUri(key))).toBe(0);
});

test('keeps a file readable after a failure', async () => {
  const {getCurrentUri, uri} = await failSubmission();

  expect(await files.getSize(getCurrentUri(uri))).toBe(0);
});

test('removes the files of a draft that is discarded after a failure', async () => {
  const {removeRetainedFiles} = await failSubmission();

  await removeRetainedFiles();

  expect(listFileNames()).toEqual([]);
});

test('removes no file of a submission that is in progress', async () => {
  const {submitFiles, removeRetainedFiles, uri} = await failSubmission();

  await submitFiles([uri], removeRetainedFiles);

  expect(listFileNames()).toEqual(['photo.jpg']);
});
