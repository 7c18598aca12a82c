const URI_PREFIX = 'file://';
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;

/** react-native-fs takes paths, and the other libraries take encoded URIs. */
export const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(URI_PREFIX.length));

export const convertPathToUri = path =>
  URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');

export const getDirectory = path => path.slice(0, path.lastIndexOf('/'));

/** Returns name as one path segment, with its extension intact. */
export const sanitizeFileName = name =>
  [...name.replace(/[/\\:\p{C}]/gu, '_')]
    .slice(-MAX_NAME_LENGTH)
    .join('')
    .replace(/^\.*$/, 'file');
