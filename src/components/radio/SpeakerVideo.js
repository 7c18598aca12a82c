import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {
  useChannelCamera,
  useSpeakerVideoTrack,
} from '../../hooks/radio/useChannelCamera';
import {useChannelRadio} from '../../hooks/radio/useChannelRadio';
import {radii, spacing} from '../../theme/tokens';

/** Covers its parent with the speaker's camera while there is one. */
const SpeakerVideo = ({channelId}) => {
  const styles = useThemedStyles(createStyles);
  const {VideoTrackView} = useServices().views;
  const track = useSpeakerVideoTrack(channelId);
  const {isTransmitting} = useChannelRadio(channelId);
  const {isFrontCamera} = useChannelCamera(channelId);

  return (
    track && (
      <View style={[StyleSheet.absoluteFill, styles.cover]}>
        <View
          accessible
          role="img"
          aria-label={isTransmitting ? 'Your camera' : 'The speaker’s camera'}
          style={[styles.frame, isTransmitting && styles.ownFrame]}>
          <VideoTrackView
            track={track}
            fit="contain"
            isMirrored={isTransmitting && isFrontCamera}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
    )
  );
};

const createStyles = colors =>
  StyleSheet.create({
    cover: {paddingHorizontal: spacing.lg, backgroundColor: colors.background},
    frame: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.receiving,
      backgroundColor: colors.mediaBackground,
    },
    ownFrame: {borderColor: colors.transmitting},
  });

export default SpeakerVideo;
