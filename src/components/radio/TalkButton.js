import {StyleSheet, View} from 'react-native';
import {useColors, useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useTalkControl} from '../../hooks/radio/useTalkControl';
import {radii} from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SpeechMeter from './SpeechMeter';
import {getTalkAppearance} from './talkAppearance';
import TalkPressable from './TalkPressable';
import TransmissionDial from './TransmissionDial';

const MIN_LARGE_LABEL_SIZE = 180;

const TalkButton = ({channelId, size}) => {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const control = useTalkControl(channelId);
  const {icon, label, fill, content, halo} = getTalkAppearance(control);
  const isLive = control.talkState === 'live';
  const isBusy = control.talkState === 'busy';
  const faceSize = Math.round(size * 0.45) * 2;
  const iconSize = Math.round(size * 0.29);

  return (
    <TalkPressable
      control={control}
      aria-label={label}
      style={[styles.circle, {width: size, height: size}]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.circle,
          {backgroundColor: colors[halo]},
          isLive && styles.liveHalo,
          isBusy && styles.busyHalo,
        ]}
      />
      {isLive ? (
        <TransmissionDial size={faceSize} iconSize={iconSize} />
      ) : (
        <View
          style={[
            styles.circle,
            isBusy && styles.busyFace,
            {width: faceSize, height: faceSize, backgroundColor: colors[fill]},
          ]}>
          {isBusy ? (
            <SpeechMeter channelId={channelId} icon={icon} height={iconSize} />
          ) : (
            <Icon name={icon} size={iconSize} color={content} />
          )}
          <AppText
            variant={size < MIN_LARGE_LABEL_SIZE ? 'label' : 'heading'}
            color={isBusy ? 'text' : content}
            maxFontSizeMultiplier={1.2}
            isCentered
            style={styles.label}>
            {label}
          </AppText>
        </View>
      )}
    </TalkPressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    liveHalo: {boxShadow: `0 0 32px 6px ${colors.transmittingContainer}`},
    busyHalo: {opacity: 0.6},
    busyFace: {borderWidth: 4, borderColor: colors.receiving},
    label: {marginTop: 4},
  });

export default TalkButton;
