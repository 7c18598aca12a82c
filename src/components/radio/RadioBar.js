import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScaledWindow} from '../../hooks/common/useScaledWindow';
import {useColors, useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useRadioStatus} from '../../hooks/radio/useRadioStatus';
import {useTalkControl} from '../../hooks/radio/useTalkControl';
import {ROUTES} from '../../navigation/routes';
import {DOCK_HEIGHT, MIN_TOUCH_SIZE, radii, spacing} from '../../theme/tokens';
import {
  describeRadioStatus,
  summarizeRadioStatus,
} from '../../utils/radioStatus';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpringPressable from '../common/SpringPressable';
import {getTalkAppearance} from './talkAppearance';
import TalkPressable from './TalkPressable';

const MAX_BAR_FONT_SCALE = 1.25;
// The width of the longest fixed summary, "Microphone is off", at a fontScale of 1.
const SUMMARY_WIDTH = 110;
const ICON_WIDTH = 24 + spacing.sm;

const getStatusIcon = ({talkState, delivery, isMuted}) => {
  if (delivery || talkState === 'live') {
    return 'waveform';
  }
  return isMuted ? 'headphones-off' : 'headphones';
};

const RadioBar = ({channel: {id: channelId, name}}) => {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const control = useTalkControl(channelId);
  const facts = useRadioStatus(channelId);
  const summary = summarizeRadioStatus(facts);
  const {icon, label, fill, content} = getTalkAppearance(control);
  const [statusWidth, setStatusWidth] = useState(Infinity);
  const fontScale = Math.min(useScaledWindow().fontScale, MAX_BAR_FONT_SCALE);
  // A narrow bar omits the icon, and then the summary. The button shows the state.
  const spareWidth = statusWidth - spacing.lg - SUMMARY_WIDTH * fontScale;
  const hasSummary = spareWidth >= 0;

  return (
    <View style={styles.bar}>
      <SpringPressable
        aria-label={`Radio on ${name}. ${summary}`}
        onPress={() => navigation.navigate(ROUTES.CHANNEL, {channelId})}
        onLayout={({nativeEvent}) => setStatusWidth(nativeEvent.layout.width)}
        style={styles.status}>
        {spareWidth >= ICON_WIDTH && (
          <Icon
            name={getStatusIcon(facts)}
            color={describeRadioStatus(facts).color}
          />
        )}
        <View style={styles.text}>
          <AppText
            variant="label"
            numberOfLines={hasSummary ? 1 : 2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {name}
          </AppText>
          {hasSummary && (
            <AppText
              variant="metadata"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {summary}
            </AppText>
          )}
        </View>
      </SpringPressable>
      <TalkPressable
        control={control}
        aria-label={`${label}, ${name}`}
        style={[styles.button, {backgroundColor: colors[fill]}]}>
        <Icon name={icon} color={content} />
      </TalkPressable>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flex: 1,
      height: DOCK_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 5,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.controlOutline,
      backgroundColor: colors.surface,
      // Fades the content that scrolls under the bar.
      boxShadow: `0 6px 8px 16px ${colors.background}`,
    },
    status: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
    },
    text: {flex: 1},
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
  });

export default RadioBar;
