import {File, FileMode} from 'expo-file-system';

const accessFile = async ({uri, mode, offset}, operation) => {
  const handle = new File(uri).open(mode);
  try {
    handle.offset = offset;
    return operation(handle);
  } finally {
    handle.close();
  }
};

export const readChunk = (uri, offset, length) =>
  accessFile({uri, offset, mode: FileMode.ReadOnly}, handle =>
    handle.readBytes(length),
  );

export const writeChunk = (uri, offset, bytes) =>
  accessFile({uri, offset, mode: FileMode.ReadWrite}, handle =>
    handle.writeBytes(bytes),
  );
