import {StyleSheet, View} from 'react-native';
import {useUserId} from '../../hooks/auth/useUser';
import {spacing} from '../../theme/tokens';
import VideoTile from '../calls/VideoTile';
import Badge from '../common/Badge';
import Banner from '../common/Banner';
import StreamMessageList from './StreamMessageList';
import StreamViewers from './StreamViewers';

/** The video of source with viewers and chat. notice holds a Banner's props. */
const StreamVideo = ({stream, source, notice}) => {
  const isAdmitted = [stream.hostId, ...stream.viewerIds].includes(useUserId());

  const header = (
    <View style={styles.status}>
      <View style={styles.badges}>
        <Badge text="LIVE" fill="danger" />
        <StreamViewers stream={stream} />
        {source?.isMicrophoneOn === false && (
          <Badge icon="microphone-off" text="Muted" fill="scrim" />
        )}
      </View>
      {notice && <Banner aria-live="polite" {...notice} />}
    </View>
  );

  return (
    <VideoTile
      userId={stream.hostId}
      source={source}
      expectsVideo
      header={header}
      footer={
        isAdmitted &&
        stream.isChatEnabled && <StreamMessageList streamId={stream.id} />
      }
      style={styles.tile}
    />
  );
};

const styles = StyleSheet.create({
  tile: {flex: 1, marginHorizontal: spacing.lg},
  status: {paddingHorizontal: spacing.md},
  badges: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

export default StreamVideo;
