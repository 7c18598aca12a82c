import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii} from '../../theme/tokens';
import TileAvatar from './TileAvatar';

/**
 * Shows the video of source, or the avatar of userId while there is none. source
 * is the capture or a remote of a media session. expectsVideo shows a remote's
 * first frames, which arrive before its camera status. header and footer overlay
 * the video, and the avatar takes the height between them.
 */
const VideoTile = ({
  userId,
  source,
  avatarSize = 96,
  isOverlay = false,
  expectsVideo = false,
  header,
  footer,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const {VideoTrackView} = useServices().views;
  const hasVideo = Boolean(
    source?.videoTrack && (source.isCameraOn ?? expectsVideo),
  );
  return (
    <View style={[styles.tile, style]}>
      {hasVideo && (
        <VideoTrackView
          track={source.videoTrack}
          isMirrored={source.facingMode === 'user'}
          isOverlay={isOverlay}
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {header}
      <View style={styles.center}>
        {!hasVideo && <TileAvatar userId={userId} maxSize={avatarSize} />}
      </View>
      {footer}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tile: {
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    center: {flex: 1},
  });

export default VideoTile;
