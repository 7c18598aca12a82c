import {StyleSheet, useWindowDimensions} from 'react-native';
import {useJoinedChannels} from '../../hooks/channels/useChannels';
import {spacing} from '../../theme/tokens';
import DataList from '../common/DataList';
import EmptyState from '../common/EmptyState';
import NotificationPrompt from '../notifications/NotificationPrompt';
import ChannelGridSkeleton from './ChannelGridSkeleton';
import ChannelListControls from './ChannelListControls';
import ChannelTile, {TILE_HEIGHT} from './ChannelTile';
import InvitationsBanner from './InvitationsBanner';

// With more tiles, controls below them would be out of reach.
const MAX_TILE_COUNT_ABOVE_CONTROLS = 6;

const ChannelGrid = ({onOpen}) => {
  const channels = useJoinedChannels();
  const {width} = useWindowDimensions();
  const tileWidth = (width - 2 * spacing.lg - spacing.md) / 2;
  const channelCount = channels.data?.length ?? 0;
  const hasControlsOnTop = channelCount > MAX_TILE_COUNT_ABOVE_CONTROLS;
  const controls = <ChannelListControls hasChannels style={styles.block} />;

  return (
    <DataList
      source={channels}
      numColumns={2}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      // Each mounted tile follows the radio, so few are kept outside the viewport.
      windowSize={2}
      cardHeight={TILE_HEIGHT}
      renderItem={({item}) => (
        <ChannelTile channel={item} width={tileWidth} onOpen={onOpen} />
      )}
      ListHeaderComponent={
        <>
          <InvitationsBanner style={styles.block} />
          <NotificationPrompt style={styles.block} />
          {hasControlsOnTop && controls}
        </>
      }
      ListFooterComponent={
        channelCount > 0 && !hasControlsOnTop ? controls : null
      }
      emptyState={
        <EmptyState
          icon="radio-handheld"
          title="No channels yet"
          message="Create or join a channel.">
          <ChannelListControls style={styles.emptyControls} />
        </EmptyState>
      }
      {...(channels.isLoading && {ListEmptyComponent: <ChannelGridSkeleton />})}
      columnWrapperStyle={[styles.block, styles.row]}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: spacing.xs},
  block: {marginBottom: spacing.md},
  emptyControls: {alignSelf: 'stretch', marginTop: spacing.sm},
  row: {gap: spacing.md},
});

export default ChannelGrid;
