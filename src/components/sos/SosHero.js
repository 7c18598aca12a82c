import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import ConcentricRings from '../common/ConcentricRings';
import Icon from '../common/Icon';

const MIN_RINGS_SIZE = 64;
const MAX_RINGS_SIZE = 240;

/** Rings around icon or label, sized to the free height, above a title. */
const SosHero = ({color, icon, label, title, message}) => {
  const isShortWindow = useIsShortWindow();
  const [size, setSize] = useState(0);
  const hasRings = size >= MIN_RINGS_SIZE;

  return (
    // Without rings, the offset aligns the title with the back button.
    <View style={[styles.hero, !hasRings && {top: -size}]}>
      <View
        testID="sos-rings-area"
        style={styles.ringsArea}
        onLayout={({nativeEvent}) => setSize(nativeEvent.layout.height)}>
        {hasRings && (
          <View style={styles.rings}>
            <ConcentricRings size={size} coreSize={size * 0.6} color={color}>
              {icon ? (
                <Icon name={icon} size={size * 0.3} color="onFill" />
              ) : (
                <AppText
                  variant="display"
                  color="onFill"
                  aria-live="polite"
                  allowFontScaling={false}
                  style={{
                    fontSize: size * (label.length > 1 ? 0.18 : 0.34),
                    lineHeight: size * 0.44,
                  }}>
                  {label}
                </AppText>
              )}
            </ConcentricRings>
          </View>
        )}
      </View>
      <AppText
        role="heading"
        aria-live="polite"
        variant={isShortWindow ? 'heading' : 'title'}
        color={!hasRings && color === 'danger' ? 'dangerText' : 'text'}
        isCentered
        style={[styles.title, !hasRings && styles.titleBesideBackButton]}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xs},
  ringsArea: {flexGrow: 1, maxHeight: MAX_RINGS_SIZE},
  rings: {position: 'absolute', alignSelf: 'center'},
  title: {marginTop: spacing.sm, marginBottom: spacing.xs},
  titleBesideBackButton: {marginHorizontal: MIN_TOUCH_SIZE - spacing.sm},
});

export default SosHero;
