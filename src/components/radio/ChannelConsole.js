import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useChannelActivation} from '../../hooks/radio/useActiveChannel';
import {useChannelPager} from '../../hooks/radio/useChannelPager';
import {spacing} from '../../theme/tokens';
import Screen from '../common/Screen';
import ChannelControls from './ChannelControls';
import ChannelHeader from './ChannelHeader';
import ChannelPager from './ChannelPager';
import RadioStatus from './RadioStatus';
import RecentClips from './RecentClips';
import Roster from './Roster';
import SoundSheet from './SoundSheet';
import SpeakerVideo from './SpeakerVideo';
import TalkArea from './TalkArea';

// A shorter window gives up clip rows, so that the talk button stays large.
const MIN_HEIGHTS_BY_CLIP_ROW = [660, 780];

const ChannelConsole = ({channel}) => {
  const {id: channelId} = channel;
  const {height} = useWindowDimensions();
  const pager = useChannelPager(channelId);
  const [isSoundOpen, setIsSoundOpen] = useState(false);
  const clipRowCount = MIN_HEIGHTS_BY_CLIP_ROW.filter(
    minHeight => height >= minHeight,
  ).length;
  const isCompact = clipRowCount === 0;
  const handleOpenSound = () => setIsSoundOpen(true);
  useChannelActivation(channelId);

  return (
    <Screen
      header={
        <ChannelHeader channel={channel} onOpenSound={handleOpenSound} />
      }>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View {...pager.panHandlers} style={styles.content}>
          <View>
            <Roster channelId={channelId} avatarSize={isCompact ? 36 : 50} />
            <RecentClips channelId={channelId} rowCount={clipRowCount} />
            <SpeakerVideo channelId={channelId} />
          </View>
          <RadioStatus
            channelId={channelId}
            style={isCompact ? styles.compactStatus : styles.status}
          />
          <TalkArea channelId={channelId} />
          <ChannelPager pager={pager} />
          <ChannelControls
            channel={channel}
            isCompact={isCompact}
            onOpenSound={handleOpenSound}
          />
        </View>
      </ScrollView>
      <SoundSheet
        channelId={channelId}
        isVisible={isSoundOpen}
        onDismiss={() => setIsSoundOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, userSelect: 'none'},
  status: {marginTop: spacing.lg, marginBottom: spacing.md},
  compactStatus: {marginVertical: spacing.sm},
});

export default ChannelConsole;
