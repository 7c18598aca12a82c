import {StyleSheet, View} from 'react-native';
import {MAX_CLIP_COUNT} from '../../../functions/shared/radio';
import {useServerTime} from '../../hooks/common/useServerTime';
import {useCatchUp, useClips} from '../../hooks/radio/useClips';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import DataList from '../common/DataList';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import CatchUpControls from './CatchUpControls';
import ClipListItem from './ClipListItem';

const ClipHistory = ({channel}) => {
  const clips = useClips(channel.id);
  const nowMs = useServerTime();
  const {unreadCount, markAllHeard} = useCatchUp(channel.id);

  const header = (
    <ScreenHeader title="Clips" subtitle={channel.name}>
      {unreadCount > 0 && (
        <IconButton
          icon="check-all"
          label="Mark all as heard"
          onPress={markAllHeard}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <View style={styles.controls}>
        <CatchUpControls channelId={channel.id}>
          <AppText variant="metadata" color="secondaryText">
            The last {MAX_CLIP_COUNT} clips, kept for 30 days.
          </AppText>
        </CatchUpControls>
      </View>
      <DataList
        source={clips}
        renderItem={({item}) => <ClipListItem item={item} nowMs={nowMs} />}
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="waveform"
            title="No clips yet"
            message="What is said on this channel appears here."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  list: {gap: spacing.xs},
});

export default ClipHistory;
