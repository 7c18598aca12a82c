import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AudioPlayer from '../common/AudioPlayer';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import MediaGrid from './MediaGrid';
import MediaThumbnail from './MediaThumbnail';

/** The attachments of a draft, each with a button that removes it. */
const DraftMedia = ({media, onRemove}) => {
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
      <IconButton
        icon="close"
        label={item.poster ? 'Remove video' : `Remove photo ${index + 1}`}
        variant="overlay"
        onPress={() => onRemove(item)}
        style={styles.removeButton}
      />
    </>
  );

  return <MediaGrid media={media} renderItem={renderItem} />;
};

const styles = StyleSheet.create({
  recording: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  player: {flex: 1},
  removeButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});

export default DraftMedia;
