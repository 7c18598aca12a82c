import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  HEADER_HEIGHT,
  MAX_SINGLE_LINE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import SpringPressable from './SpringPressable';

const renderSubtitle = (text, style) =>
  text ? (
    <AppText
      variant="metadata"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
      style={style}>
      {text}
    </AppText>
  ) : null;

/**
 * The header of a stack screen. children are its action buttons. status follows
 * subtitle, and stays whole when subtitle is truncated.
 */
const ScreenHeader = ({
  title,
  subtitle,
  status,
  leading,
  onPress,
  pressLabel,
  children,
}) => {
  const navigation = useNavigation();
  const TitleContainer = onPress ? SpringPressable : View;
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      <TitleContainer
        aria-label={pressLabel}
        onPress={onPress}
        style={styles.title}>
        {leading}
        <View style={[styles.text, leading && styles.indentedText]}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            {renderSubtitle(subtitle, styles.subtitle)}
            {renderSubtitle(
              subtitle && status ? `\u00a0· ${status}` : status,
              styles.status,
            )}
          </View>
        </View>
      </TitleContainer>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.xs},
  subtitleRow: {flexDirection: 'row'},
  subtitle: {flexShrink: 1},
  status: {flexShrink: 0},
  indentedText: {paddingLeft: spacing.md},
});

export default ScreenHeader;
