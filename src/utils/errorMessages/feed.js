import {formatDuration} from '../format';

export default {
  'audio-too-long': ({maxDurationMs}) =>
    `Your plan allows recordings up to ${formatDuration(maxDurationMs)}.`,
  'image-unsupported': 'This photo can’t be posted. Choose another one.',
  'video-unsupported': 'This video can’t be posted. Choose an MP4 or MOV file.',
};
