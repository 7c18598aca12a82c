import {useSpeechDurationMs} from '../../hooks/radio/useRadioStatus';
import {formatDuration} from '../../utils/format';

const SpeechDuration = ({channelId}) =>
  ` · ${formatDuration(useSpeechDurationMs(channelId))}`;

export default SpeechDuration;
