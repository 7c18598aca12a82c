import * as fs from '@dr.pogodin/react-native-fs';
import {createId} from '../../utils/ids';
import {
  convertPathToUri,
  convertUriToPath,
  getDirectory,
  sanitizeFileName,
} from './paths';

const TEMPORARY_DIRECTORY = `${fs.CachesDirectoryPath}/files`;
const PERSISTENT_DIRECTORY = `${fs.DocumentDirectoryPath}/files`;

// iOS chooses the decoder of a local file by its extension.
const FILE_NAMES_BY_CONTENT_TYPE = {
  'audio/mp4': 'audio.m4a',
  'image/jpeg': 'photo.jpg',
  'video/mp4': 'video.mp4',
  'video/quicktime': 'video.mov',
};

/** Each file has its own directory, so that it can keep its name. */
const createTemporaryPath = async name => {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name ?? '')}`;
};

const removePath = path =>
  fs.unlink(path).catch(async error => {
    if (await fs.exists(path)) {
      throw error;
    }
  });

export const getSize = async uri => (await fs.stat(convertUriToPath(uri))).size;

export const createFile = async name => {
  const path = await createTemporaryPath(name);
  await fs.writeFile(path, '');
  return convertPathToUri(path);
};

/**
 * Moves a file that a library created to where removeAllFiles finds it, and
 * returns it as a LocalFile.
 */
export const importFile = async (
  sourceUri,
  {contentType, name = FILE_NAMES_BY_CONTENT_TYPE[contentType]},
) => {
  const path = await createTemporaryPath(name);
  await fs.moveFile(convertUriToPath(sourceUri), path);
  const uri = convertPathToUri(path);
  return {uri, contentType, sizeBytes: await getSize(uri)};
};

export const removeFile = async uri => {
  const path = convertUriToPath(uri);
  const hasOwnDirectory = [TEMPORARY_DIRECTORY, PERSISTENT_DIRECTORY].some(
    directory => path.startsWith(`${directory}/`),
  );
  await removePath(hasOwnDirectory ? getDirectory(path) : path);
};

export const removeCachedFiles = async namePrefix => {
  const names = await fs.readdir(fs.CachesDirectoryPath);
  await Promise.all(
    names
      .filter(name => name.startsWith(namePrefix))
      .map(name => removePath(`${fs.CachesDirectoryPath}/${name}`)),
  );
};

export const removeAllFiles = async () => {
  await removePath(TEMPORARY_DIRECTORY);
  await removePath(PERSISTENT_DIRECTORY);
};

export const getPersistedUri = key =>
  convertPathToUri(`${PERSISTENT_DIRECTORY}/${key}`);

export const persistFile = async uri => {
  const sourcePath = convertUriToPath(uri);
  const directoryName = createId();
  const key = `${directoryName}/${sourcePath.split('/').at(-1)}`;
  await fs.mkdir(`${PERSISTENT_DIRECTORY}/${directoryName}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  await fs.moveFile(sourcePath, `${PERSISTENT_DIRECTORY}/${key}`);
  await removeFile(uri);
  return key;
};

export const restoreFile = async (key, uri) => {
  const path = convertUriToPath(uri);
  await fs.mkdir(getDirectory(path));
  await fs.moveFile(`${PERSISTENT_DIRECTORY}/${key}`, path);
  await removeFile(getPersistedUri(key));
};
