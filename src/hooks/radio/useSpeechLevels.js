import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsForeground} from '../../store/common/shellSlice';
import {selectActivity} from '../../store/radio/activitySlice';
import {getRadio} from '../../store/radio/radioThunks';
import {convertDecibelsToLevel} from '../../utils/waveform';

const SAMPLE_INTERVAL_MS = 120;
const SILENT_LEVELS = Array(18).fill(0);

/** Returns recent levels (0 to 100) of the live speech on channelId, or null. */
export const useSpeechLevels = channelId => {
  const radio = useDispatch()(getRadio());
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const isMetered = useSelector(
    state =>
      selectIsForeground(state) &&
      selectActivity(state).reception?.channelId === channelId,
  );

  useEffect(() => {
    const appendLevel = async () => {
      const decibels = 20 * Math.log10(await radio.readSpeechLevel());
      const level = Math.round(100 * convertDecibelsToLevel(decibels));
      setLevels(previousLevels => [...previousLevels.slice(1), level]);
    };
    const timer = isMetered && setInterval(appendLevel, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMetered, radio]);

  return isMetered ? levels : null;
};
