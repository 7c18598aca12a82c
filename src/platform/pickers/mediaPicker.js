import {launchImageLibrary} from 'react-native-image-picker';
import {DomainError} from '../../../functions/shared/errors';
import {removeVideoMetadata} from '../../utils/videoMetadata';
import {readChunk, writeChunk} from '../files/chunks';
import {importFile, removeCachedFiles, removeFile} from '../files/localFiles';
import {createThumbnail, measureVideo} from './images';

// On Android the library also leaves copies that it does not report, with their
// location tags: one of each photo and two of each video.
const LIBRARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const importPhoto = async ({uri}, maxDimension) => ({
  ...(await createThumbnail({type: 'image', uri}, maxDimension)),
  type: 'image',
  name: 'photo.jpg',
});

const importVideo = async ({uri, type, duration}) => {
  // 3GP and M4V files are MP4 containers.
  const contentType = type === 'video/quicktime' ? type : 'video/mp4';
  const file = await importFile(uri, {contentType});
  try {
    await removeVideoMetadata({readChunk, writeChunk}, file);
    return {
      ...file,
      ...(await measureVideo(file.uri)),
      type: 'video',
      name: file.uri.split('/').at(-1),
      durationMs: Math.round(duration * 1000),
    };
  } catch (error) {
    await removeFile(file.uri);
    throw error;
  }
};

const getMediaType = types => {
  if (types.length > 1) {
    return 'mixed';
  }
  return types[0] === 'video' ? 'video' : 'photo';
};

export const pickMedia = async ({types, maxCount = 1, maxDimension = 2048}) => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: getMediaType(types),
    selectionLimit: maxCount,
    // iOS converts HEVC to H.264, which every Android phone plays.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new DomainError('file-unreadable', errorMessage ?? errorCode);
  }
  try {
    // One at a time, since a decoded photo can take 200 MB.
    const media = [];
    for (const asset of assets.slice(0, maxCount)) {
      const isVideo = asset.type?.startsWith('video/');
      media.push(
        await (isVideo ? importVideo(asset) : importPhoto(asset, maxDimension)),
      );
    }
    return media;
  } finally {
    await Promise.all(assets.map(({uri}) => removeFile(uri)));
    await removeCachedFiles(LIBRARY_FILE_PREFIX);
  }
};
