import {StyleSheet} from 'react-native';
import {useServerTime} from '../../hooks/common/useServerTime';
import {formatDuration} from '../../utils/format';
import AppText from '../common/AppText';

// Half the displayed resolution, so that timer drift never skips a second.
const UPDATE_INTERVAL_MS = 500;

/** The time since startedAt. Only this text renders again as it counts. */
const ElapsedTime = ({startedAt, ...props}) => {
  const nowMs = useServerTime(UPDATE_INTERVAL_MS);
  return (
    <AppText role="timer" style={styles.text} {...props}>
      {formatDuration(Math.max(0, nowMs - startedAt))}
    </AppText>
  );
};

const styles = StyleSheet.create({text: {fontVariant: ['tabular-nums']}});

export default ElapsedTime;
