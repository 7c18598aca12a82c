import {assertFileSize} from '../../../functions/shared/plans';
import {submitFiles} from '../../storage/submitFiles';
import {ignoreError} from '../../utils/promises';
import {selectCurrentUser} from '../auth/userEndpoints';

export const PUBLICATION_JOB_TYPE = 'publication';
const MAX_PHOTO_DIMENSION = 1600;
const MAX_POSTER_DIMENSION = 1080;

const prepareVideo = async ({pickers}, video) => {
  const poster = await pickers.createThumbnail(video, MAX_POSTER_DIMENSION);
  return {...video, poster};
};

/** Opens the gallery, and returns the chosen files ready to be published. */
export const pickDraftMedia =
  ({types, maxCount}) =>
  async (dispatch, getState, {services}) => {
    const media = await services.pickers.pickMedia({
      types,
      maxCount,
      maxDimension: MAX_PHOTO_DIMENSION,
    });
    const {plan} = selectCurrentUser(getState());
    media.forEach(({sizeBytes}) => assertFileSize(sizeBytes, plan));
    return Promise.all(
      media.map(item =>
        item.type === 'video' ? prepareVideo(services, item) : item,
      ),
    );
  };

const listDraftFiles = draftMedia =>
  draftMedia.flatMap((item, mediaIndex) => [
    ...(item.poster
      ? [{file: item.poster, mediaIndex, urlField: 'posterUrl'}]
      : []),
    {file: item, mediaIndex, urlField: 'url'},
  ]);

/** Returns the items of draftMedia that have a missing or incomplete file. */
export const findMissingMedia =
  draftMedia =>
  async (dispatch, getState, {services}) => {
    const entries = listDraftFiles(draftMedia);
    const sizes = await Promise.all(
      entries.map(({file}) =>
        services.files.getSize(file.uri).catch(ignoreError),
      ),
    );
    return entries
      .filter(({file}, index) => sizes[index] !== file.sizeBytes)
      .map(({mediaIndex}) => draftMedia[mediaIndex]);
  };

const getMediaInput = ({type, width, height, durationMs, waveform}) => ({
  type,
  width,
  height,
  durationMs: Math.round(durationMs ?? 0),
  waveform,
});

const enqueuePublication =
  (operationName, id, draft) =>
  (dispatch, getState, {outbox, services}) => {
    const entries = listDraftFiles(draft.media);
    const enqueueJob = keys =>
      outbox.enqueueJob({
        id,
        type: PUBLICATION_JOB_TYPE,
        payload: {
          operationName,
          input: {...draft, media: draft.media.map(getMediaInput)},
          files: entries.map(({file, ...destination}, index) => ({
            ...destination,
            key: keys[index],
            contentType: file.contentType,
            sizeBytes: file.sizeBytes,
          })),
        },
      });
    const uris = entries.map(({file}) => file.uri);
    return submitFiles(services.files, uris, enqueueJob);
  };

/** draft is the input of `createPost`, with local files as its media. */
export const enqueuePost = draft =>
  enqueuePublication('createPost', draft.postId, draft);

export const enqueueStory = draft =>
  enqueuePublication('createStory', draft.storyId, draft);
