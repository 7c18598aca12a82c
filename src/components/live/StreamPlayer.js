import {useUser} from '../../hooks/auth/useUser';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {usePlayback} from '../../hooks/live/useStreamMedia';
import {getErrorMessage} from '../../utils/errorMessages';
import DarkTheme from '../calls/DarkTheme';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import StreamActions from './StreamActions';
import StreamComposer from './StreamComposer';
import StreamNotice from './StreamNotice';
import StreamVideo from './StreamVideo';

const FINAL_ERROR_CODES = [
  'not-allowed',
  'stream-not-live',
  'stream-viewer-removed',
];

const getNotice = ({host, isInCall, isOnline}) => {
  if (isInCall) {
    return {icon: 'phone-in-talk', title: 'Paused during your call'};
  }
  if (host?.isConnected && isOnline) {
    return null;
  }
  return host?.hasConnected
    ? {tone: 'warning', icon: 'sync', title: 'Reconnecting…'}
    : {icon: 'broadcast', title: 'Connecting…'};
};

const StreamPlayer = ({stream}) => {
  const {displayName} = useUser(stream.hostId);
  const {isOnline} = useConnectivity();
  const {host, isInCall, error, retry} = usePlayback(stream);

  if (error) {
    const isFull = error.code === 'stream-full';
    const canRetry = !FINAL_ERROR_CODES.includes(error.code);
    return (
      <StreamNotice
        icon={isFull ? 'account-multiple-outline' : 'broadcast-off'}
        title={isFull && 'This stream is full'}
        message={getErrorMessage(error)}
        {...(canRetry && {actionLabel: 'Try again', onAction: retry})}
      />
    );
  }
  return (
    <DarkTheme>
      <Screen
        header={
          <ScreenHeader title={stream.title} subtitle={displayName}>
            <StreamActions stream={stream} />
          </ScreenHeader>
        }
        footer={<StreamComposer stream={stream} />}>
        <StreamVideo
          stream={stream}
          source={host}
          notice={getNotice({host, isInCall, isOnline})}
        />
      </Screen>
    </DarkTheme>
  );
};

export default StreamPlayer;
