import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

// Stand-ins for react-native-fs and expo-file-system on a real directory. Like
// the libraries, the first takes raw paths and the second takes encoded URIs.
const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot phone '));

afterEach(() => fs.rmSync(rootDirectory, {recursive: true, force: true}));

export const reactNativeFs = {
  CachesDirectoryPath: `${rootDirectory}/Caches`,
  DocumentDirectoryPath: `${rootDirectory}/Documents`,
  exists: async filePath => fs.existsSync(filePath),
  mkdir: directory => fs.promises.mkdir(directory, {recursive: true}),
  moveFile: fs.promises.rename,
  readdir: async directory =>
    fs.existsSync(directory) ? fs.readdirSync(directory) : [],
  stat: fs.promises.stat,
  unlink: filePath => fs.promises.rm(filePath, {recursive: true}),
  writeFile: fs.promises.writeFile,
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
};

class File {
  static upload = jest.fn();
  upload = File.upload;

  constructor(uri) {
    this.path = fileURLToPath(uri);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(
          0,
          fs.readSync(descriptor, bytes, 0, length, this.offset),
        );
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const expoFileSystem = {
  File,
  FileMode: {ReadOnly: 'r', ReadWrite: 'r+'},
};

/** Writes a file where a library would create it, and returns its URI. */
export const writeLibraryFile = (name, content = 'content') => {
  const filePath = path.join(rootDirectory, name);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
};

export const readFileBytes = uri => fs.readFileSync(fileURLToPath(uri));

export const getFileName = uri => path.basename(fileURLToPath(uri));

export const listFileNames = () =>
  fs
    .readdirSync(rootDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
