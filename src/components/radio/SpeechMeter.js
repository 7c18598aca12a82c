import {useSpeechLevels} from '../../hooks/radio/useSpeechLevels';
import Icon from '../common/Icon';
import Waveform from '../common/Waveform';

/** Draws the measured level of live speech, or icon if it is not heard live. */
const SpeechMeter = ({channelId, icon, height}) => {
  const levels = useSpeechLevels(channelId);
  return levels ? (
    <Waveform
      levels={levels}
      height={height}
      color="receiving"
      style={{width: height * 1.4}}
    />
  ) : (
    <Icon name={icon} size={height} color="receiving" />
  );
};

export default SpeechMeter;
