import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {formatDuration} from '../../utils/format';
import Badge from '../common/Badge';
import Icon from '../common/Icon';

/** Fills its parent with the still image uri of a photo or video. */
const MediaThumbnail = ({item, uri}) => {
  const styles = useThemedStyles(createStyles);
  const {isOnline} = useConnectivity();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Icon
        name={hasFailed ? 'image-off-outline' : 'image-outline'}
        size={32}
        color="secondaryText"
      />
      <Image
        // A new key requests a failed image again after a reconnection.
        key={hasFailed && isOnline}
        source={{uri}}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {item.type === 'video' && (
        <>
          <View style={styles.playIcon}>
            <Icon name="play" size={32} color="onFill" />
          </View>
          <Badge
            text={formatDuration(item.durationMs)}
            fill="scrim"
            style={styles.duration}
          />
        </>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
    playIcon: {
      position: 'absolute',
      padding: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.scrim,
    },
    duration: {position: 'absolute', left: spacing.sm, bottom: spacing.sm},
  });

export default MediaThumbnail;
