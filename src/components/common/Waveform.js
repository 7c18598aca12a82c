import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../hooks/common/useThemedStyles';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;

/** Draws levels (0 to 100). Bars up to the fraction progress use playedColor. */
const Waveform = ({
  levels,
  progress = 0,
  height = 28,
  color = 'secondaryText',
  playedColor = 'accent',
  style,
}) => {
  const colors = useColors();
  const bars = levels.map((level, index) => {
    const length = Math.max(0.5, ((height - BAR_WIDTH) * level) / 100);
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  const playedCount = Math.round(progress * bars.length);

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${Math.max(1, bars.length) * BAR_PITCH} ${height}`}
        preserveAspectRatio="none"
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round">
        <Path d={bars.slice(playedCount).join('')} stroke={colors[color]} />
        <Path
          d={bars.slice(0, playedCount).join('')}
          stroke={colors[playedColor]}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({container: {pointerEvents: 'none'}});

export default Waveform;
