import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MAX_SINGLE_LINE_FONT_SCALE, radii, spacing} from '../../theme/tokens';
import {formatDuration} from '../../utils/format';
import AppText from '../common/AppText';
import {BUTTON_COLORS} from '../common/Button';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import Waveform from '../common/Waveform';

export const CLIP_ROW_HEIGHT = 52;

/** variant, one of Button's, colors the circle around icon. */
const ClipRowLayout = ({
  icon,
  variant = 'secondary',
  title,
  isEmphasized = false,
  subtitle,
  subtitleColor = 'secondaryText',
  clip: {waveform, durationMs},
  progress,
  ...props
}) => {
  const colors = useColors();
  const {fill, content, border = fill} = BUTTON_COLORS[variant];
  return (
    <SpringPressable pressedScale={0.99} style={styles.row} {...props}>
      <View
        style={[
          styles.circle,
          {backgroundColor: colors[fill], borderColor: colors[border]},
        ]}>
        <Icon name={icon} color={content} />
      </View>
      <View style={styles.text}>
        <AppText
          variant={isEmphasized ? 'bodyStrong' : 'body'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="metadata"
          color={subtitleColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
          {subtitle}
        </AppText>
      </View>
      <Waveform
        levels={waveform}
        progress={progress}
        height={24}
        style={styles.waveform}
      />
      <AppText variant="metadata" color="secondaryText" style={styles.duration}>
        {formatDuration(Math.max(1000, durationMs))}
      </AppText>
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    height: CLIP_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  text: {flex: 2, minWidth: 92},
  waveform: {flex: 3},
  duration: {fontVariant: ['tabular-nums']},
});

export default ClipRowLayout;
