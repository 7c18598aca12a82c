import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {getThumbnailAsync} from 'expo-video-thumbnails';
import {DomainError} from '../../../functions/shared/errors';
import {importFile, removeFile} from '../files/localFiles';

const JPEG_QUALITY = 0.85;

const throwUnreadable = error => {
  throw new DomainError('file-unreadable', error.message);
};

/** Decoding applies the EXIF orientation, and encoding drops all metadata. */
const encodeJpeg = async (sourceUri, maxDimension) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxDimension) {
    const longerSide = image.width > image.height ? 'width' : 'height';
    image.release();
    image = await context.resize({[longerSide]: maxDimension}).renderAsync();
  }
  const {uri, width, height} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  const file = await importFile(uri, {contentType: 'image/jpeg'});
  return {...file, width, height};
};

/** Returns the size at which a video is displayed, after its rotation. */
export const measureVideo = async videoUri => {
  const {uri, width, height} =
    await getThumbnailAsync(videoUri).catch(throwUnreadable);
  await removeFile(uri);
  return {width, height};
};

const encodePosterFrame = async (videoUri, maxDimension) => {
  const {uri} = await getThumbnailAsync(videoUri);
  return encodeJpeg(uri, maxDimension).finally(() => removeFile(uri));
};

export const createThumbnail = ({type, uri}, maxDimension) => {
  const encodeImage = type === 'video' ? encodePosterFrame : encodeJpeg;
  return encodeImage(uri, maxDimension).catch(throwUnreadable);
};
