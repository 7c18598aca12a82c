import {readChunk, writeChunk} from './chunks';
import {
  createFile,
  getPersistedUri,
  getSize,
  persistFile,
  removeAllFiles,
  removeFile,
  restoreFile,
} from './localFiles';
import {downloadFile, uploadFile} from './transfers';

export const files = {
  createFile,
  downloadFile,
  getPersistedUri,
  getSize,
  persistFile,
  readChunk,
  removeAllFiles,
  removeFile,
  restoreFile,
  uploadFile,
  writeChunk,
};
