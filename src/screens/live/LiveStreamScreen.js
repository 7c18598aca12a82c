import {useState} from 'react';
import {getStreamLink, isStreamOpen} from '../../../functions/shared/live';
import HostSession from '../../components/live/HostSession';
import ScheduledStream from '../../components/live/ScheduledStream';
import StreamNotice from '../../components/live/StreamNotice';
import StreamPlayer from '../../components/live/StreamPlayer';
import StreamUnavailable from '../../components/live/StreamUnavailable';
import {useUserId} from '../../hooks/auth/useUser';
import {useStream} from '../../hooks/live/useStream';
import {useIsHidden} from '../../hooks/moderation/useIsHidden';
import {useSuppressNotifications} from '../../hooks/notifications/useSuppressNotifications';

/**
 * Shows streamId in any state, to its host or to a viewer. details describes a
 * stream that does not exist yet. listedStream is shown until the first snapshot.
 */
const LiveStreamScreen = ({route}) => {
  const {streamId, details, listedStream} = route.params;
  const userId = useUserId();
  const isHidden = useIsHidden();
  const listener = useStream(streamId);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [hasHostEnded, setHasHostEnded] = useState(false);
  useSuppressNotifications(getStreamLink(streamId));

  const stream = listener.isLoading ? listedStream : listener.data;
  const isHost = Boolean(details) || stream?.hostId === userId;
  const isReportedOrBlocked = isHidden({
    targetType: 'stream',
    targetId: streamId,
    authorId: stream?.hostId,
  });

  if (!(stream || details) || isReportedOrBlocked) {
    return <StreamUnavailable listener={listener} />;
  }
  if (stream && (hasHostEnded || !isStreamOpen(stream))) {
    const isCancelled = stream.state === 'cancelled';
    return (
      <StreamNotice
        icon="broadcast-off"
        title={`This stream ${isCancelled ? 'was cancelled' : 'has ended'}`}
        message={stream.title}
      />
    );
  }
  if (stream?.state === 'scheduled' && !isPreviewing) {
    const handleStart = isHost ? () => setIsPreviewing(true) : undefined;
    return <ScheduledStream stream={stream} onStart={handleStart} />;
  }
  return isHost ? (
    <HostSession
      streamId={streamId}
      stream={stream}
      details={details}
      onEnd={() => setHasHostEnded(true)}
    />
  ) : (
    <StreamPlayer stream={stream} />
  );
};

export default LiveStreamScreen;
