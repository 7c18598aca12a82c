import {Image, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';

const NOTICES = {
  sensitive: {icon: 'eye-off-outline', title: 'Sensitive content'},
  unclassified: {icon: 'shield-search', title: 'Not checked yet'},
};

/**
 * Fills its parent with the blurred copy that the server made. It never receives
 * the original pixels, so no frame can show them.
 */
const ConcealedMedia = ({item: {type, blurredUri}, reason, onReveal}) => {
  const styles = useThemedStyles(createStyles);
  const blurredImage = blurredUri && (
    <Image
      source={{uri: blurredUri}}
      resizeMode="stretch"
      style={StyleSheet.absoluteFill}
    />
  );
  if (reason === 'loading') {
    return blurredImage;
  }
  const {icon, title} = NOTICES[reason];
  const hint = type === 'audio' ? 'Tap to listen' : 'Tap to view';

  return (
    <SpringPressable
      aria-label={`${title}. ${hint}`}
      pressedScale={1}
      onPress={onReveal}
      style={[StyleSheet.absoluteFill, styles.cover]}>
      {blurredImage}
      <View style={styles.notice}>
        <Icon name={icon} size={28} color="onFill" />
        <AppText
          variant="label"
          color="onFill"
          isCentered
          maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="metadata" color="onFill" maxFontSizeMultiplier={1.3}>
          {hint}
        </AppText>
      </View>
    </SpringPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    cover: {backgroundColor: colors.privateBadge},
    notice: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: spacing.xs,
      backgroundColor: colors.scrim,
    },
  });

export default ConcealedMedia;
