import {useState} from 'react';
import {MAX_PHOTO_COUNT} from '../../../functions/shared/feed';
import {useVoiceRecorder} from '../common/useVoiceRecorder';
import {useMediaPicker} from './usePublishing';

/** Holds the attachments of a draft: photos, one video or one recording. */
export const useDraftMedia = () => {
  const [media, setMedia] = useState([]);
  const [pickMedia, isPicking] = useMediaPicker(pickedMedia =>
    setMedia(previousMedia => [...previousMedia, ...pickedMedia]),
  );
  const recorder = useVoiceRecorder({
    onRecorded: file => setMedia([{...file, type: 'audio'}]),
  });

  return {
    media,
    recorder,
    isPicking,
    isBusy: isPicking || recorder.isRecording,
    canAddPhotos:
      media.length < MAX_PHOTO_COUNT &&
      media.every(({type}) => type === 'image'),
    addPhotos: () =>
      pickMedia({types: ['image'], maxCount: MAX_PHOTO_COUNT - media.length}),
    addVideo: () => pickMedia({types: ['video'], maxCount: 1}),
    removeItem: item => setMedia(media.filter(other => other !== item)),
  };
};
