import {readFileSync} from 'node:fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {getThumbnailAsync} from 'expo-video-thumbnails';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickers} from '../../../src/platform/pickers';
import {
  listFileNames,
  readFileBytes,
  writeLibraryFile,
} from '../../support/phoneFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../support/phoneFileSystem').reactNativeFs,
);
jest.mock(
  'expo-file-system',
  () => require('../../support/phoneFileSystem').expoFileSystem,
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('expo-video-thumbnails', () => ({getThumbnailAsync: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const VIDEO = readFileSync('dev/seed/harbor.mp4');
const LOCATION_BOX_TYPE = 'loci';

const createImageContext = (width, height) => ({
  release: () => {},
  resize: size => {
    const scale = size.width ? size.width / width : size.height / height;
    return createImageContext(width * scale, height * scale);
  },
  renderAsync: async () => ({
    width,
    height,
    release: () => {},
    saveAsync: async () => ({
      uri: writeLibraryFile('encoded.jpg'),
      width,
      height,
    }),
  }),
});

const pickPhoto = async (width, height) => {
  ImageManipulator.manipulate.mockReturnValue(
    createImageContext(width, height),
  );
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: writeLibraryFile('IMG 1.heic'), type: 'image/jpg'}],
  });
  return (await pickers.pickMedia({types: ['image'], maxDimension: 1000}))[0];
};

const pickVideo = async () => {
  const uri = writeLibraryFile('IMG 2.MOV', VIDEO);
  getThumbnailAsync.mockResolvedValue({
    uri: writeLibraryFile('frame.jpg'),
    width: 1080,
    height: 1920,
  });
  launchImageLibrary.mockResolvedValue({
    assets: [
      {uri, type: 'video/quicktime', duration: 2.5, width: 1920, height: 1080},
    ],
  });
  return (await pickers.pickMedia({types: ['video']}))[0];
};

describe('pickMedia', () => {
  test.each([
    [4000, 3000, {width: 1000, height: 750}],
    [3000, 4000, {width: 750, height: 1000}],
    [400, 300, {width: 400, height: 300}],
  ])(
    'fits a photo of %i by %i into maxDimension',
    async (width, height, size) => {
      expect(await pickPhoto(width, height)).toMatchObject({
        ...size,
        type: 'image',
        contentType: 'image/jpeg',
      });
    },
  );

  test('keeps only the re-encoded copy of a photo', async () => {
    await pickPhoto(400, 300);

    expect(listFileNames()).toEqual(['photo.jpg']);
  });

  test('reports the rotated size of a video, which the iOS picker does not', async () => {
    expect(await pickVideo()).toMatchObject({
      type: 'video',
      name: 'video.mov',
      width: 1080,
      height: 1920,
      durationMs: 2500,
    });
  });

  test('erases the location of a video', async () => {
    expect(VIDEO.includes(LOCATION_BOX_TYPE)).toBe(true);

    const {uri} = await pickVideo();

    expect(readFileBytes(uri).includes(LOCATION_BOX_TYPE)).toBe(false);
  });

  test('keeps no copy of a video that cannot be decoded', async () => {
    getThumbnailAsync.mockRejectedValueOnce(new Error('No decoder'));

    await expect(pickVideo()).rejects.toMatchObject({code: 'file-unreadable'});

    expect(listFileNames().filter(name => /\.mov$/i.test(name))).toEqual([]);
  });

  test('removes the copies that the Android library does not report', async () => {
    writeLibraryFile('Caches/rn_image_picker_lib_temp_1.jpg');
    writeLibraryFile('Caches/unrelated.db');

    await pickPhoto(400, 300);

    expect(listFileNames().sort()).toEqual(['photo.jpg', 'unrelated.db']);
  });

  test('returns no media if the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await pickers.pickMedia({types: ['image']})).toEqual([]);
  });

  test('rejects an error code, with which the library resolves', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'others'});

    await expect(pickers.pickMedia({types: ['image']})).rejects.toMatchObject({
      code: 'file-unreadable',
    });
  });
});

describe('pickDocument', () => {
  const DOCUMENT = {uri: 'content://1', name: null, type: null, size: null};

  test('measures a document whose provider reports no details', async () => {
    pick.mockResolvedValue([DOCUMENT]);
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: writeLibraryFile('copy', '12345')},
    ]);

    expect(await pickers.pickDocument()).toMatchObject({
      name: 'Document',
      contentType: 'application/octet-stream',
      sizeBytes: 5,
    });
  });

  test('rejects a failed copy, with which the library resolves', async () => {
    pick.mockResolvedValue([DOCUMENT]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(pickers.pickDocument()).rejects.toMatchObject({
      code: 'file-unreadable',
    });
  });

  test('returns null if the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickers.pickDocument()).toBeNull();
  });
});
