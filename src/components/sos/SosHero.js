import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import ConcentricRings from '../common/ConcentricRings';
import Icon from '../common/Icon';

const SHORT_WINDOW_HEIGHT = 700;

/**
 * Rings around icon or label, above a title. Without details below it, the hero
 * fills the screen. With them, a short window leaves the rings out.
 */
const SosHero = ({color, icon, label, title, message, hasDetails = false}) => {
  const {height} = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const size = Math.round(height * (hasDetails || isShort ? 0.18 : 0.28));

  return (
    <View style={[styles.hero, !hasDetails && styles.fill]}>
      {!(hasDetails && isShort) && (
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
      )}
      <AppText
        role="heading"
        aria-live="polite"
        variant={isShort ? 'heading' : 'title'}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs},
  fill: {flexGrow: 1, justifyContent: 'center'},
  title: {marginTop: spacing.sm, marginHorizontal: spacing.xxl},
});

export default SosHero;
