import {DomainError} from '../../../functions/shared/errors.js';
import {removeVideoMetadata} from '../../../src/utils/videoMetadata.js';
import {saveBlob} from './files.js';

const JPEG_QUALITY = 0.85;

const chooseFiles = properties =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      ...properties,
      type: 'file',
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });

const loadElement = (type, uri) =>
  new Promise((resolve, reject) => {
    const element = document.createElement(type === 'video' ? 'video' : 'img');
    element.onload = () => resolve(element);
    // A video has a frame to draw only after a seek.
    element.onseeked = () => resolve(element);
    element.onloadeddata = () => {
      element.currentTime = 0.001;
    };
    element.onerror = () =>
      reject(new DomainError('file-unreadable', `Cannot decode the ${type}`));
    element.src = uri;
  });

const createThumbnail = async ({type, uri}, maxDimension) => {
  const bitmap = await createImageBitmap(await loadElement(type, uri));
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return {...(await saveBlob(blob)), width, height};
};

const importMedia = async (fileService, file, maxDimension) => {
  const type = file.type.startsWith('video/') ? 'video' : 'image';
  const media = {...(await saveBlob(file)), type, name: file.name};
  if (type === 'image') {
    return {...media, ...(await createThumbnail(media, maxDimension))};
  }
  await removeVideoMetadata(fileService, media);
  const video = await loadElement(type, media.uri);
  return {
    ...media,
    width: video.videoWidth,
    height: video.videoHeight,
    durationMs: Math.round(video.duration * 1000),
  };
};

export const createBrowserPickers = fileService => ({
  createThumbnail,
  pickMedia: async ({types, maxCount = 1, maxDimension = 2048}) => {
    const files = await chooseFiles({
      accept: types.map(type => `${type}/*`).join(),
      multiple: maxCount > 1,
    });
    return Promise.all(
      files
        .slice(0, maxCount)
        .map(file => importMedia(fileService, file, maxDimension)),
    );
  },
  pickDocument: async () => {
    const [file] = await chooseFiles();
    return file ? {...(await saveBlob(file)), name: file.name} : null;
  },
});
