import {formatDuration} from '../format';

export default {
  'audio-too-long': ({maxDurationMs}) =>
    `Your plan allows recordings up to ${formatDuration(maxDurationMs)}.`,
  'video-unsupported': 'This video can’t be posted. Choose an MP4 or MOV file.',
};
