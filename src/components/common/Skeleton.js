import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';

/**
 * Pulsing placeholders: avatar rows, or cards if cardHeight is given. cardStyles
 * holds a further style for each card.
 */
const Skeleton = ({
  rowCount = 5,
  avatarSize = 44,
  cardHeight,
  cardStyles = [],
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.sequence(
        [0.45, 1].map(toValue =>
          Animated.timing(opacity, {
            toValue,
            duration: 700,
            useNativeDriver: true,
          }),
        ),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, cardHeight && styles.cards, {opacity}, style]}>
      {Array.from({length: rowCount}, (_, index) =>
        cardHeight ? (
          <View
            key={index}
            style={[styles.card, {height: cardHeight}, cardStyles[index]]}
          />
        ) : (
          <View key={index} style={styles.row}>
            <View
              style={[styles.shape, {width: avatarSize, height: avatarSize}]}
            />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.titleLine]} />
              <View style={[styles.shape, styles.subtitleLine]} />
            </View>
          </View>
        ),
      )}
    </Animated.View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {overflow: 'hidden'},
    cards: {gap: spacing.md},
    card: {borderRadius: radii.card, backgroundColor: colors.skeleton},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    lines: {flex: 1, gap: spacing.sm},
    shape: {borderRadius: radii.full, backgroundColor: colors.skeleton},
    titleLine: {width: '45%', height: 14},
    subtitleLine: {width: '75%', height: 10},
  });

export default Skeleton;
