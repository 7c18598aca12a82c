import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import * as v from 'valibot';
import {MAX_PHOTO_COUNT} from '../../../functions/shared/feed';
import {findMissingMedia} from '../../store/feed/publishing';
import {useDraft} from '../common/useDraft';
import {useEffectEvent} from '../common/useEffectEvent';
import {dismissRetryToast, useToast} from '../common/useToast';
import {useVoiceRecorder} from '../common/useVoiceRecorder';
import {useMediaPicker} from './usePublishing';

const fileEntries = {uri: v.string(), sizeBytes: v.number()};

const itemSchema = v.variant('type', [
  v.looseObject({...fileEntries, type: v.literal('image')}),
  v.looseObject({
    ...fileEntries,
    type: v.literal('video'),
    poster: v.looseObject(fileEntries),
  }),
  v.looseObject({
    ...fileEntries,
    type: v.literal('audio'),
    waveform: v.array(v.number()),
  }),
]);

const draftSchema = v.fallback(
  v.object({media: v.array(itemSchema), isSensitive: v.boolean()}),
  {media: [], isSensitive: false},
);

/**
 * Holds the attachments of a post, which are photos, one video or one recording,
 * and their isSensitive flag, as the draft at key.
 */
export const useDraftMedia = key => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [{media, isSensitive}, updateDraft] = useDraft(key, draftSchema);

  const changeDraft = getFields => {
    dismissRetryToast();
    updateDraft(draft => {
      const nextDraft = {...draft, ...getFields(draft)};
      return nextDraft.media.length > 0 || nextDraft.isSensitive
        ? nextDraft
        : null;
    });
  };

  const removeItems = items =>
    changeDraft(draft => {
      const remainingMedia = draft.media.filter(({uri}) =>
        items.every(item => item.uri !== uri),
      );
      return {
        media: remainingMedia,
        isSensitive: draft.isSensitive && remainingMedia.length > 0,
      };
    });

  const [pickMedia, isPicking] = useMediaPicker(pickedMedia =>
    changeDraft(draft => ({media: [...draft.media, ...pickedMedia]})),
  );
  const recorder = useVoiceRecorder({
    onRecorded: file =>
      changeDraft(() => ({media: [{...file, type: 'audio'}]})),
  });

  // The system can purge temporary files while the app is closed.
  const removeMissingItems = useEffectEvent(async () => {
    const missingMedia = await dispatch(findMissingMedia(media));
    if (missingMedia.length > 0) {
      removeItems(missingMedia);
      showError({code: 'draft-media-missing'});
    }
  });
  useEffect(() => {
    removeMissingItems();
  }, []);

  return {
    media,
    isSensitive,
    recorder,
    isPicking,
    isBusy: isPicking || recorder.isRecording,
    canAddPhotos:
      media.length < MAX_PHOTO_COUNT &&
      media.every(({type}) => type === 'image'),
    addPhotos: () =>
      pickMedia({types: ['image'], maxCount: MAX_PHOTO_COUNT - media.length}),
    addVideo: () => pickMedia({types: ['video'], maxCount: 1}),
    removeItem: item => removeItems([item]),
    setIsSensitive: value => changeDraft(() => ({isSensitive: value})),
    clearDraft: () => updateDraft(() => null),
  };
};
