import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import ParticipantTile from './ParticipantTile';

/** Two participants are a large tile with an inset. More share two rows. */
const ParticipantGrid = ({call: {capture, remotes, expectsVideo}}) => {
  const styles = useThemedStyles(createStyles);
  const userId = useUserId();
  const hasInset = remotes.length === 1;
  const topRemotes = hasInset ? remotes : remotes.slice(0, -1);

  const renderTile = source => (
    <ParticipantTile
      key={source.userId ?? userId}
      userId={source.userId ?? userId}
      source={source}
      expectsVideo={expectsVideo}
      avatarSize={remotes.length > 1 ? 64 : 112}
      style={styles.tile}
    />
  );

  return (
    <View style={styles.grid}>
      {topRemotes.length > 0 && (
        <View style={styles.row}>{topRemotes.map(renderTile)}</View>
      )}
      {hasInset ? (
        <ParticipantTile
          userId={userId}
          source={capture}
          avatarSize={36}
          isOverlay
          style={styles.inset}
        />
      ) : (
        <View style={styles.row}>
          {[...remotes.slice(-1), capture].map(renderTile)}
        </View>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    grid: {flex: 1, gap: spacing.sm, marginHorizontal: spacing.lg},
    row: {flex: 1, flexDirection: 'row', gap: spacing.sm},
    tile: {flex: 1},
    inset: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      width: '27%',
      aspectRatio: 3 / 4,
      borderRadius: radii.media,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default ParticipantGrid;
