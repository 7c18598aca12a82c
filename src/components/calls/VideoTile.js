import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii} from '../../theme/tokens';
import UserAvatar from '../common/UserAvatar';

/**
 * Shows the video of source, or the avatar of userId while there is none. source
 * is the capture or a remote of a media session. expectsVideo shows a remote's
 * first frames, which arrive before its camera status.
 */
const VideoTile = ({
  userId,
  source,
  avatarSize = 96,
  isOverlay = false,
  expectsVideo = false,
  style,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const {VideoTrackView} = useServices().views;
  return (
    <View style={[styles.tile, style]}>
      {source?.videoTrack && (source.isCameraOn ?? expectsVideo) ? (
        <VideoTrackView
          track={source.videoTrack}
          isMirrored={source.facingMode === 'user'}
          isOverlay={isOverlay}
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <UserAvatar userId={userId} size={avatarSize} />
        </View>
      )}
      {children}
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
    placeholder: {alignItems: 'center', justifyContent: 'center'},
  });

export default VideoTile;
