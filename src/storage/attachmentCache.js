import * as v from 'valibot';
import {MEGABYTE} from '../../functions/shared/plans';
import {decryptFile} from '../crypto/fileCipher';
import {createSerialQueue} from '../utils/promises';

export const MAX_ATTACHMENT_CACHE_BYTES = 500 * MEGABYTE;
const MAX_ENTRY_COUNT = 500;
const INDEX_KEY = 'attachmentIndex';

const indexSchema = v.fallback(
  v.array(v.looseObject({localFileKey: v.string(), sizeBytes: v.number()})),
  [],
);

/** A signature covers key but not url, so url alone cannot identify a file. */
const getFileId = ({url, key}) => `${url}#${key}`;

/** Returns the longest prefix of entries that is within both limits. */
const applyLimits = entries => {
  let totalBytes = 0;
  return entries.slice(0, MAX_ENTRY_COUNT).filter(({sizeBytes}) => {
    totalBytes += sizeBytes;
    return totalBytes <= MAX_ATTACHMENT_CACHE_BYTES;
  });
};

/**
 * Keeps the most recent attachments as decrypted files in the app's private
 * storage. An entry is `{url, key, messageId, localFileKey, sizeBytes}`.
 */
export const createAttachmentCache = ({services, encryptedStorage}) => {
  const {files} = services;
  const runInOrder = createSerialQueue();
  const downloadsByFileId = new Map();
  let loadedEntries = null;

  const readEntries = async () => {
    loadedEntries ??= v.parse(
      indexSchema,
      await encryptedStorage.readValue(INDEX_KEY),
    );
    return loadedEntries;
  };

  const replaceEntries = async (entries, nextEntries) => {
    loadedEntries = nextEntries;
    await encryptedStorage.writeValue(INDEX_KEY, nextEntries);
    await Promise.all(
      entries
        .filter(entry => !nextEntries.includes(entry))
        .map(entry =>
          files.removeFile(files.getPersistedUri(entry.localFileKey)),
        ),
    );
  };

  const addEntry = entry =>
    runInOrder(async () => {
      const entries = await readEntries();
      if (!entries.some(other => other.localFileKey === entry.localFileKey)) {
        await replaceEntries(entries, applyLimits([entry, ...entries]));
      }
    });

  const downloadAttachment = async (
    {url, key, name, messageId},
    onProgress,
  ) => {
    const sourceUri = await files.downloadFile({url, onProgress});
    const targetUri = await files.createFile(name);
    try {
      await decryptFile(services, {sourceUri, targetUri, key});
    } catch (error) {
      await files.removeFile(targetUri);
      throw error;
    } finally {
      await files.removeFile(sourceUri);
    }
    const sizeBytes = await files.getSize(targetUri);
    const localFileKey = await files.persistFile(targetUri);
    await addEntry({url, key, messageId, localFileKey, sizeBytes});
    return localFileKey;
  };

  const removeEntries = isRemoved =>
    runInOrder(async () => {
      const entries = await readEntries();
      if (entries.some(isRemoved)) {
        await replaceEntries(
          entries,
          entries.filter(entry => !isRemoved(entry)),
        );
      }
    });

  // The index can outlive a file, for example in a backup, which omits files.
  const hasFile = ({localFileKey}) =>
    files.getSize(files.getPersistedUri(localFileKey)).then(
      () => true,
      () => false,
    );

  const loadLocalFileKey = async (attachment, onProgress) => {
    const fileId = getFileId(attachment);
    const entries = await runInOrder(readEntries);
    const entry = entries.find(other => getFileId(other) === fileId);
    if (entry && (await hasFile(entry))) {
      return entry.localFileKey;
    }
    if (!downloadsByFileId.has(fileId)) {
      const download = removeEntries(other => other === entry).then(() =>
        downloadAttachment(attachment, onProgress),
      );
      downloadsByFileId.set(
        fileId,
        download.finally(() => downloadsByFileId.delete(fileId)),
      );
    }
    return downloadsByFileId.get(fileId);
  };

  return {
    addEntry,

    /** Returns the URI of the decrypted file, which it downloads if necessary. */
    loadUri: async (attachment, onProgress) =>
      files.getPersistedUri(
        attachment.localFileKey ??
          (await loadLocalFileKey(attachment, onProgress)),
      ),

    removeMessageFiles: messageIds =>
      removeEntries(({messageId}) => messageIds.has(messageId)),
  };
};
