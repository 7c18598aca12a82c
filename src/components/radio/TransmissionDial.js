import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {MAX_TRANSMISSION_MS} from '../../../functions/shared/radio';
import {useColors} from '../../hooks/common/useThemedStyles';
import {useTransmissionDurationMs} from '../../hooks/radio/useTransmissionDurationMs';
import {formatDuration} from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const RING_WIDTH = 6;
const RING_GAP = 5;

/** The face of the talk button on air. Its ring fills toward the time limit. */
const TransmissionDial = ({size, iconSize}) => {
  const colors = useColors();
  const durationMs = useTransmissionDurationMs();
  const center = {cx: size / 2, cy: size / 2};
  const ring = {...center, r: (size - RING_WIDTH) / 2, strokeWidth: RING_WIDTH};
  const circumference = 2 * Math.PI * ring.r;
  const arcLength = (circumference * durationMs) / MAX_TRANSMISSION_MS;

  return (
    <View style={[styles.dial, {width: size, height: size}]}>
      <View style={styles.rings}>
        <Svg width={size} height={size} fill="none">
          <Circle {...center} r={size / 2} fill={colors.background} />
          <Circle {...ring} stroke={colors.transmitting} strokeOpacity={0.3} />
          <Circle
            {...ring}
            stroke={colors.transmitting}
            strokeDasharray={[arcLength, circumference]}
          />
          <Circle
            {...center}
            r={size / 2 - RING_WIDTH - RING_GAP}
            fill={colors.transmitting}
          />
        </Svg>
      </View>
      <Icon name="microphone" size={iconSize} color="onTransmitting" />
      <AppText
        variant="heading"
        color="onTransmitting"
        maxFontSizeMultiplier={1.2}
        style={styles.time}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center'},
  rings: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  time: {fontVariant: ['tabular-nums']},
});

export default TransmissionDial;
