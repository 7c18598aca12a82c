import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import AudioPlayer from '../common/AudioPlayer';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import SpringPressable from '../common/SpringPressable';
import MediaGrid from './MediaGrid';
import MediaThumbnail from './MediaThumbnail';

/** The attachments of a draft, each with a button that removes it. */
const DraftMedia = ({media, onRemove}) => {
  const styles = useThemedStyles(createStyles);
  const [firstItem] = media;

  if (firstItem.type === 'audio') {
    return (
      <Card isPadded={false} style={styles.recording}>
        <View style={styles.player}>
          <AudioPlayer
            loadUri={async () => firstItem.uri}
            durationMs={firstItem.durationMs}
            waveform={firstItem.waveform}
          />
        </View>
        <IconButton
          icon="close"
          label="Remove recording"
          onPress={() => onRemove(firstItem)}
        />
      </Card>
    );
  }

  const renderItem = (item, index) => (
    <>
      <MediaThumbnail item={item} uri={(item.poster ?? item).uri} />
      <SpringPressable
        aria-label={item.poster ? 'Remove video' : `Remove photo ${index + 1}`}
        pressedScale={0.9}
        onPress={() => onRemove(item)}
        style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={20} color="onFill" />
        </View>
      </SpringPressable>
    </>
  );

  return <MediaGrid media={media} renderItem={renderItem} />;
};

const createStyles = colors =>
  StyleSheet.create({
    recording: {
      flexDirection: 'row',
      paddingVertical: spacing.md,
      paddingLeft: spacing.md,
    },
    player: {flex: 1},
    removeButton: {position: 'absolute', top: 0, right: 0, padding: spacing.sm},
    removeIcon: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.scrim,
    },
  });

export default DraftMedia;
