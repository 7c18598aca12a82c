import {MAX_FILE_NAME_LENGTH} from '../crypto/messageContent.js';

// iOS selects the decoder of a local file by its extension.
const EXTENSIONS_BY_CONTENT_TYPE = {
  'audio/mp4': 'm4a',
  'video/quicktime': 'mov',
};

const FILE_ICONS = [
  [/\.pdf$/i, 'file-pdf-box'],
  [/\.docx?$/i, 'file-word-box'],
  [/\.(xlsx?|csv)$/i, 'file-excel-box'],
  [/\.pptx?$/i, 'file-powerpoint-box'],
  [/\.zip$/i, 'zip-box'],
];

/** Returns what a message of kind says about a LocalFile. */
export const describeFile = (kind, {name, contentType, sizeBytes}) => {
  const extension =
    EXTENSIONS_BY_CONTENT_TYPE[contentType] ?? contentType.split('/')[1];
  return {
    name:
      kind === 'file'
        ? name.slice(-MAX_FILE_NAME_LENGTH)
        : `${kind}.${extension}`,
    contentType,
    sizeBytes,
  };
};

/** Removes direction overrides, which can disguise the extension. */
export const getDisplayedFileName = ({name}) =>
  name.replace(/[\u202a-\u202e\u2066-\u2069]/g, '');

/** Returns the files of a sent or queued message. The second is the thumbnail. */
export const getAttachments = (message, content) =>
  content.files.map((file, index) => ({
    ...file,
    name: getDisplayedFileName(file),
    messageId: message.id,
    url: message.mediaUrls?.[index],
    localFileKey: message.localFileKeys?.[index],
  }));

export const getFileIcon = name =>
  FILE_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? 'file-document';
