import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {DomainError} from '../../../functions/shared/errors';
import {importFile} from '../files/localFiles';

const DEFAULT_NAME = 'Document';

const importDocument = async document => {
  // Android refuses to copy an empty file.
  if (document.size === 0) {
    throw new DomainError('file-empty', 'The size of the document is 0');
  }
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: DEFAULT_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new DomainError('file-unreadable', copy.copyError);
  }
  const name = document.name ?? DEFAULT_NAME;
  const contentType = document.type ?? 'application/octet-stream';
  return {...(await importFile(copy.localUri, {name, contentType})), name};
};

export const pickDocument = async () => {
  const [document] = await pick().catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new DomainError('file-unreadable', error.message);
  });
  return document ? importDocument(document) : null;
};
