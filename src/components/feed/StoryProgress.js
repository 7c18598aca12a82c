import {Animated, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';

/** One bar per story. progress is an Animated value from 0 to 1. */
const StoryProgress = ({storyCount, currentIndex, progress}) => {
  const styles = useThemedStyles(createStyles);
  const getScale = index =>
    index === currentIndex ? progress : Number(index < currentIndex);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Story ${currentIndex + 1} of ${storyCount}`}
      style={styles.row}>
      {Array.from({length: storyCount}, (_, index) => (
        <View key={index} style={styles.bar}>
          <View style={[StyleSheet.absoluteFill, styles.track]} />
          <Animated.View
            style={[styles.fill, {transform: [{scaleX: getScale(index)}]}]}
          />
        </View>
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 3,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
    },
    bar: {flex: 1, borderRadius: radii.full, overflow: 'hidden'},
    track: {opacity: 0.3, backgroundColor: colors.onFill},
    fill: {height: 3, transformOrigin: 'left', backgroundColor: colors.onFill},
  });

export default StoryProgress;
