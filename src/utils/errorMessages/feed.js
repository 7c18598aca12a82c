import {formatDuration} from '../format';

export default {
  'draft-media-missing': 'An attachment of your draft is gone. Add it again.',
  'audio-too-long': ({maxDurationMs}) =>
    `Your plan allows recordings up to ${formatDuration(maxDurationMs)}.`,
  'image-unsupported': 'This photo can’t be posted. Choose another one.',
  'video-unsupported':
    'Earshot can’t remove location data from this video. Save a copy as an MP4 and try again.',
};
