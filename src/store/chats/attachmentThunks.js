import {DomainError} from '../../../functions/shared/errors';
import {assertFileSize} from '../../../functions/shared/plans';
import {submitFiles} from '../../storage/submitFiles';
import {describeFile} from '../../utils/chatAttachments';
import {selectCurrentUser} from '../auth/userEndpoints';
import {enqueueMessage} from './messageJobs';

const MAX_PICKED_COUNT = 10;
const PHOTO_DIMENSION = 2560;
const THUMBNAIL_DIMENSION = 640;

/** Removes the app's copy of a file that cannot be sent, and throws the cause. */
const checkFileSize =
  ({uri, sizeBytes}) =>
  async (dispatch, getState, {services}) => {
    try {
      if (sizeBytes === 0) {
        throw new DomainError('file-empty', 'sizeBytes is 0');
      }
      assertFileSize(sizeBytes, selectCurrentUser(getState()).plan);
    } catch (error) {
      await services.files.removeFile(uri);
      throw error;
    }
  };

/** Queues the LocalFile file as a message of kind. */
export const sendAttachment =
  ({chatId, replyToId, kind, file}) =>
  async (dispatch, getState, {services}) => {
    await dispatch(checkFileSize(file));
    const files = ['image', 'video'].includes(kind)
      ? [
          file,
          await services.pickers.createThumbnail(file, THUMBNAIL_DIMENSION),
        ]
      : [file];
    const {width, height, durationMs, waveform} = file;
    const content = {
      kind,
      replyToId,
      width,
      height,
      durationMs,
      waveform,
      files: files.map(localFile => describeFile(kind, localFile)),
    };
    await submitFiles(
      services.files,
      files.map(({uri}) => uri),
      localFileKeys =>
        dispatch(enqueueMessage({chatId, content, localFileKeys})),
    );
  };

/**
 * Queues the photos and videos that the user picks, and returns their number. A
 * refused file does not stop the others.
 */
export const sendPickedMedia =
  destination =>
  async (dispatch, getState, {services}) => {
    const files = await services.pickers.pickMedia({
      types: ['image', 'video'],
      maxCount: MAX_PICKED_COUNT,
      maxDimension: PHOTO_DIMENSION,
    });
    const errors = [];
    for (const file of files) {
      await dispatch(
        sendAttachment({...destination, kind: file.type, file}),
      ).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    return files.length;
  };

/** Like sendPickedMedia, for one document. */
export const sendPickedDocument =
  destination =>
  async (dispatch, getState, {services}) => {
    const file = await services.pickers.pickDocument();
    if (!file) {
      return 0;
    }
    await dispatch(sendAttachment({...destination, kind: 'file', file}));
    return 1;
  };

export const loadAttachmentUri =
  (attachment, onProgress) =>
  (dispatch, getState, {attachmentCache}) =>
    attachmentCache.loadUri(attachment, onProgress);

export const shareAttachment =
  (attachment, onProgress) =>
  async (dispatch, getState, {services}) => {
    const uri = await dispatch(loadAttachmentUri(attachment, onProgress));
    await services.sharing.shareFile({
      uri,
      contentType: attachment.contentType,
    });
  };
