import {StyleSheet, View} from 'react-native';
import {useRadioStatus} from '../../hooks/radio/useRadioStatus';
import {MAX_SINGLE_LINE_FONT_SCALE, spacing} from '../../theme/tokens';
import {describeRadioStatus} from '../../utils/radioStatus';
import AppText from '../common/AppText';
import SpeechDuration from './SpeechDuration';

const RadioStatus = ({channelId, style}) => {
  const facts = useRadioStatus(channelId);
  const {title, detail, color} = describeRadioStatus(facts);
  const isAboutFloorHolder =
    facts.talkState === 'busy' &&
    facts.delivery !== 'clip' &&
    !facts.otherChannelName;
  return (
    <View accessible style={[styles.status, style]}>
      <AppText
        variant="heading"
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        isCentered>
        {title}
      </AppText>
      <AppText
        variant="metadata"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        isCentered>
        {detail}
        {isAboutFloorHolder && <SpeechDuration channelId={channelId} />}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  // The glow of the talk button extends under the text.
  status: {zIndex: 1, paddingHorizontal: spacing.sm},
});

export default RadioStatus;
